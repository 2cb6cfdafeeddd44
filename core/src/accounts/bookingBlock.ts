import { type TBookingBlock } from './schemas';

interface ICare {
    dischargedAt: number | null;
    state: string | null;
    /** Of the assigned provider; null without one. */
    licensedStates: readonly string[] | null;
}

export function bookingBlockOf({ dischargedAt, state, licensedStates }: ICare): TBookingBlock | null {
    if (dischargedAt !== null) return 'discharged';
    if (licensedStates === null || state === null) return 'no_provider';
    return licensedStates.includes(state) ? null : 'state_not_covered';
}
