import DataLoader from 'dataloader';
import { type Column, sql, type SQL } from 'drizzle-orm';

import { type TDb } from './database';
import { type IPreparable, perConnection } from './queries';

interface ILookUp<TKey, TRow> {
    name: string;
    /** A unique column. */
    by: Column;
    keyOf: (row: TRow) => TKey;
    /** Also waits for the other requests that have arrived. In a transaction, that would hold its locks for longer. */
    waitsForOthers?: boolean;
}

const textOf = (key: string | Uint8Array): string => (typeof key === 'string' ? key : Buffer.from(key).toString('hex'));

/**
 * Finds a row by its key. Look-ups that are made together share one query, since the trip to the database costs far
 * more than the search. Nothing is remembered, so no answer is stale.
 */
export function lookUp<TKey extends string | Uint8Array, TRow>(
    build: (db: TDb, isWanted: SQL) => IPreparable<TRow[]>,
    { name, by, keyOf, waitsForOthers }: ILookUp<TKey, TRow>,
): (db: TDb, key: TKey) => Promise<TRow | undefined> {
    const list = sql.raw(`${by.getSQLType()}[]`);
    // The subquery hides how many keys there are. Otherwise PostgreSQL plans the query anew each time.
    const isWanted = sql`${by} = any((select ${sql.placeholder('keys')}::${list})::${list})`;

    const loaderOn = perConnection((db) => {
        const query = build(db, isWanted).prepare(name);
        return new DataLoader<TKey, TRow | undefined>(
            async (keys) => {
                const rows = new Map((await query.execute({ keys })).map((row) => [textOf(keyOf(row)), row]));
                return keys.map((key) => rows.get(textOf(key)));
            },
            { cache: false, batchScheduleFn: waitsForOthers ? setImmediate : undefined },
        );
    });
    return (db, key) => loaderOn(db).load(key);
}
