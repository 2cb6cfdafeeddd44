/** A date as a person types it, in English or Spanish: 3/14/1990, 14 Mar 1990, 14 de marzo de 1990, 03141990. */

import { z } from 'zod';

import { type TValidationKey } from '../text/validation';

const MONTH_NAMES = [
    ['january', 'enero'],
    ['february', 'febrero'],
    ['march', 'marzo'],
    ['april', 'abril'],
    ['may', 'mayo'],
    ['june', 'junio'],
    ['july', 'julio'],
    ['august', 'agosto'],
    ['september', 'septiembre', 'setiembre'],
    ['october', 'octubre'],
    ['november', 'noviembre'],
    ['december', 'diciembre'],
];
const SHORTEST_MONTH_NAME = 3;
const FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'the', 'of', 'o', 'ro', 'el', 'de', 'del']);

const realDate = z.iso.date().refine((date) => date >= '1900' && date < '2200');

type TParts = [year: string, month: string, day: string];

function wordsOf(text: string): string[] {
    const words =
        text
            .normalize('NFKC')
            .toLowerCase()
            .match(/\d+|\p{L}+/gu) ?? [];
    return words.filter((word) => !FILLER_WORDS.has(word));
}

/** 1 to 12, or 0 for a word that names no month. */
function monthNamed(word: string): number {
    if (word.length < SHORTEST_MONTH_NAME) return 0;
    return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

const isYear = (word: string): boolean => /^\d{4}$/.test(word);
const isDayOrMonth = (word: string): boolean => /^\d\d?$/.test(word) || monthNamed(word) > 0;

function ordersOf(words: string[]): TParts[] {
    const [first = '', second = '', third = ''] = words;
    if (words.length === 1 && /^\d{8}$/.test(first)) {
        const cutAt = (one: number, two: number): string[] => [
            first.slice(0, one),
            first.slice(one, two),
            first.slice(two),
        ];
        return [...ordersOf(cutAt(2, 4)), ...ordersOf(cutAt(4, 6))];
    }
    if (words.length !== 3 || !isDayOrMonth(second)) return [];
    if (isYear(first) && isDayOrMonth(third)) return [[first, second, third]];
    if (!isYear(third) || !isDayOrMonth(first)) return [];
    return [
        [third, first, second],
        [third, second, first],
    ];
}

/** Every real date that the text could mean, as yyyy-MM-dd. Of two, the one with the month first leads. */
export function readingsOf(text: string): string[] {
    const dates = ordersOf(wordsOf(text)).map(([year, month, day]) =>
        [year, String(monthNamed(month) || month).padStart(2, '0'), day.padStart(2, '0')].join('-'),
    );
    return [...new Set(dates)].filter((date) => realDate.safeParse(date).success);
}

function whyUnread(text: string): TValidationKey {
    const words = wordsOf(text);
    if (ordersOf(words).length > 0) return 'dateImpossible';
    const lacksCentury = (words.length === 3 && words.every(isDayOrMonth)) || /^\d{6}$/.test(text);
    return lacksCentury ? 'dateYear' : 'dateUnread';
}

/** Never guesses: 03/04/1990 is refused, since it is March to some people and April to others. */
export const typedDate = z
    .string('required')
    .trim()
    .min(1, 'required')
    .max(60, 'dateUnread')
    .transform((text, context) => {
        const [date, other] = readingsOf(text);
        if (date && !other) return date;
        context.addIssue({ code: 'custom', message: other ? 'dateAmbiguous' : whyUnread(text) });
        return text;
    });
