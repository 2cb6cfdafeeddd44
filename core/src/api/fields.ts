import { z } from 'zod';

/** Keeps a mistyped year away from the database and the zone tables. */
const isNearOurTime = (text: string): boolean => text >= '2000' && text < '2200';

function isTimeZone(name: string): boolean {
    try {
        new Intl.DateTimeFormat('en-US', { timeZone: name });
        return true;
    } catch {
        return false;
    }
}

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true, error: 'instant', abort: true }).refine(isNearOurTime, 'instant');
export const calendarDate = z.iso.date({ error: 'date', abort: true }).refine(isNearOurTime, 'date');
export const timeZone = z.string().trim().max(64).refine(isTimeZone, 'timeZone');
export const cents = z.int().min(0).max(10_000_000);
export const email = z.string('email').trim().toLowerCase().max(254, 'email').pipe(z.email('email'));

/** A name or label: safe in a header, a table cell or a database column. */
export function line(maxLength: number): z.ZodString {
    return z
        .string('required')
        .trim()
        .min(1, 'required')
        .max(maxLength, 'tooLong')
        .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'oneLine');
}

/** Whatever a person wrote. It is only ever stored encrypted. */
export function prose(maxLength: number): z.ZodString {
    return z.string().trim().max(maxLength, 'tooLong');
}
