import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Clinic, IPerson } from './clinic';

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

/** Booked by the rules, and paid for. */
export function bookTherapy(clinic: Clinic, client: IPerson, startAt: string): Promise<TAppointment> {
    return clinic.callAs(client, 'bookAppointment', { body: { type: 'therapy50', startAt } });
}

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
    scope.getByRole('button', { name, exact: true });

/** Screens lower in the stack keep their text, so only what can be seen counts. */
export const expectText = (scope: Page | Locator, text: string | RegExp): Promise<void> =>
    expect(scope.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Taps the buttons with these names, in order. */
export async function tap(scope: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await button(scope, name).click();
}
