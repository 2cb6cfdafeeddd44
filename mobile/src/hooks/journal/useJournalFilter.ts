import { useDeferredValue, useMemo, useState } from 'react';

import type { IShownEntry } from '@/services/journal/changes';
import { type IJournalFilter, matching, tagsIn } from '@/services/journal/search';

export interface IJournalFiltering extends IJournalFilter {
    change: (changes: Partial<IJournalFilter>) => void;
    isActive: boolean;
    found: IShownEntry[];
}

export function useJournalFilter(entries: IShownEntry[]): IJournalFiltering {
    const [filter, setFilter] = useState<IJournalFilter>({ search: '', moods: [], tags: [] });
    // Typing is never held up by drawing the results.
    const applied = useDeferredValue(filter);
    return {
        ...filter,
        change: (changes) => setFilter((before) => ({ ...before, ...changes })),
        isActive: applied.search.trim() !== '' || applied.moods.length + applied.tags.length > 0,
        found: useMemo(() => matching(entries, applied), [entries, applied]),
    };
}

export function useTagsIn(entries: IShownEntry[] | undefined): string[] {
    return useMemo(() => tagsIn(entries ?? []), [entries]);
}
