/** For a choice of several: the value is added, or taken out if it was there. */
export function toggled<TValue>(chosen: readonly TValue[], value: TValue): TValue[] {
    return chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];
}
