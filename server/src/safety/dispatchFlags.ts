import { isDayOff } from '@leeward/core/safety/dayOff';
import { type TEscalationReason } from '@leeward/core/safety/schemas';

import { type TUserRow } from '@/accounts/tables';
import { announceChart } from '@/charts/announceChart';
import { findAssignedProvider } from '@/charts/assignedProvider';
import { publishNews } from '@/notifications/news';
import { type IContext } from '@/platform/context';
import { type ITransaction } from '@/platform/transaction';
import { readHours } from '@/scheduling/time/readHours';

import { alertProviderJob } from './alertProvider';
import { escalateNow } from './escalate';

async function gapInCover(context: IContext, provider: TUserRow | undefined): Promise<TEscalationReason | null> {
    if (!provider) return 'no_provider';
    const { hours } = await readHours(context, provider.id);
    return isDayOff({ hours, timeZone: provider.timeZone }, context.clock.now()) ? 'day_off' : null;
}

/** Sends flags to the client's provider, and at once to the on-call clinician too if no provider is at work. */
export async function dispatchFlags(tx: ITransaction, clientId: string, flagIds: string[]): Promise<void> {
    const provider = await findAssignedProvider(tx, clientId);
    const gap = await gapInCover(tx, provider);
    for (const flagId of flagIds) {
        if (provider) {
            tx.enqueue(alertProviderJob, { flagId, providerId: provider.id });
            publishNews(tx, provider.id, 'flag', clientId);
        }
        if (gap) await escalateNow(tx, flagId, gap);
    }
    await announceChart(tx, clientId);
}
