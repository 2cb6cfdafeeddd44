/** What the care assistant can answer. */
export const TOPICS = [
    'next_appointment',
    'book',
    'move',
    'cancel',
    'price',
    'refund',
    'card',
    'insurance',
    'questionnaires',
    'video',
    'privacy',
    'deletion',
    'human',
    'greeting',
    'thanks',
] as const;

export type TTopic = (typeof TOPICS)[number];
