import { capture, expect, START_TIME, storedText, test } from './support';
import { answering } from '../support/assessments';
import { button, tab, text } from './support/locators';
import { answerQuestions } from './support/questionnaire';

const moodChart = (page) => page.getByRole('img', { name: /^Mood scores/ });

test('Acceptance check 9: a PHQ-9 of 12 reads moderate, and the chart gains a point', async ({
    page,
    clinic,
    signIn,
}) => {
    const sam = await clinic.addClient();
    for (const [date, digits] of [
        ['10-15', '333323220'],
        ['10-15', '3332122'],
        ['11-12', '233312220'],
        ['12-10', '222311220'],
        ['12-24', '1121011'],
    ]) {
        await clinic.setClock(`2026-${date}T14:00:00Z`);
        await clinic.callAs(sam, 'submitAssessment', answering(digits));
    }
    await clinic.setClock(START_TIME);
    await signIn(sam);

    await expect(text(page, 'Due now')).toHaveCount(1);
    await capture(page, 'home-questionnaire-due');
    await button(page, 'Start: Mood questionnaire').click();
    await expect(button(page, 'Next')).toBeDisabled();
    await answerQuestions(page, [2, 2, 1, 2]);
    await capture(page, 'question');

    await test.step('Back, leaving and a restart lose nothing', async () => {
        await button(page, 'Close').click();
        await tab(page, 'Progress').click();
        await expect(text(page, '4 of 9 answered').last()).toBeVisible();
        await expect(moodChart(page)).toHaveAccessibleName(/Dec 10: 15, Moderately severe\.$/);
        await capture(page, 'progress');
        expect(await storedText(page)).not.toContain('answers');

        await page.reload();
        await button(page, 'Continue: Mood questionnaire').click();
        await expect(text(page, 'Question 4 of 9')).toBeVisible();
        await button(page, 'Back').click();
        await expect(page.getByRole('radio', { name: 'Several days' })).toBeChecked();
    });

    await test.step('a lost reply gives one result', async () => {
        await answerQuestions(page, [1, 2, 1, 1, 2, 1, 0]);
        await clinic.setFaults({ api: { mode: 'drop-reply', path: '/assessments' } });
        await button(page, 'Finish').click();
        await expect(text(page, 'Your answers are still here')).toBeVisible();
        await capture(page, 'question-not-sent');
        await clinic.setFaults({});
        await button(page, 'Finish').click();
    });

    await expect(text(page, '12 out of 27')).toBeVisible();
    await expect(text(page, '3 points lower than on Dec 10')).toBeVisible();
    await expect(text(page, 'a screening score, not a diagnosis')).toBeVisible();
    await expect(moodChart(page)).toHaveAccessibleName(/Dec 10: 15, Moderately severe\. Jan 7: 12, Moderate\.$/);
    await expect(page.getByRole('dialog')).toBeHidden();
    await capture(page, 'result');
    await text(page, 'Robert L. Spitzer').scrollIntoViewIfNeeded();
    await capture(page, 'result-answers');

    await button(page, 'Done').click();
    await expect(text(page, 'Next due Thu, Feb 4')).toBeVisible();
    await expect(page).toHaveURL('/app/progress');
    await clinic.setFaults({ api: { mode: 'drop' } });
    await page.reload();
    await button(page, /^Mood January 7, 2027 12 · Moderate/).scrollIntoViewIfNeeded();
    await expect(text(page, 'Showing your saved results')).toBeVisible();
    await capture(page, 'progress-offline');
});

test('A first questionnaire in Spanish, on a small phone', async ({ page, clinic, signIn }) => {
    const sam = await clinic.addClient();
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(sam);
    await clinic.callAs(sam, 'updateMe', { body: { language: 'es' } });

    await tab(page, 'Progreso').click();
    await expect(text(page, 'Aún no hay resultados')).toBeVisible();
    await capture(page, 'progress-empty-spanish');
    await button(page, 'Empezar: Cuestionario de ansiedad').click();
    for (let number = 1; number <= 7; number++) {
        await expect(text(page, `Pregunta ${number} de 7`)).toBeInViewport();
        await page.getByRole('radio', { name: 'Casi todos los días' }).click();
        await button(page, number < 7 ? 'Siguiente' : 'Terminar').click();
    }

    await expect(text(page, /^21 de 21$/)).toBeVisible();
    await text(page, 'Este es su punto de partida').scrollIntoViewIfNeeded();
    await capture(page, 'result-first-spanish');
});
