import { workingCard } from '@leeward/dev/cardGateway';

import { capture, expect, signInFromWelcome, START_TIME, test } from './support';
import { answering } from '../support/assessments';
import { reachReasons, signUp } from './support/intake';
import { button, tab, text } from './support/locators';
import { addClientNamed, jan, openPractice } from './support/practice';
import { answerQuestions } from './support/questionnaire';

const resources = (page) => page.getByRole('dialog', { name: 'You’re not alone' });

async function acknowledge(page) {
    await button(page, 'Acknowledge').click();
    await button(page, 'Yes, acknowledge').click();
    await expect(text(page, 'Earlier flags')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /^Safety flag/)).toBeHidden();
}

test('Item 9 reaches the provider on the tap, once, and opens the chart', async ({
    page,
    clinic,
    signIn,
    openPhone,
}) => {
    await clinic.setClock('2026-10-15T14:00:00Z');
    const { maya } = await openPractice(clinic);
    const jordan = await addClientNamed(clinic, maya, 'Jordan Lee');
    await addClientNamed(clinic, maya, "Renée O'Neil");
    for (const [date, ...sittings] of [
        ['10-15', '222212210', '1122121'],
        ['11-12', '222211200', '1112120'],
        ['12-10', '122211200', '2112120'],
    ]) {
        await clinic.setClock(`2026-${date}T14:00:00Z`);
        for (const digits of sittings) await clinic.callAs(jordan, 'submitAssessment', answering(digits));
    }
    const { id: appointmentId } = await clinic.addAppointment(jordan, jan(4, '10:00'));
    await clinic.addAppointment(jordan, jan(7, '13:00'));
    await clinic.setClock(START_TIME);
    await clinic.callAs(jordan, 'rateSession', {
        body: { appointmentId, stars: 4, comment: 'It helped to say it aloud.' },
    });
    const office = await openPhone(maya);
    await signIn(jordan);

    await button(page, 'Start: Mood questionnaire').click();
    await answerQuestions(page, [3, 3, 2, 3, 1, 2, 2, 0, 1]);
    await expect(button(resources(page), 'Call 988')).toBeVisible();
    await expect(resources(page)).toContainText('was sent to your care team. No one watches Leeward around the clock');
    await capture(page, 'crisis-answer-sent');

    await test.step('the flag is on top before the client has finished', async () => {
        await expect(button(office, /^Safety flag · Jordan Lee/)).toBeVisible();
        await capture(office, 'today-flag');
        await tab(office, 'Clients, 1 new').click();
        await expect(text(office, 'PHQ-9: 11 · GAD-7: 9')).toBeVisible();
        await capture(office, 'clients');
        await office.getByRole('searchbox').fill(' o’neil RENEE');
        await expect(button(office, /No scores yet/)).toHaveText([/Renée/]);
        await button(office, /^Safety flag/).click();
        await expect(text(office, /Chose “Several days”.* Has not finished/)).toBeVisible();
    });

    await test.step('finishing adds the answers to the same flag', async () => {
        await button(resources(page), 'Close').click();
        await expect(resources(page)).toBeHidden();
        await capture(page, 'question-crisis-answer');
        await button(page, 'Finish').click();
        await expect(text(page, '6 points higher than on Dec 10')).toBeVisible();
        await capture(page, 'result-crisis');
        await expect(button(office, 'See answers')).toHaveCount(1);
        await expect(button(office, 'Call Jordan')).toBeVisible();
        await capture(office, 'chart');
        expect((await clinic.mailTo(maya.email)).filter(({ subject }) => subject.startsWith('Urgent'))).toHaveLength(1);

        await button(office, 'See answers').click();
        await expect(office.getByRole('dialog')).toContainText('hurting yourself in some waySeveral days');
        await capture(office, 'chart-answers');
        await button(office.getByRole('dialog'), 'Close').click();
    });

    for (const [section, words] of [
        ['Intake', 'Partner · (718) 555-0164'],
        ['Sessions', 'Past and cancelled'],
        ['Ratings', 'It helped to say it aloud.'],
    ]) {
        await tab(office, section).click();
        await text(office, words).scrollIntoViewIfNeeded();
        await capture(office, `chart-${section.toLowerCase()}`);
    }
    await tab(office, 'Scores').click();
    await acknowledge(office);
    await expect(tab(office, 'Clients')).toHaveAccessibleName('Clients');

    await office.goto(`/app/clients/${(await clinic.addClient()).id}`);
    await expect(text(office, 'This chart isn’t available')).toBeVisible();
});

test('Offline, item 9 shows help, says it is unsent, and outlives a restart and a forced sign-out', async ({
    page,
    context,
    clinic,
    signIn,
    openPhone,
}) => {
    const { maya, sam } = await openPractice(clinic);
    await signIn(sam);
    await button(page, 'Start: Mood questionnaire').click();
    await context.setOffline(true);
    await page.setViewportSize({ width: 320, height: 568 });

    await answerQuestions(page, [0, 0, 0, 0, 0, 0, 0, 0, 2]);
    await expect(button(resources(page), 'Call 988')).toBeInViewport({ ratio: 0.9 });
    await expect(resources(page)).toContainText('has not been sent');
    await capture(page, 'crisis-answer-waiting');
    await button(resources(page), 'Close').click();
    await expect(resources(page)).toBeHidden();
    await expect(button(page, 'Finish')).toBeDisabled();
    await capture(page, 'question-offline');

    await button(page, 'Close').click();
    await button(page, /^Account/).click();
    await button(page, 'Log out').click();
    await expect(text(page, 'If you log out now, it will not be sent')).toBeVisible();

    await clinic.setFaults({ api: { mode: 'drop' } });
    await context.setOffline(false);
    await page.reload();
    await expect(text(page, 'has not been sent')).toBeVisible();
    await capture(page, 'home-answer-waiting');

    await clinic.setClock('2027-02-08T14:00:00Z');
    await clinic.setFaults({});
    await expect(text(page, 'You were signed out')).toBeVisible();
    expect((await clinic.callAs(maya, 'listFlags')).items).toEqual([]);
    await signInFromWelcome(page, clinic, sam.email);
    await expect(text(page, 'Your answer was sent to your care team.')).toBeVisible();

    const office = await openPhone(maya);
    await button(office, /^Safety flag · Sam Rivera/).click();
    await expect(
        text(office, /“More than half the days”.* could not send it .*Jan 7.* Has not finished/),
    ).toBeVisible();
    await button(office, 'Acknowledge').click();
    await capture(office, 'acknowledge');
    await button(office, 'Keep it open').click();
    await acknowledge(office);
});

test('During intake, item 9 goes to the on-call address', async ({ page, clinic }) => {
    await clinic.addProvider();
    const newcomer = await signUp(page, clinic);
    await reachReasons(page);
    const { version } = await clinic.callAs(newcomer, 'getConsent');
    for (const [route, body] of [
        ['saveReasons', { reasons: ['low_mood'] }],
        ['saveCard', workingCard()],
        ['savePaymentChoice', { paymentMode: 'self_pay' }],
        ['saveAgreement', { telehealth: true, privacy: true, version }],
    ])
        await clinic.callAs(newcomer, route, { body });
    await page.reload();
    const { length: earlier } = await clinic.mailTo('on-call@example.com');

    await button(page, /^Mood questionnaire/).click();
    await answerQuestions(page, [1, 1, 1, 1, 1, 1, 1, 1, 3]);

    await expect(resources(page)).toContainText('was sent to your care team');
    await expect
        .poll(async () => (await clinic.mailTo('on-call@example.com')).slice(earlier))
        .toMatchObject([{ text: expect.stringContaining('They have no provider.') }]);
});
