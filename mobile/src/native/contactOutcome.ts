export type TContactOutcome = 'saved' | 'present' | 'denied' | 'unavailable';
