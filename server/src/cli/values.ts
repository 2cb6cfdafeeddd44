/** Readers for what the operator types, after a flag or at a question. Each refuses with a sentence. */

import { cents, timeZone } from '@leeward/core/api/fields';
import { STATE_CODES, type TStateCode, US_STATES } from '@leeward/core/intake/states';
import { isValidationKey, validationText } from '@leeward/core/text/validation';
import { InvalidArgumentError } from 'commander';
import { type z } from 'zod';

export type TReader<TValue> = (typed: string) => TValue;

/** By the same rule as the API. */
export function readerOf<TValue>(field: z.ZodType<TValue>): TReader<TValue> {
    return (typed) => {
        const result = field.safeParse(typed.trim());
        if (result.success) return result.data;
        const complaint = result.error.issues[0]?.message ?? '';
        throw new InvalidArgumentError(isValidationKey(complaint) ? validationText.en[complaint] : complaint);
    };
}

const DOLLARS = /^(?:usd?)? ?\$? ?(?=\.?\d)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))? ?(?:\$|usd|dollars?)?$/i;

/** In cents. It works on the digits, since 19.99 × 100 is not a whole number. */
export function readDollars(typed: string): number {
    const match = DOLLARS.exec(typed.normalize('NFKC').trim());
    if (!match) throw new InvalidArgumentError('Give dollars and cents, like 25, 12.50 or 1,200.00.');
    const [, whole = '', fraction = ''] = match;
    const amount = Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
    if (!cents.safeParse(amount).success) throw new InvalidArgumentError('That is too much for one session.');
    return amount;
}

const wordsOf = (text: string): string[] =>
    text
        .toLowerCase()
        .replaceAll('.', '')
        .match(/[^\s,;/&-]+/g) ?? [];

const STATE_SPELLINGS = new Map<string, TStateCode>([
    ...STATE_CODES.flatMap((code) => [code, US_STATES[code]].map((name) => [wordsOf(name).join(' '), code] as const)),
    ['washington dc', 'DC'],
    ['virgin islands', 'VI'],
]);

/** The longest spelling first, so that West Virginia is not Virginia. Then any other word. */
const STATE_OR_WORD = new RegExp(
    `(?:${[...STATE_SPELLINGS.keys()].sort((a, b) => b.length - a.length).join('|')}|\\S+)(?!\\S)`,
    'g',
);

export function readStates(typed: string): TStateCode[] {
    const spellings = wordsOf(typed)
        .filter((word) => word !== 'and')
        .join(' ')
        .match(STATE_OR_WORD) ?? [typed];
    return spellings.map((spelling) => {
        const code = STATE_SPELLINGS.get(spelling);
        if (!code)
            throw new InvalidArgumentError(`“${spelling}” is no state. Give codes or names, like "NY, New Jersey".`);
        return code;
    });
}

/** A name like EST is a zone too, but one that never changes its clocks, so summer sessions would be an hour out. */
export function readTimeZone(typed: string): string {
    const zone = typed.trim().replaceAll(' ', '_');
    if (/^(?!etc\/gmt).+\/|^utc$/i.test(zone) && timeZone.safeParse(zone).success)
        return new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone;
    throw new InvalidArgumentError(
        'Name the zone by its city, like America/New_York, America/Chicago, America/Denver or America/Los_Angeles.',
    );
}
