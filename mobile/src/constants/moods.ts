import type { TMood } from '@leeward/core/journal/schemas';

export const MOOD_EMOJI: Record<TMood, string> = { 1: '😞', 2: '😕', 3: '😐', 4: '🙂', 5: '😄' };
