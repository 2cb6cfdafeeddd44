import { LIVE_TOPICS } from '@leeward/core/live/events';
import { type TDeletionRequest } from '@leeward/core/privacy/schemas';
import { and, eq, isNull, ne } from 'drizzle-orm';

import { readCare } from '@/accounts/care';
import { NO_NAME } from '@/accounts/names';
import { deliver } from '@/accounts/notices';
import { readUser } from '@/accounts/readUser';
import { clientProfiles, users } from '@/accounts/tables';
import { endSignIns } from '@/auth/signIns';
import { signIns } from '@/auth/tables';
import { cancelComing } from '@/operator/clients/cancelComing';
import { retireProvider } from '@/operator/providers/retireProvider';
import { type TCall } from '@/platform/http/call';
import { clientKeys } from '@/platform/keys/tables';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { deletionRequests } from '@/privacy/tables';
import { farewellText } from '@/privacy/text';
import { safetyFlags } from '@/safety/tables';
import { findComing } from '@/scheduling/appointments/records';
import { lockClient, lockProvider } from '@/scheduling/time/locks';

import { readRequest } from './requests';
import { ERASED, removeRows } from './rules';

/** Returns false if the request was withdrawn or finished meanwhile. */
async function advance(
    tx: ITransaction,
    { id, userId }: TDeletionRequest,
    status: TDeletionRequest['status'],
): Promise<boolean> {
    tx.publish(toUser(userId), { topic: 'me' });
    const isOpen = and(eq(deletionRequests.id, id), ne(deletionRequests.status, 'done'));
    return (await tx.db.update(deletionRequests).set({ status }).where(isOpen).returning()).length > 0;
}

async function endCare(tx: ITransaction, clientId: string): Promise<void> {
    const { assignedProviderId } = await readCare(tx, clientId);
    if (assignedProviderId) await lockProvider(tx, assignedProviderId);
    await lockClient(tx, clientId);

    // Sealing the record would hide the flag from everyone who could act on it.
    if (
        (await tx.db.$count(safetyFlags, and(eq(safetyFlags.clientId, clientId), isNull(safetyFlags.acknowledgedAt)))) >
        0
    )
        throw new Refusal('flag_open');
    await cancelComing(
        tx,
        clientId,
        (await findComing(tx, { id: clientId, role: 'client' })).map(({ id }) => id),
    );

    await tx.db.update(clientProfiles).set({ assignedProviderId: null }).where(eq(clientProfiles.userId, clientId));
    await tx.db.update(users).set(NO_NAME).where(eq(users.id, clientId));
    await tx.db.update(clientKeys).set({ personal: null }).where(eq(clientKeys.clientId, clientId));
    if (assignedProviderId) for (const topic of LIVE_TOPICS) tx.publish(toUser(assignedProviderId), { topic });
}

async function eraseAccount(tx: ITransaction, userId: string): Promise<void> {
    await tx.db.update(users).set({ email: null, phone: null, deletedAt: tx.clock.now() }).where(eq(users.id, userId));
    await endSignIns(tx, eq(signIns.userId, userId));
    await tx.db
        .update(signIns)
        .set({ deviceName: null, pushToken: null, pushPlatform: null })
        .where(eq(signIns.userId, userId));
    await removeRows(tx, ERASED, userId);
}

/** If something stands in the way, the request stays `processing`, and the operator is told what to settle first. */
export async function carryOutDeletion(call: TCall<'carryOutDeletion'>): Promise<TDeletionRequest> {
    const request = await readRequest(call, call.params.id);
    const user = await readUser(call, request.userId);
    if (user.role === 'client') call.audit.clientIds.add(user.id);

    await inTransaction(call, (tx) => advance(tx, request, 'processing'));
    const isErased = await call.transaction(async (tx) => {
        if (!(await advance(tx, request, 'done'))) return false;
        await (user.role === 'client' ? endCare : retireProvider)(tx, user.id);
        await eraseAccount(tx, user.id);
        return true;
    });

    if (isErased) {
        // Tried once, from here: the outbox would have to keep the address that was just erased.
        const farewell = { subject: farewellText(user.language, 'subject'), text: farewellText(user.language, 'body') };
        await deliver(call, user, farewell).catch((error: unknown) =>
            call.log.warn({ error }, 'A deletion notice was not sent'),
        );
    }
    return readRequest(call, request.id);
}
