import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

import { safetyFlags, type TFlagRow } from './tables';

const flagsOf = prepared('client_flags', (db) =>
    db
        .select()
        .from(safetyFlags)
        .where(eq(safetyFlags.clientId, sql.placeholder('clientId')))
        .orderBy(desc(safetyFlags.sequence)),
);

/** Newest first. */
export function findFlags({ db }: IContext, clientId: string): Promise<TFlagRow[]> {
    return flagsOf(db).execute({ clientId });
}

export async function findOpenFlag({ db }: IContext, id: string): Promise<TFlagRow | undefined> {
    const [flag] = await db
        .select()
        .from(safetyFlags)
        .where(and(eq(safetyFlags.id, id), isNull(safetyFlags.acknowledgedAt)));
    return flag;
}
