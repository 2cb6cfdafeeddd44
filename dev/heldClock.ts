import { type IClock, systemClock } from '@leeward/server/platform/clock';

export interface IHeldClock extends IClock {
    /** Stops the clock at an instant, or with null lets it run again. */
    hold: (instant: number | null) => void;
}

export function createHeldClock(): IHeldClock {
    let heldAt: number | null = null;
    return {
        now: () => heldAt ?? systemClock.now(),
        hold(instant) {
            heldAt = instant;
        },
    };
}
