import { expect, type Page } from '@playwright/test';

import { type Clinic } from './clinic';

type TMailbox = Pick<Clinic, 'mailTo'>;

/** Runs a step that sends a code, and reads that code from its mail. */
export async function mailedCode(clinic: TMailbox, email: string, step: () => Promise<void>): Promise<string> {
    const { length: earlier } = await clinic.mailTo(email);
    const newCode = async (): Promise<string> => {
        const mails = (await clinic.mailTo(email)).slice(earlier);
        return mails.flatMap(({ text }) => /\b\d{6}\b/.exec(text)?.[0] ?? []).at(-1) ?? '';
    };
    await step();
    await expect.poll(newCode, `a code is mailed to ${email}`).not.toBe('');
    return newCode();
}

export function askForCode(page: Page, clinic: TMailbox, email: string): Promise<string> {
    return mailedCode(clinic, email, async () => {
        await page.getByRole('textbox', { name: /^Email/ }).fill(email);
        await page.getByRole('button', { name: 'Send me a code' }).click();
    });
}

/** From Welcome, through the real screens, to whatever the user sees first. */
export async function signInFromWelcome(page: Page, clinic: TMailbox, email: string): Promise<void> {
    const code = await askForCode(page, clinic, email);
    const field = page.getByRole('textbox', { name: '6-digit code' });
    await field.fill(code);
    await field.waitFor({ state: 'hidden' });
    await page.getByRole('main').waitFor();
}
