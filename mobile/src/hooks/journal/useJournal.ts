import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useUser } from '@/hooks/useUser';
import type { IDraft } from '@/services/journal/Drafts';
import { type IShownEntry, withChanges } from '@/services/journal/changes';
import { type IOpenJournal, openJournal } from '@/services/journal/journalService';

export type { IDraft, IShownEntry };

export function useOpenJournal(): IOpenJournal {
    return useState(openJournal)[0];
}

/** The sync is a query, so live events, reconnects and retries drive it as they drive any other. */
export function useJournalSync(): UseQueryResult<null> {
    const { journal } = useOpenJournal();
    return useQuery({
        queryKey: ['journal'],
        queryFn: () => journal.sync().then(() => null),
        enabled: useUser().role === 'client',
        retry: true,
        meta: { isPersisted: false },
    });
}

interface IJournalEntries {
    /** Undefined while there is nothing to show, and it is not yet known whether that is all. */
    entries: IShownEntry[] | undefined;
    /** Older entries are still being read in the background. */
    hasUnread: boolean;
}

export function useJournalEntries(): IJournalEntries {
    const { journal } = useOpenJournal();
    const { entries, changes, isOpen, isKnown, hasUnread } = useStore(journal.state);
    const shown = useMemo(() => withChanges(entries, changes), [entries, changes]);
    useFocusEffect(useCallback(() => void journal.readEverything(), [journal]));
    return { entries: isOpen && (isKnown || shown.length > 0) ? shown : undefined, hasUnread };
}

export function useJournalDrafts(): IDraft[] | undefined {
    return useStore(useOpenJournal().drafts.state, ({ drafts }) => drafts);
}

export function useHasUnreadEntries(): boolean {
    return useStore(useOpenJournal().journal.state, ({ hasUnread }) => hasUnread);
}

export function useHasDraft(entryId: string | undefined): boolean {
    return useStore(useOpenJournal().drafts.state, ({ drafts = [] }) =>
        drafts.some(({ base }) => base?.id === entryId),
    );
}

export function useIsDiskFull(): boolean {
    const { journal, drafts } = useOpenJournal();
    const forEntries = useStore(journal.state, ({ isDiskFull }) => isDiskFull);
    return useStore(drafts.state, ({ isDiskFull }) => isDiskFull) || forEntries;
}

/** How many entries have a change or a draft that only this phone holds. */
export function useUnsyncedCount(): number {
    const changes = useStore(useOpenJournal().journal.state, (state) => state.changes);
    const drafts = useJournalDrafts() ?? [];
    return new Set([...changes.map(({ id }) => id), ...drafts.map(({ base }) => base?.id)]).size;
}
