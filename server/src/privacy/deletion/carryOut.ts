import { type TDeletionRequest } from '@leeward/core/privacy/schemas';
import { and, eq, ne } from 'drizzle-orm';

import { deliver } from '@/accounts/notices';
import { readUser } from '@/accounts/readUser';
import { type TCall } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { deletionRequests } from '@/privacy/tables';
import { farewellText } from '@/privacy/text';

import { eraseClient, eraseProvider } from './erase';
import { readRequest } from './requests';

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

/** If something stands in the way, the request stays `processing`, and the operator is told what to settle first. */
export async function carryOutDeletion(call: TCall<'carryOutDeletion'>): Promise<TDeletionRequest> {
    const request = await readRequest(call, call.params.id);
    const user = await readUser(call, request.userId);
    if (user.role === 'client') call.audit.clientIds.add(user.id);

    await inTransaction(call, (tx) => advance(tx, request, 'processing'));
    const isErased = await call.transaction(async (tx) => {
        if (!(await advance(tx, request, 'done'))) return false;
        await (user.role === 'client' ? eraseClient : eraseProvider)(tx, user.id);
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
