/**
 * A provider's name is public. A client's comes from their intake, so it is sealed. Lists show many at once, so one key
 * of the server's seals them all, and a deletion erases the name itself.
 */

import { and, eq, ne } from 'drizzle-orm';

import { type IContext } from '@/platform/context';

import { type TUserRow, users } from './tables';

export type TStoredName = Pick<TUserRow, 'id' | 'displayName' | 'sealedName'>;

/** The columns that `nameOf` needs, from `users` or an alias of it. */
export function storedName<TTable extends Record<keyof TStoredName, unknown>>({
    id,
    displayName,
    sealedName,
}: TTable): Pick<TTable, keyof TStoredName> {
    return { id, displayName, sealedName };
}

export function nameOf({ keyring }: IContext, { id, displayName, sealedName }: TStoredName): string {
    return sealedName ? keyring.names.open(sealedName, id).toString() : displayName;
}

export function personOf(context: IContext, user: TStoredName): { id: string; displayName: string } {
    return { id: user.id, displayName: nameOf(context, user) };
}

export const NO_NAME = { displayName: '', sealedName: null };

/** The columns that give a client this name. */
export function sealName({ keyring }: IContext, clientId: string, name: string): Omit<TStoredName, 'id'> {
    return { displayName: '', sealedName: keyring.names.seal(Buffer.from(name), clientId) };
}

/** A database or a backup can hold clients' names in clear, and a migration has no key with which to seal them. */
export async function sealClearNames(context: IContext): Promise<void> {
    const { db } = context;
    const inClear = await db
        .select()
        .from(users)
        .where(and(eq(users.role, 'client'), ne(users.displayName, '')));

    for (const { id, displayName, deletedAt } of inClear) {
        await db
            .update(users)
            .set(deletedAt === null ? sealName(context, id, displayName) : NO_NAME)
            .where(and(eq(users.id, id), eq(users.displayName, displayName)));
    }
}
