/** Keyset paging: a cursor is the sort key of the last row that was sent. */

import { type IPage } from '@leeward/core/api/lists';
import { z } from 'zod';

import { InvalidRequest } from '@/platform/http/validation';

const SEPARATOR = '_';

export const cursorNumber = z
    .string()
    .regex(/^\d{1,14}$/)
    .transform(Number);

export function readCursor<TKey>(cursor: string, key: z.ZodType<TKey>): TKey {
    const result = key.safeParse(cursor.split(SEPARATOR));
    if (result.success) return result.data;
    throw new InvalidRequest([{ path: ['cursor'], message: 'cursor' }]);
}

const sequenceKey = z.tuple([cursorNumber]);

/** For a list that is newest first: its rows have a sequence below this. */
export function sequenceBefore(cursor: string | undefined): number {
    return cursor === undefined ? Number.MAX_SAFE_INTEGER : readCursor(cursor, sequenceKey)[0];
}

/** `rows` were fetched with `limit + 1`: the extra one shows that another page follows. */
export function toPage<TRow>(rows: TRow[], limit: number, keyOf: (row: TRow) => (string | number)[]): IPage<TRow> {
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return { items: rows.slice(0, limit), nextCursor: last ? keyOf(last).join(SEPARATOR) : null };
}
