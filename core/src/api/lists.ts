import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 500;

export const pageQuery = z.object({
    cursor: z.string().max(200).optional(),
    limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type TPageQuery = z.output<typeof pageQuery>;

export interface IPage<TItem> {
    items: TItem[];
    nextCursor: string | null;
}

export function pageOf<TItem>(item: z.ZodType<TItem>): z.ZodType<IPage<TItem>> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
