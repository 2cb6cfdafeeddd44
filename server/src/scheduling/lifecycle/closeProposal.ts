import { eq } from 'drizzle-orm';

import { type ITransaction } from '@/platform/transaction';
import { type IAppointmentRecord } from '@/scheduling/appointments/records';
import { proposals, type TProposalRow } from '@/scheduling/tables';
import { releaseTime } from '@/scheduling/time/claims';

import { change, type IHappening } from './history';

export type TProposalOutcome = Exclude<TProposalRow['status'], 'pending'>;

/** Marks the pending proposal, if there is one. The caller says what becomes of the appointment. */
export async function closeProposal(
    { db }: ITransaction,
    { proposal }: IAppointmentRecord,
    status: TProposalOutcome,
): Promise<void> {
    if (proposal) await db.update(proposals).set({ status }).where(eq(proposals.id, proposal.id));
}

/** Frees the proposed time, and leaves the appointment as it was. */
export async function keepOriginalTime(
    tx: ITransaction,
    appointment: IAppointmentRecord,
    happening: IHappening,
): Promise<IAppointmentRecord> {
    await releaseTime(tx, appointment, 'proposal');
    return change(tx, { ...appointment, proposal: null }, { status: 'scheduled' }, happening);
}
