import { type TRole } from '@leeward/core/accounts/schemas';
import { type TActivity } from '@leeward/core/scheduling/schemas';
import { toIso } from '@leeward/core/time/units';
import { desc, eq } from 'drizzle-orm';

import { presentPayment } from '@/payments/ledger';
import { ledger } from '@/payments/tables';
import { type IContext } from '@/platform/context';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';
import { isKept } from '@/scheduling/money/refunds';
import { presentRating } from '@/scheduling/sessions/rateSession';
import { history, ratings, type TAppointmentRow } from '@/scheduling/tables';

import { readAppointment } from './access';

export async function readActivity(context: IContext, appointment: TAppointmentRow, reader: TRole): Promise<TActivity> {
    const { db } = context;
    const { id } = appointment;
    const [cipher, entries, payments, [rating]] = await Promise.all([
        clientCipher(context, appointment.clientId, 'record'),
        db.select().from(history).where(eq(history.appointmentId, id)).orderBy(desc(history.sequence)),
        db.select().from(ledger).where(eq(ledger.appointmentId, id)).orderBy(desc(ledger.sequence)),
        db.select().from(ratings).where(eq(ratings.appointmentId, id)),
    ]);

    return {
        history: entries.map(({ sequence, kind, actor, at, startAt, amountCents, sealedNote }) => ({
            sequence,
            kind,
            actor,
            at: toIso(at),
            startAt: toIso(startAt),
            amountCents,
            note: sealedNote && (cipher.openJson(sealedNote, id) as string),
        })),
        payments: payments.map((payment) => ({
            ...presentPayment(payment),
            // Which card a client uses is no part of their care.
            card: reader === 'client' ? payment.card : null,
            isRefundable: isKept(payment, appointment) && !payments.some(({ chargeId }) => chargeId === payment.id),
        })),
        rating: rating ? presentRating(rating, cipher) : null,
    };
}

export async function getAppointmentActivity(call: TCall<'getAppointmentActivity'>): Promise<TActivity> {
    return readActivity(call, await readAppointment(call, call.params.id), call.caller.role);
}
