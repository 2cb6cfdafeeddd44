/** Who reaches a thread: its client always, and the assigned provider unless it is the assistant's. */
import { type TRole } from '@leeward/core/accounts/schemas';
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';

import { clientProfiles, users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';

import { threads, type TThreadRow } from './tables';

export interface IParticipant {
    id: string;
    role: TRole;
}

export interface IThreadRecord extends TThreadRow {
    providerId: string | null;
}

type TThreadFinder = (context: IContext, who: IParticipant, id: string) => Promise<IThreadRecord>;

const userId = sql.placeholder('userId');

/** For a query that joins the client's user and profile. */
export const VISIBLE_TO: Record<TRole, SQL | undefined> = {
    client: and(isNull(users.deletedAt), eq(threads.clientId, userId)),
    provider: and(isNull(users.deletedAt), eq(clientProfiles.assignedProviderId, userId), eq(threads.kind, 'provider')),
};

function finderFor(role: TRole, use: 'read' | 'hold'): TThreadFinder {
    const query = prepared(`${use}_thread_as_${role}`, (db) => {
        const found = db
            .select({ ...getTableColumns(threads), providerId: clientProfiles.assignedProviderId })
            .from(threads)
            .innerJoin(users, eq(users.id, threads.clientId))
            .innerJoin(clientProfiles, eq(clientProfiles.userId, threads.clientId))
            .where(and(eq(threads.id, sql.placeholder('id')), VISIBLE_TO[role]));
        return use === 'hold' ? found.for('no key update', { of: clientProfiles }) : found;
    });
    return async ({ db }, who, id) => {
        const [thread] = await query(db).execute({ id, userId: who.id });
        if (!thread) throw new Refusal('not_found');
        return thread;
    };
}

function finder(use: 'read' | 'hold'): TThreadFinder {
    const byRole = { client: finderFor('client', use), provider: finderFor('provider', use) };
    return (context, who, id) => byRole[who.role](context, who, id);
}

export const readThread = finder('read');

/** Takes the client's lock, as a reassignment does, so that the two happen in one order or the other. */
export const holdThread = finder('hold');

export function isOpen({ kind, providerId }: IThreadRecord): boolean {
    return kind === 'assistant' || providerId !== null;
}

/** The user on one side of a thread, if there is one. */
export function participantIn({ kind, clientId, providerId }: IThreadRecord, role: TRole): string | null {
    if (role === 'client') return clientId;
    return kind === 'provider' ? providerId : null;
}
