/** The ways in which an appointment ends. None of them can be undone. */

import { type THistoryEntry } from '@leeward/core/scheduling/schemas';

import { type ITransaction } from '@/platform/transaction';
import { type IAppointmentRecord } from '@/scheduling/appointments/records';
import { dropEarlierAlert } from '@/scheduling/earlier/alerts';
import { refundCopay } from '@/scheduling/money/refunds';
import { type TAppointmentRow } from '@/scheduling/tables';
import { releaseTime } from '@/scheduling/time/claims';

import { closeProposal } from './closeProposal';
import { change, type IHappening } from './history';

interface ICancellation {
    actor: THistoryEntry['actor'];
    /** A late cancellation keeps the copay. */
    isLate: boolean;
    note?: string;
}

async function close(
    tx: ITransaction,
    appointment: IAppointmentRecord,
    changes: Partial<TAppointmentRow>,
    happening: IHappening,
): Promise<IAppointmentRecord> {
    await closeProposal(tx, appointment, 'expired');
    await dropEarlierAlert(tx, appointment);
    await releaseTime(tx, appointment);
    return change(tx, { ...appointment, proposal: null, earlierAlert: null }, changes, happening);
}

/** No one pays for a session to which the provider never came. */
async function refundIfProviderAbsent(tx: ITransaction, appointment: IAppointmentRecord): Promise<void> {
    if (!appointment.providerJoined) await refundCopay(tx, appointment, 'provider_absent');
}

export async function closeAsCancelled(
    tx: ITransaction,
    appointment: IAppointmentRecord,
    { actor, isLate, note }: ICancellation,
): Promise<void> {
    const status = actor === 'client' ? 'cancelled_client' : 'cancelled_provider';
    const cancelled = await close(
        tx,
        appointment,
        { status, cancelledAt: tx.clock.now(), revision: appointment.revision + 1 },
        { kind: 'cancelled', actor, note },
    );
    if (!isLate) await refundCopay(tx, cancelled, 'cancellation');
}

export async function closeAsCompleted(
    tx: ITransaction,
    appointment: IAppointmentRecord,
    by: 'provider' | 'system',
    at: number,
): Promise<IAppointmentRecord> {
    const completed = await close(
        tx,
        appointment,
        { status: 'completed', completedAt: at, completedBy: by },
        { kind: 'completed', actor: by, at },
    );
    await refundIfProviderAbsent(tx, completed);
    return completed;
}

export async function closeAsNoShow(tx: ITransaction, appointment: IAppointmentRecord): Promise<void> {
    const missed = await close(
        tx,
        appointment,
        { status: 'no_show', completedAt: null, completedBy: null },
        { kind: 'no_show', actor: 'provider' },
    );
    await refundIfProviderAbsent(tx, missed);
}
