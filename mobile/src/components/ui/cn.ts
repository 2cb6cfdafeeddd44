import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names. Of two that set the same thing, the later one wins. */
export const cn = extendTailwindMerge({
    extend: { theme: { radius: ['tile', 'note', 'panel', 'card', 'sheet'], container: ['column', 'spread'] } },
});

/** Fills a phone, and is a centred column on a tablet or in a wide window. */
export const COLUMN = 'w-full max-w-column self-center';
