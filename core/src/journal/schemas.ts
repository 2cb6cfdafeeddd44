import { z } from 'zod';

import { id, instant, line } from '../api/fields';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_TAGS = 20;
export const MAX_TAG_LENGTH = 50;
export const MOODS = [1, 2, 3, 4, 5] as const;

/** The body is never trimmed or normalised: it comes back exactly as it was written. */
export const journalContentSchema = z.object({
    title: z.string().max(MAX_TITLE_LENGTH, 'tooLong'),
    body: z.string().max(MAX_BODY_LENGTH, 'tooLong'),
    mood: z.literal(MOODS, 'mood'),
    tags: z.array(line(MAX_TAG_LENGTH)).max(MAX_TAGS, 'tooManyTags'),
});

export const journalEntrySchema = journalContentSchema
    .extend({
        id,
        clientId: id,
        /** Rises with each new entry of this client. */
        position: z.int(),
        /** The edit that gave it this content. */
        editId: id,
        /** Its text was kept because two devices changed the same entry. The next edit clears this. */
        isConflict: z.boolean(),
        createdAt: instant,
        updatedAt: instant,
    })
    .meta({ id: 'JournalEntry' });

export const journalChangesSchema = z.object({
    entries: z.array(journalEntrySchema),
    deletedPositions: z.array(z.int()),
    /** The `after` of the next call. */
    version: z.int(),
    hasMore: z.boolean(),
});

export type TMood = (typeof MOODS)[number];
export type TJournalContent = z.infer<typeof journalContentSchema>;
export type TJournalEntry = z.infer<typeof journalEntrySchema>;
export type TJournalChanges = z.infer<typeof journalChangesSchema>;
