import { type IPage } from '@leeward/core/api/lists';
import { type TDeletionRequest, type TOpenDeletion } from '@leeward/core/privacy/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, desc, eq, lt, ne, type SQL } from 'drizzle-orm';

import { nameOf, storedName } from '@/accounts/names';
import { users } from '@/accounts/tables';
import { tellCoordinator } from '@/clinic/coordinator';
import { type IContext } from '@/platform/context';
import { sequenceBefore, toPage } from '@/platform/database/pages';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { deletionRequests } from '@/privacy/tables';

const present = ({ id, userId, status, createdAt }: typeof deletionRequests.$inferSelect): TDeletionRequest => ({
    id,
    userId,
    status,
    createdAt: toIso(createdAt),
});

async function findRequest({ db }: IContext, which: SQL): Promise<TDeletionRequest | null> {
    const [request] = await db.select().from(deletionRequests).where(which);
    return request ? present(request) : null;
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

export async function listDeletionRequests(call: TCall<'listDeletionRequests'>): Promise<IPage<TOpenDeletion>> {
    const { db, query, audit } = call;
    const rows = await db
        .select({
            request: deletionRequests,
            role: users.role,
            name: storedName(users),
            email: users.email,
            phone: users.phone,
        })
        .from(deletionRequests)
        .innerJoin(users, eq(users.id, deletionRequests.userId))
        .where(and(ne(deletionRequests.status, 'done'), lt(deletionRequests.sequence, sequenceBefore(query.cursor))))
        .orderBy(desc(deletionRequests.sequence))
        .limit(query.limit + 1);

    const { items, nextCursor } = toPage(rows, query.limit, ({ request }) => [request.sequence]);
    for (const { request, role } of items) if (role === 'client') audit.clientIds.add(request.userId);
    return {
        items: items.map(({ request, name, ...user }) => ({
            ...present(request),
            ...user,
            displayName: nameOf(call, name),
        })),
        nextCursor,
    };
}
