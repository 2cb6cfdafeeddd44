/** What the lists of providers and of clients share. */

import { id } from '@leeward/core/api/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '@/accounts/tables';
import { cursorNumber, readCursor } from '@/platform/database/pages';

export const accountColumns = {
    id: users.id,
    email: users.email,
    phone: users.phone,
    timeZone: users.timeZone,
    language: users.language,
};

const cursorKey = z.tuple([cursorNumber, id]);

/** For a list in the order of an instant, then of the user's id. */
export function afterCursor(instant: SQLWrapper, cursor: string | undefined): SQL | undefined {
    if (cursor === undefined) return undefined;
    const [lastInstant, lastId] = readCursor(cursor, cursorKey);
    return sql`(${instant}, ${users.id}) > (${sql.param(lastInstant, users.createdAt)}, ${lastId})`;
}
