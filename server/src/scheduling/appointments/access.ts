/** How a call reaches an appointment: only its own, entered in the audit log, and true to the clock. */

import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { obstacleTo, type TAppointmentAction } from '@leeward/core/scheduling/states';

import { readCare } from '@/accounts/care';
import { type IContext } from '@/platform/context';
import { only } from '@/platform/database/queries';
import { type ICall, type TCaller } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { isBehindClock, lockAndCatchUp } from '@/scheduling/lifecycle/catchUp';
import { findUnpaidSession } from '@/scheduling/time/claims';

import { presentAppointment } from './present';
import { findAppointment, type IAppointmentRecord } from './records';

async function isOwn(
    context: IContext,
    caller: TCaller,
    { clientId, providerId }: IAppointmentRecord,
): Promise<boolean> {
    if (caller.role !== 'provider') return caller.role === 'operator' || caller.id === clientId;
    return caller.id === providerId && (await readCare(context, clientId)).assignedProviderId === providerId;
}

/** Someone else's appointment, or a former client's, looks exactly like one that does not exist. */
async function readOwn(context: IContext, { caller, audit }: ICall<TCaller>, id: string): Promise<IAppointmentRecord> {
    const appointment = await findAppointment(context, id);
    if (!appointment || !(await isOwn(context, caller, appointment))) throw new Refusal('not_found');
    audit.clientIds.add(appointment.clientId);
    return appointment;
}

/** Does whatever the clock owes these appointments now, so that a late job never makes a reply wrong. */
export async function upToDate(call: ICall<TCaller>, stored: IAppointmentRecord[]): Promise<IAppointmentRecord[]> {
    const now = call.clock.now();
    const current: IAppointmentRecord[] = [];
    for (const appointment of stored) {
        call.audit.clientIds.add(appointment.clientId);
        current.push(
            isBehindClock(appointment, now)
                ? await inTransaction(call, (tx) => lockAndCatchUp(tx, appointment))
                : appointment,
        );
    }
    return current;
}

export async function readAppointment(call: ICall, id: string): Promise<IAppointmentRecord> {
    return only(await upToDate(call, [await readOwn(call, call, id)]));
}

export async function showAppointment(call: ICall, id: string): Promise<TAppointment> {
    return presentAppointment(call, await readAppointment(call, id));
}

/** Reads an appointment in order to change it. Both schedules stay locked until `tx` ends. */
export async function holdAppointment(tx: ITransaction, call: ICall<TCaller>, id: string): Promise<IAppointmentRecord> {
    return lockAndCatchUp(tx, await readOwn(tx, call, id));
}

/** While a late move is being paid for, nothing else may give the appointment another time. */
export async function requireSettled(tx: ITransaction, { id }: IAppointmentRecord): Promise<void> {
    if (await findUnpaidSession(tx, id)) throw new Refusal('change_in_progress');
}

export async function requireAllowed(
    tx: ITransaction,
    { caller }: ICall,
    action: TAppointmentAction,
    appointment: IAppointmentRecord,
): Promise<void> {
    const obstacle = obstacleTo(action, appointment, caller.role, tx.clock.now());
    if (obstacle) throw new Refusal(obstacle);
    // A slow gateway never keeps anyone from joining, cancelling or ending a session: the move lapses instead.
    if (action === 'move' || action === 'propose') await requireSettled(tx, appointment);
}
