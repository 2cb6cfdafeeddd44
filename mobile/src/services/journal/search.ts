import type { TJournalContent, TMood } from '@leeward/core/journal/schemas';
import { fold, searchFor } from '@leeward/core/text/search';

export interface IJournalFilter {
    search: string;
    /** Any of these. */
    moods: TMood[];
    /** All of these. */
    tags: string[];
}

/** The index is in memory only, and goes when its entries do. */
const index = new WeakMap<TJournalContent, string>();

export function searchableText(entry: TJournalContent): string {
    const text = index.get(entry) ?? fold([entry.title, entry.body, ...entry.tags].join('\n'));
    index.set(entry, text);
    return text;
}

export function matching<TEntry extends TJournalContent>(
    entries: TEntry[],
    { search, moods, tags }: IJournalFilter,
): TEntry[] {
    const hasWords = search.trim() ? searchFor(search) : undefined;
    return entries.filter(
        (entry) =>
            (moods.length === 0 || moods.includes(entry.mood)) &&
            tags.every((tag) => entry.tags.includes(tag)) &&
            (hasWords?.(searchableText(entry)) ?? true),
    );
}

/** Most used first. */
export function tagsIn(entries: TJournalContent[]): string[] {
    const uses = new Map<string, number>();
    for (const tag of entries.flatMap(({ tags }) => tags)) uses.set(tag, (uses.get(tag) ?? 0) + 1);
    return [...uses].sort(([, a], [, b]) => b - a).map(([tag]) => tag);
}
