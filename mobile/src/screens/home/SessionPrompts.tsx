import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';

import { ProposalBanner } from '@/components/proposals/ProposalBanner';
import { RatingPrompt } from '@/components/rating/RatingPrompt';

/** What the provider has proposed, and how the last session was. */
export function SessionPrompts({ appointments, now }: { appointments: TAppointment[]; now: number }): ReactElement {
    // Cancelled ones too: a sheet that is open has to say what happened.
    const ahead = appointments.filter(({ startAt }) => Date.parse(startAt) > now);
    const last = appointments.filter(({ status }) => status === 'completed').at(-1);

    return (
        <>
            {ahead.map((appointment) => (
                <ProposalBanner key={appointment.id} appointment={appointment} />
            ))}
            {last && <RatingPrompt appointment={last} />}
        </>
    );
}
