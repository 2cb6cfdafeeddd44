import { toIso } from '@leeward/core/time/units';
import { DrizzleQueryError, sql, type SQL } from 'drizzle-orm';

import { type TDb } from './database';

/** Builds a query once for each connection, not for each call. For the paths that users wait on. */
export function prepared<TQuery>(
    name: string,
    build: (db: TDb) => { prepare: (name: string) => TQuery },
): (db: TDb) => TQuery {
    const queries = new WeakMap<TDb, TQuery>();
    return (db) => {
        const query = queries.get(db) ?? build(db).prepare(name);
        queries.set(db, query);
        return query;
    };
}

/** A placeholder for an instant in a condition, where Drizzle does not apply the column's own conversion. */
export function instantPlaceholder(name: string): SQL {
    return sql`${sql.param<unknown, string>(sql.placeholder(name), { mapToDriverValue: (value) => toIso(value as number) })}`;
}

/** For what the query builder cannot say. Both drivers answer with `rows`, which Drizzle's shared type leaves unknown. */
export async function selectRows<TRow>(db: TDb, query: SQL): Promise<TRow[]> {
    return ((await db.execute(query)) as { rows: TRow[] }).rows;
}

/** The row of a query that cannot come back empty. */
export function only<TRow>([row]: TRow[]): TRow {
    if (row === undefined) throw new Error('The query returned no row.');
    return row;
}

const SQL_STATES = { unique: '23505', exclusion: '23P01' };

export function violates(constraint: keyof typeof SQL_STATES, error: unknown): boolean {
    return error instanceof DrizzleQueryError && (error.cause as { code?: string }).code === SQL_STATES[constraint];
}
