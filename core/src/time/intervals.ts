/** Half-open: `start` is inside, `end` is not. */
export interface IInterval {
    start: number;
    end: number;
}

export function overlaps(a: IInterval, b: IInterval): boolean {
    return a.start < b.end && b.start < a.end;
}

export function contains(outer: IInterval, inner: IInterval): boolean {
    return outer.start <= inner.start && inner.end <= outer.end;
}

/** Sorts intervals, and joins those that touch or overlap. */
export function mergeIntervals(intervals: readonly IInterval[]): IInterval[] {
    const merged: IInterval[] = [];
    for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
        const last = merged.at(-1);
        if (last && start <= last.end) last.end = Math.max(last.end, end);
        else merged.push({ start, end });
    }
    return merged;
}
