/** What a test can do to the stand-in. Tests in this process call these; others reach them under /__test. */

import { randomUUID } from 'node:crypto';

import { type TRole } from '@leeward/core/accounts/schemas';
import { type TTokens } from '@leeward/core/auth/schemas';
import { type TAppointmentType } from '@leeward/core/scheduling/policy';
import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { type IHeldClock } from '@leeward/dev/heldClock';
import { addClient, addProvider } from '@leeward/dev/sample/clinic';
import { PEOPLE } from '@leeward/dev/sample/people';
import { bookableProvider, readCare } from '@leeward/server/accounts/care';
import { startSignIn } from '@leeward/server/auth/signIns';
import { type IContext } from '@leeward/server/platform/context';
import { jobs } from '@leeward/server/platform/jobs/tables';
import { inTransaction } from '@leeward/server/platform/transaction';
import { presentAppointment } from '@leeward/server/scheduling/appointments/present';
import { lockAndCatchUp } from '@leeward/server/scheduling/lifecycle/catchUp';
import { placeAppointment } from '@leeward/server/scheduling/lifecycle/place';
import { settleChargeJob } from '@leeward/server/scheduling/money/charges';
import { lockSchedules } from '@leeward/server/scheduling/time/locks';
import { type IRunningServer } from '@leeward/server/server';
import { eq, gt, or } from 'drizzle-orm';

export interface INewUser {
    role: TRole;
    timeZone?: string;
    /** A client without one gets a new provider. */
    providerId?: string;
    displayName?: string;
}

interface INewAppointment {
    clientId: string;
    type: TAppointmentType;
    startAt: string;
}

/** Resolves once all that is due by `now` was tried. The same time again also retries what is waiting after a failure. */
export async function setClock({ context, sweep }: IRunningServer, clock: IHeldClock, now: number): Promise<void> {
    await sweep();
    if (now === clock.now())
        await context.db
            .update(jobs)
            .set({ runAt: now })
            .where(or(gt(jobs.attempts, 0), eq(jobs.kind, settleChargeJob.kind)));
    clock.hold(now);
    await sweep();
}

export async function addUser(
    context: IContext,
    { role, providerId, ...given }: INewUser,
): Promise<{ id: string; email: string }> {
    const email = `${role}-${randomUUID()}@example.com`;
    if (role === 'provider') return { id: await addProvider(context, { ...PEOPLE.maya, ...given, email }), email };

    const assigned = providerId ?? (await addUser(context, { role: 'provider' })).id;
    return { id: await addClient(context, { ...PEOPLE.sam, ...given, email }, assigned), email };
}

export function issueTokens(context: IContext, userId: string): Promise<TTokens> {
    return inTransaction(context, (tx) => startSignIn(tx, userId));
}

/** Skips the slot rules, the cap and the charge. The database still refuses an overlap. */
export function addAppointment(context: IContext, { clientId, type, startAt }: INewAppointment): Promise<TAppointment> {
    return inTransaction(context, async (tx) => {
        const providerId = bookableProvider(await readCare(tx, clientId));
        const session = { id: randomUUID(), providerId, clientId, type, startAt: Date.parse(startAt) };
        await lockSchedules(tx, session);
        await placeAppointment(tx, session);
        return presentAppointment(tx, await lockAndCatchUp(tx, session));
    });
}
