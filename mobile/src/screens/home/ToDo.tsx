import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { can, stateOf } from '@leeward/core/scheduling/states';
import type { ReactElement } from 'react';

import { useDueQuestionnaireRows } from '@/components/assessments';
import { ProposalBanner } from '@/components/proposals/ProposalBanner';
import { RatingRow } from '@/components/rating/RatingPrompt';
import { RowGroup } from '@/components/ui';

import { ConsentBanner } from './ConsentBanner';

/** What awaits an answer, then one card for everything that can wait. */
export function ToDo({ appointments, now }: { appointments: TAppointment[]; now: number }): ReactElement {
    const questionnaires = useDueQuestionnaireRows();
    // Cancelled ones too: a sheet that is open has to say what happened.
    const ahead = appointments.filter(({ startAt }) => Date.parse(startAt) > now);
    const last = appointments.filter(({ status, providerJoined }) => status === 'completed' && providerJoined).at(-1);
    const rating = last && can('rate', stateOf(last), 'client', now) && <RatingRow appointment={last} />;

    return (
        <>
            {ahead.map((appointment) => (
                <ProposalBanner key={appointment.id} appointment={appointment} />
            ))}
            <ConsentBanner />
            {(questionnaires.length > 0 || rating) && (
                <RowGroup>
                    {questionnaires}
                    {rating}
                </RowGroup>
            )}
        </>
    );
}
