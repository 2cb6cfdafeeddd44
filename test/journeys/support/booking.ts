import { expect, type Locator, type Page } from '@playwright/test';

import type { Clinic, IPerson } from './clinic';
import { button, text } from './locators';

const MORNING = { startMinute: 9 * 60, endMinute: 11 * 60 + 15 };
const AFTERNOON = { startMinute: 13 * 60, endMinute: 15 * 60 + 15 };
const EVENING = { startMinute: 17 * 60 + 30, endMinute: 19 * 60 };
const WEEKDAYS = [1, 2, 3, 4, 5].flatMap((weekday) =>
    [MORNING, AFTERNOON, EVENING].map((block) => ({ weekday, ...block })),
);

/** A provider in New York, who unless told otherwise works three blocks on each weekday. */
export async function providerWithHours(clinic: Clinic, blocks = WEEKDAYS): Promise<IPerson> {
    const provider = await clinic.addProvider();
    await clinic.callAs(provider, 'setAvailability', { body: { blocks, exceptions: [] } });
    return provider;
}

export function expectText(scope: Page | Locator, words: string | RegExp): Promise<void> {
    return expect(text(scope, words).first()).toBeVisible();
}

/** So that no picture has the toast of an earlier step across it. */
export function toastGone(page: Page): Promise<void> {
    return expect(text(page, /^Your (session|card) (is|was) \w+$/)).toHaveCount(0);
}

/** Taps the buttons with these names, in order. */
export async function tap(scope: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await button(scope, name).click();
}
