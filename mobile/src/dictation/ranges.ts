export interface IRange {
    start: number;
    end: number;
}

/** A range of the old text, and the length of what took its place. */
interface IEdit extends IRange {
    length: number;
}

export function caretAt(position: number): IRange {
    return { start: position, end: position };
}

/** What a keystroke or paste changed. Among repeated letters, the selection before it says which one is new. */
export function findEdit(before: string, after: string, selection: IRange): IEdit {
    const shorter = Math.min(before.length, after.length);
    const longestTail = Math.min(shorter, before.length - selection.end);
    let tail = 0;
    while (tail < longestTail && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail += 1;
    let start = 0;
    while (start < shorter - tail && before[start] === after[start]) start += 1;
    return { start, end: before.length - tail, length: after.length - tail - start };
}

/** Where a range is after an edit, or null if the edit reached into it. */
export function follow(range: IRange | null, edit: IEdit): IRange | null {
    if (!range || range.end <= edit.start) return range;
    if (range.start < edit.end) return null;
    const shift = edit.length - (edit.end - edit.start);
    return { start: range.start + shift, end: range.end + shift };
}
