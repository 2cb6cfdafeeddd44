/** More than two lines can show, and far less than would be slow to lay out. */
const OPENING_LENGTH = 240;

export function openingOf(text: string): string {
    return text.trimStart().slice(0, OPENING_LENGTH).replace(/\s+/g, ' ');
}
