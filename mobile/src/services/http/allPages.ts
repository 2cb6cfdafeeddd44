import type { IPage } from '@leeward/core/api/lists';

export async function allPages<TItem>(fetchPage: (cursor?: string) => Promise<IPage<TItem>>): Promise<TItem[]> {
    const items: TItem[] = [];
    let cursor: string | undefined;
    do {
        const page = await fetchPage(cursor);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return items;
}
