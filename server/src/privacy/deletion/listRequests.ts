import { type IPage } from '@leeward/core/api/lists';
import { type TOpenDeletion } from '@leeward/core/privacy/schemas';
import { and, desc, eq, lt, ne } from 'drizzle-orm';

import { nameOf, storedName } from '@/accounts/names';
import { users } from '@/accounts/tables';
import { sequenceBefore, toPage } from '@/platform/database/pages';
import { type TCall } from '@/platform/http/call';
import { deletionRequests } from '@/privacy/tables';

import { presentRequest } from './requests';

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
            ...presentRequest(request),
            ...user,
            displayName: nameOf(call, name),
        })),
        nextCursor,
    };
}
