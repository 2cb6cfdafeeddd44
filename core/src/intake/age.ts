export const MINIMUM_AGE = 18;
export const MAXIMUM_AGE = 120;

/** Both are yyyy-MM-dd. Someone born on 29 February is a year older on 1 March, in a year without that day. */
export function ageOn(dateOfBirth: string, today: string): number {
    const years = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
    return today.slice(5) < dateOfBirth.slice(5) ? years - 1 : years;
}

/** `today` is the date in the client's own zone. */
export function ageFault(dateOfBirth: string, today: string): 'birthYear' | 'underAge' | null {
    const age = ageOn(dateOfBirth, today);
    // Typing this year out of habit is a slip, and no baby.
    if (age < 1 || age > MAXIMUM_AGE) return 'birthYear';
    return age < MINIMUM_AGE ? 'underAge' : null;
}
