import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** An international number without its trunk prefix, if its country has numbers of that length. */
export function withinNumberingPlan(number: string): string | undefined {
    const parsed = parsePhoneNumberFromString(number);
    return parsed?.isPossible() ? parsed.number : undefined;
}
