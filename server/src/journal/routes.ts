import { type journalRoutes } from '@leeward/core/journal/routes';

import { type IFeature } from '@/platform/feature';

import { deleteJournalEntry } from './deleteEntry';
import { listJournal, listJournalChanges } from './listEntries';
import { saveJournalEntry } from './saveEntry';
import { refusals } from './text';

export const journal: IFeature<typeof journalRoutes> = {
    handlers: { listJournal, listJournalChanges, saveJournalEntry, deleteJournalEntry },
    refusals,
};
