import { toIso } from '@leeward/core/time/units';
import { DrizzleQueryError, sql, type SQL } from 'drizzle-orm';

import { type TDb } from './database';

export function perConnection<TValue>(create: (db: TDb) => TValue): (db: TDb) => TValue {
    const values = new WeakMap<TDb, TValue>();
    return (db) => {
        const value = values.get(db) ?? create(db);
        values.set(db, value);
        return value;
    };
}

/** Builds a query once for each connection, not for each call. For the paths that users wait on. */
export function prepared<TQuery>(
    name: string,
    build: (db: TDb) => { prepare: (name: string) => TQuery },
): (db: TDb) => TQuery {
    return perConnection((db) => build(db).prepare(name));
}

export interface IPreparable<TResult> {
    prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<TResult> };
}

/**
 * `prepared` for an insert or update that is written as usual. `build` runs once for each set of columns, and is given
 * placeholders in place of the values, so it must pass them on and never look at them.
 */
export function preparedWrite<TValues extends Record<string, unknown>, TResult>(
    name: string,
    build: (db: TDb, values: TValues) => IPreparable<TResult>,
): (db: TDb, values: TValues) => Promise<TResult> {
    const shapes = new Map<string, (db: TDb) => ReturnType<IPreparable<TResult>['prepare']>>();
    return (db, values) => {
        const given = Object.keys(values).filter((key) => values[key] !== undefined);
        // A null is part of the shape: through a placeholder, a JSON column would store it as the JSON value.
        const shape = given.map((key) => (values[key] === null ? `no ${key}` : key)).join();
        let query = shapes.get(shape);
        if (!query) {
            const blanks = given.map((key) => [key, values[key] === null ? null : sql.placeholder(key)]);
            query = prepared(`${name}_${shapes.size}`, (connection) =>
                build(connection, Object.fromEntries(blanks) as TValues),
            );
            shapes.set(shape, query);
        }
        return query(db).execute(values);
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
