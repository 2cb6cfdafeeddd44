import { proposalExpiresAt } from '@leeward/core/scheduling/deadlines';
import { AROUND_THE_CLOCK } from '@leeward/core/scheduling/hours';
import { PROPOSAL_LEAD } from '@leeward/core/scheduling/policy';
import { type TProposal, type TSlots } from '@leeward/core/scheduling/schemas';
import { slotCalendar } from '@leeward/core/scheduling/slotCalendar';
import { type ISlotRules } from '@leeward/core/scheduling/slots';
import { eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { only } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { holdAppointment, readAppointment, requireAllowed } from '@/scheduling/appointments/access';
import { presentProposal } from '@/scheduling/appointments/present';
import { catchUpJob } from '@/scheduling/lifecycle/catchUp';
import { change } from '@/scheduling/lifecycle/history';
import { proposals, type TAppointmentRow } from '@/scheduling/tables';
import { claimTime } from '@/scheduling/time/claims';
import { readSlotRules, requireSlot } from '@/scheduling/time/slotRules';

/** A proposal needs less notice than a booking, and may lie outside the provider's hours. */
async function readProposalRules(
    context: IContext,
    appointment: TAppointmentRow,
    hours: 'working' | 'any',
): Promise<ISlotRules> {
    const rules = await readSlotRules(context, appointment);
    return { ...rules, lead: PROPOSAL_LEAD, hours: hours === 'any' ? AROUND_THE_CLOCK : rules.hours };
}

export async function listProposalTimes(call: TCall<'listProposalTimes'>): Promise<TSlots> {
    const appointment = await readAppointment(call, call.params.id);
    const rules = await readProposalRules(call, appointment, call.query.hours);
    return slotCalendar(rules, { ...call.query, timeZone: call.caller.timeZone }, appointment.startAt);
}

export async function openProposal(
    tx: ITransaction,
    appointment: TAppointmentRow,
    id: string,
    startAt: number,
): Promise<void> {
    if (startAt === appointment.startAt) throw new Refusal('proposal_same_time');
    requireSlot(await readProposalRules(tx, appointment, 'any'), startAt);

    const appointmentId = appointment.id;
    const expiresAt = proposalExpiresAt(appointment.startAt, startAt);
    await tx.db
        .insert(proposals)
        .values({ id, appointmentId, proposedStartAt: startAt, expiresAt, createdAt: tx.clock.now() });
    await claimTime(tx, 'proposal', { ...appointment, startAt }, expiresAt);
    await change(tx, appointment, { status: 'reschedule_proposed' }, { kind: 'proposed', actor: 'provider', startAt });
    tx.enqueue(catchUpJob, { appointmentId }, { runAt: expiresAt });
}

export async function proposeTime(call: TCall<'proposeTime'>): Promise<TProposal> {
    const proposalId = await call.once(async (tx, id) => {
        const appointment = await holdAppointment(tx, call, call.params.id);
        await requireAllowed(tx, call, 'propose', appointment);
        await openProposal(tx, appointment, id, Date.parse(call.body.proposedStartAt));
    });
    return presentProposal(only(await call.db.select().from(proposals).where(eq(proposals.id, proposalId))));
}
