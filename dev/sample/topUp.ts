import { DAY } from '@leeward/core/time/units';
import { type IContext } from '@leeward/server/platform/context';

import { type IHeldClock } from '../heldClock';
import { topUpAppointments } from './appointments';
import { topUpAssessments } from './assessments';
import { topUpInsuranceCards } from './insuranceCards';
import { topUpJournal } from './journal';
import { topUpMessages } from './messages';
import { ensurePeople } from './people';
import { type IStage } from './stage';
import { topUpVideo } from './video';

/** Each adds only what is missing, so that every start has something to try and keeps what was done before. */
const TOP_UPS: ((stage: IStage) => Promise<void>)[] = [
    topUpJournal,
    topUpInsuranceCards,
    topUpAppointments,
    topUpVideo,
    topUpAssessments,
    topUpMessages,
];

export async function topUpSampleClinic(context: IContext, clock: IHeldClock): Promise<void> {
    const now = clock.now();
    const at: IStage['at'] = (instant, work) => {
        clock.hold(instant);
        return work().finally(() => clock.hold(null));
    };
    const people = await at(now - 100 * DAY, () => ensurePeople(context));
    for (const topUp of TOP_UPS) await topUp({ context, people, now, at });
}
