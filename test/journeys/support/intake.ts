import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { type Clinic, type IPerson } from './clinic';
import { button, field, heading } from './locators';
import { answerQuestions } from './questionnaire';
import { signInFromWelcome } from './signIn';

export async function signUp(page: Page, clinic: Clinic): Promise<IPerson> {
    const email = `newcomer-${randomUUID()}@example.com`;
    await page.goto('/app/');
    const [reply] = await Promise.all([page.waitForResponse('/auth/verify'), signInFromWelcome(page, clinic, email)]);
    return ((await reply.json()) as { user: IPerson }).user;
}

export async function chooseState(page: Page, name: string): Promise<void> {
    await button(page, /^State of residence/).click();
    await field(page, 'Search').fill(name);
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

export async function goOnTo(page: Page, title: string): Promise<void> {
    await button(page, 'Next').click();
    await expect(heading(page, title)).toBeVisible();
}

export async function fillPersonalDetails(page: Page): Promise<void> {
    await field(page, 'Legal name').fill(' Sam  Rivera');
    await field(page, 'Date of birth').fill('3/14/1994');
    await chooseState(page, 'New York');
    await field(page, 'Phone number').fill('212.555.0142');
}

export async function fillEmergencyContact(page: Page): Promise<void> {
    await field(page, 'Their name').fill('Elena Rivera');
    await field(page, 'Their phone number').fill('+1 212 555 0177');
}

export async function reachReasons(page: Page): Promise<void> {
    await fillPersonalDetails(page);
    await goOnTo(page, 'Someone you trust');
    await fillEmergencyContact(page);
    await goOnTo(page, 'What brings you here?');
}

export async function pickFile(control: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(file);
}

export function cardPhoto(side: string): string {
    return fileURLToPath(new URL(`../../../dev/sample/card-${side}.png`, import.meta.url));
}

export async function answerQuestionnaire(page: Page, name: RegExp, answers: number[]): Promise<void> {
    await button(page, name).click();
    await answerQuestions(page, answers);
    await button(page, 'Finish').click();
}
