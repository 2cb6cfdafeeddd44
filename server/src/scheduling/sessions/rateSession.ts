import { type TRating } from '@leeward/core/scheduling/schemas';
import { toIso } from '@leeward/core/time/units';
import { eq } from 'drizzle-orm';

import { only } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { type ICipher } from '@/platform/keys/cipher';
import { clientCipher } from '@/platform/keys/clientKeys';
import { type ITransaction } from '@/platform/transaction';
import { holdAppointment, requireAllowed } from '@/scheduling/appointments/access';
import { record } from '@/scheduling/lifecycle/history';
import { ratings, type TAppointmentRow } from '@/scheduling/tables';

export function presentRating(
    { id, appointmentId, stars, sealedComment, createdAt }: typeof ratings.$inferSelect,
    recordCipher: ICipher,
): TRating {
    return {
        id,
        appointmentId,
        stars,
        comment: recordCipher.openJson(sealedComment, id) as string,
        createdAt: toIso(createdAt),
    };
}

export async function addRating(
    tx: ITransaction,
    appointment: TAppointmentRow,
    { id, stars, comment }: Pick<TRating, 'id' | 'stars' | 'comment'>,
): Promise<void> {
    const sealedComment = (await clientCipher(tx, appointment.clientId, 'record')).sealJson(comment, id);
    await tx.db
        .insert(ratings)
        .values({ id, appointmentId: appointment.id, stars, sealedComment, createdAt: tx.clock.now() });
    await record(tx, appointment, { kind: 'rated', actor: 'client' });
}

export async function rateSession(call: TCall<'rateSession'>): Promise<TRating> {
    const ratingId = await call.once(async (tx, id) => {
        const appointment = await holdAppointment(tx, call, call.body.appointmentId);
        await requireAllowed(tx, call, 'rate', appointment);
        await addRating(tx, appointment, { ...call.body, id });
    });
    const rating = only(await call.db.select().from(ratings).where(eq(ratings.id, ratingId)));
    return presentRating(rating, await clientCipher(call, call.caller.id, 'record'));
}
