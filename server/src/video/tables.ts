import { ROLES } from '@leeward/core/accounts/schemas';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { signIns } from '@/auth/tables';
import { bytes, instant } from '@/platform/database/columns';
import { appointments } from '@/scheduling/tables';

/** One join: a place in an appointment's room for one person on one device. Nothing of the call itself is stored. */
export const seats = pgTable(
    'video_seats',
    {
        id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
        appointmentId: uuid()
            .notNull()
            .references(() => appointments.id, { onDelete: 'cascade' }),
        /** The appointment's at the time, so that a move outdates the seat. */
        revision: integer().notNull(),
        role: text({ enum: ROLES }).notNull(),
        signInId: uuid()
            .notNull()
            .references(() => signIns.id, { onDelete: 'cascade' }),
        tokenDigest: bytes().notNull().unique('video_seats_token'),
        /** The room page that took the seat, once one has. */
        pageId: uuid(),
        /** That page's WebSocket, while it is open. */
        lineId: uuid(),
        seenAt: instant().notNull(),
        vacated: text({ enum: ['left', 'replaced'] }),
    },
    (table) => [index('video_seats_appointment').on(table.appointmentId)],
);
