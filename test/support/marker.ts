/** Stands for what someone wrote in confidence. Wherever a test finds it, real words would have been. */
export const MARKER = 'ZqConfidedMarker';

/** Base64 spells the same bytes in three ways, by where they fall. The edges depend on their neighbours. */
const inBase64 = (bytes: Buffer): string[] =>
    [0, 1, 2].map((skipped) => bytes.subarray(skipped).toString('base64').slice(0, -4));

const SPELLINGS = [MARKER, MARKER.toLowerCase()]
    .flatMap((text) => [Buffer.from(text), Buffer.from(text, 'utf16le')])
    .flatMap((bytes) => [bytes.toString(), bytes.toString('hex'), bytes.join(), ...inBase64(bytes)])
    .map((spelling) => spelling.toLowerCase());

/** As it is, or as UTF-16, hex, base64 or a list of bytes. */
export function holdsMarker(text: string): boolean {
    const folded = text.toLowerCase();
    return SPELLINGS.some((spelling) => folded.includes(spelling));
}
