import { fold } from '../text/search';

/** Adds tags as people type them ("#Sleep,  hard day"), leaving out any that the entry has already. */
export function withTags(tags: readonly string[], typed: string): string[] {
    const added = typed.split(/[,#]/).map((tag) => tag.trim().replace(/\s+/g, ' ').toLowerCase());
    return [...tags, ...added].filter(
        (tag, index, all) => tag && all.findIndex((other) => other && fold(other) === fold(tag)) === index,
    );
}
