import { bookingBlockOf } from '@leeward/core/accounts/bookingBlock';
import { eq, getTableColumns } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { lookUp } from '@/platform/database/lookUp';
import { Refusal } from '@/platform/refusal';

import { clientProfiles, providerProfiles, users } from './tables';

/** A client's standing with the clinic. */
export type TCare = typeof clientProfiles.$inferSelect & { licensedStates: string[] | null };

const careOf = lookUp(
    (db, isWanted) =>
        db
            .select({
                ...getTableColumns(clientProfiles),
                licensedStates: providerProfiles.licensedStates,
                deletedAt: users.deletedAt,
            })
            .from(clientProfiles)
            .innerJoin(users, eq(users.id, clientProfiles.userId))
            .leftJoin(providerProfiles, eq(providerProfiles.userId, clientProfiles.assignedProviderId))
            .where(isWanted),
    { name: 'care', by: clientProfiles.userId, keyOf: ({ userId }) => userId },
);

export async function readCare({ db }: IContext, clientId: string): Promise<TCare> {
    const care = await careOf(db, clientId);
    if (care?.deletedAt !== null) throw new Refusal('not_found');
    return care;
}

/** The provider with whom this client can book. Refuses, saying why, if there is none. */
export function bookableProvider(care: TCare): string {
    const block = bookingBlockOf(care);
    if (block || !care.assignedProviderId) throw new Refusal(block ?? 'no_provider');
    return care.assignedProviderId;
}
