import { z } from 'zod';

import { journalChangesSchema, journalContentSchema, journalEntrySchema } from './schemas';
import { id, idParams, instant } from '../api/fields';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

/** Never audited: the operator reads the audit log, and must not learn even that entries exist. */
const own = { roles: ['client'], audited: false } as const;

export const journalRoutes = {
    listJournal: {
        ...own,
        method: 'get',
        path: '/journal',
        summary: 'List the client’s own entries, newest first',
        query: pageQuery,
        reply: pageOf(journalEntrySchema),
    },
    listJournalChanges: {
        ...own,
        method: 'get',
        path: '/journal/changes',
        summary: 'List what was written or deleted after a version of the journal',
        query: z.object({
            after: z.coerce
                .number<number>()
                .int()
                .min(0)
                .max(2 ** 31 - 1)
                .default(0),
        }),
        reply: journalChangesSchema,
    },
    saveJournalEntry: {
        ...own,
        method: 'post',
        path: '/journal',
        summary:
            'Write or replace an entry. An `editId` is applied once, and beside the entry if it is not `basedOn` its latest edit',
        idempotent: true,
        body: journalContentSchema.extend({
            id: id.optional(),
            editId: id.optional(),
            basedOn: id.optional(),
            createdAt: instant.optional(),
        }),
        reply: journalEntrySchema,
    },
    deleteJournalEntry: {
        ...own,
        method: 'delete',
        path: '/journal/:id',
        summary: 'Delete an entry, unless it has been edited since `basedOn`',
        params: idParams,
        query: z.object({ basedOn: id.optional() }),
        status: 204,
    },
} as const satisfies TRouteTable;
