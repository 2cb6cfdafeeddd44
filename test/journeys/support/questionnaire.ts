import { type Page } from '@playwright/test';

import { button } from './locators';

const ANSWERS = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];

/** Answers from the question on screen, and stays on the last one: Finish is left to the journey. */
export async function answerQuestions(page: Page, answers: number[]): Promise<void> {
    for (const [index, answer] of answers.entries()) {
        if (index > 0) await button(page, 'Next').click();
        await page.getByRole('radio', { name: ANSWERS[answer] }).click();
    }
}
