/** Who reaches a thread: its client always, and the assigned provider unless it is the assistant's. */
import { type TRole } from '@leeward/core/accounts/schemas';
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';

import { clientProfiles, users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { type TDb } from '@/platform/database/database';
import { lookUp } from '@/platform/database/lookUp';
import { type IPreparable, prepared } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';

import { threads, type TThreadRow } from './tables';

export interface IParticipant {
    id: string;
    role: TRole;
}

export interface IThreadRecord extends TThreadRow {
    providerId: string | null;
}

function selectThreads(db: TDb, isWanted: SQL, use: 'read' | 'hold' = 'read'): IPreparable<IThreadRecord[]> {
    const found = db
        .select({ ...getTableColumns(threads), providerId: clientProfiles.assignedProviderId })
        .from(threads)
        .innerJoin(users, eq(users.id, threads.clientId))
        .innerJoin(clientProfiles, eq(clientProfiles.userId, threads.clientId))
        .where(and(isWanted, isNull(users.deletedAt)));
    return use === 'hold' ? found.for('no key update', { of: clientProfiles }) : found;
}

const threadById = lookUp(selectThreads, { name: 'threads_by_id', by: threads.id, keyOf: ({ id }) => id });
const heldThread = prepared('hold_thread', (db) => selectThreads(db, eq(threads.id, sql.placeholder('id')), 'hold'));

function requireOwn(thread: IThreadRecord | undefined, who: IParticipant): IThreadRecord {
    if (!thread || participantIn(thread, who.role) !== who.id) throw new Refusal('not_found');
    return thread;
}

export async function readThread({ db }: IContext, who: IParticipant, id: string): Promise<IThreadRecord> {
    return requireOwn(await threadById(db, id), who);
}

/** Takes the client's lock, as a reassignment does, so that the two happen in one order or the other. */
export async function holdThread({ db }: IContext, who: IParticipant, id: string): Promise<IThreadRecord> {
    return requireOwn((await heldThread(db).execute({ id }))[0], who);
}

export function isOpen({ kind, providerId }: IThreadRecord): boolean {
    return kind === 'assistant' || providerId !== null;
}

/** The user on one side of a thread, if there is one. */
export function participantIn({ kind, clientId, providerId }: IThreadRecord, role: TRole): string | null {
    if (role === 'client') return clientId;
    return kind === 'provider' ? providerId : null;
}
