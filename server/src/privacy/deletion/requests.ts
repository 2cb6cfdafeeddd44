import { type TDeletionRequest } from '@leeward/core/privacy/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, eq, type SQL } from 'drizzle-orm';

import { tellCoordinator } from '@/clinic/coordinator';
import { type IContext } from '@/platform/context';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { deletionRequests } from '@/privacy/tables';

export const presentRequest = ({
    id,
    userId,
    status,
    createdAt,
}: typeof deletionRequests.$inferSelect): TDeletionRequest => ({
    id,
    userId,
    status,
    createdAt: toIso(createdAt),
});

async function findRequest({ db }: IContext, which: SQL): Promise<TDeletionRequest | null> {
    const [request] = await db.select().from(deletionRequests).where(which);
    return request ? presentRequest(request) : null;
}

export async function readRequest(context: IContext, id: string): Promise<TDeletionRequest> {
    const request = await findRequest(context, eq(deletionRequests.id, id));
    if (!request) throw new Refusal('not_found');
    return request;
}

export async function getDeletion(call: TCall<'getDeletion'>): Promise<TReplyTo<'getDeletion'>> {
    return {
        request: await findRequest(call, eq(deletionRequests.userId, call.caller.id)),
        retentionYears: call.settings.retentionYears,
    };
}

export async function requestDeletion(call: TCall<'requestDeletion'>): Promise<TDeletionRequest> {
    const userId = call.caller.id;
    const requestId = await call.once(async (tx, id) => {
        const added = await tx.db
            .insert(deletionRequests)
            .values({ id, userId, createdAt: tx.clock.now() })
            .onConflictDoNothing()
            .returning();
        if (added.length === 0) throw new Refusal('deletion_requested');
        tellCoordinator(tx, 'deletionRequested', userId);
        tx.publish(toUser(userId), { topic: 'me' });
    });
    return readRequest(call, requestId);
}

export function withdrawDeletion({ caller, params: { id }, transaction }: TCall<'withdrawDeletion'>): Promise<void> {
    return transaction(async (tx) => {
        if ((await readRequest(tx, id)).userId !== caller.id) throw new Refusal('not_found');
        const removed = await tx.db
            .delete(deletionRequests)
            .where(and(eq(deletionRequests.id, id), eq(deletionRequests.status, 'received')))
            .returning();
        if (removed.length === 0) throw new Refusal('deletion_begun');
        tx.publish(toUser(caller.id), { topic: 'me' });
    });
}
