import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { holdAppointment, requireSettled, showAppointment } from '@/scheduling/appointments/access';
import { type IAppointmentRecord } from '@/scheduling/appointments/records';
import { closeProposal, keepOriginalTime, type TProposalOutcome } from '@/scheduling/lifecycle/closeProposal';
import { moveTo } from '@/scheduling/lifecycle/place';
import { proposals, type TProposalRow } from '@/scheduling/tables';

async function readProposal({ db }: IContext, id: string): Promise<TProposalRow> {
    const [proposal] = await db.select().from(proposals).where(eq(proposals.id, id));
    if (!proposal) throw new Refusal('not_found');
    return proposal;
}

async function answer(
    call: TCall<'acceptProposal' | 'declineProposal' | 'withdrawProposal'>,
    outcome: TProposalOutcome,
    apply: (tx: ITransaction, appointment: IAppointmentRecord, proposal: TProposalRow) => Promise<unknown>,
): Promise<TAppointment> {
    const { id, appointmentId } = await readProposal(call, call.params.id);

    await call.once(async (tx) => {
        const appointment = await holdAppointment(tx, call, appointmentId);
        const proposal = await readProposal(tx, id);
        if (proposal.status === outcome) return;
        if (proposal.status !== 'pending') throw new Refusal('proposal_closed');

        await requireSettled(tx, appointment);
        await closeProposal(tx, appointment, outcome);
        await apply(tx, appointment, proposal);
    });
    return showAppointment(call, appointmentId);
}

export function acceptProposal(call: TCall<'acceptProposal'>): Promise<TAppointment> {
    return answer(call, 'accepted', (tx, appointment, { proposedStartAt }) =>
        moveTo(tx, appointment, { kind: 'proposal_accepted', startAt: proposedStartAt, note: call.body.clientNote }),
    );
}

export function declineProposal(call: TCall<'declineProposal'>): Promise<TAppointment> {
    return answer(call, 'declined', (tx, appointment) =>
        keepOriginalTime(tx, appointment, { kind: 'proposal_declined', actor: 'client', note: call.body.clientNote }),
    );
}

export function withdrawProposal(call: TCall<'withdrawProposal'>): Promise<TAppointment> {
    return answer(call, 'expired', (tx, appointment) =>
        keepOriginalTime(tx, appointment, { kind: 'proposal_withdrawn', actor: 'provider' }),
    );
}
