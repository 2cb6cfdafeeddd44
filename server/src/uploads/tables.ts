import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

const UPLOAD_USES = ['message', 'card_front', 'card_back'] as const;

export type TUploadUse = (typeof UPLOAD_USES)[number];

export const uploads = pgTable(
    'uploads',
    {
        id: uuid().primaryKey(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        format: text({ enum: ['jpeg', 'png'] }).notNull(),
        /** Sealed by the personal key, with the row's id as its label. */
        image: bytes().notNull(),
        /** What shows this image. One with no use is tidied away. */
        uses: text({ enum: UPLOAD_USES }).array().notNull().default([]),
        createdAt: instant().notNull(),
    },
    (table) => [index('uploads_client').on(table.clientId)],
);
