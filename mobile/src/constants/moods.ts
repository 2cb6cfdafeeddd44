import type { TMood } from '@leeward/core/journal/schemas';

/** Without U+FE0F, a browser may draw a face from a text font, in outline. */
const inColour = (face: string): string => `${face}\uFE0F`;

export const MOOD_EMOJI: Record<TMood, string> = {
    1: inColour('😞'),
    2: inColour('😕'),
    3: inColour('😐'),
    4: inColour('🙂'),
    5: inColour('😄'),
};
