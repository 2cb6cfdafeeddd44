/** The one source of the time. Rules never read the system's or the database's clock, so tests can hold this one. */
export interface IClock {
    now: () => number;
}

export const systemClock: IClock = { now: () => Date.now() };
