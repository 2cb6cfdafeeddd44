import { capture, expect, test } from './support';
import { button, tab, text } from './support/locators';
import { holdSession, jan } from './support/practice';
import { scriptSpeech } from './support/speech';

const comment = (page) => page.getByRole('textbox', { name: 'Comment for Maya' });

test('Acceptance check 8: a completed session is rated 4 stars once, and Rate disappears', async ({
    page,
    clinic,
    practice: { sam, signInBoth },
}) => {
    const { id } = await clinic.addAppointment(sam, jan(7, '10:00'));
    const provider = await signInBoth();
    await button(provider, /^Sam Rivera/).click();
    await expect(button(page, /^Today, 10:00 AM/)).toBeVisible();
    await expect(button(page, 'Rate')).toBeHidden();

    await clinic.setClock(jan(7, '11:05'));
    await expect(text(page, 'Nothing booked yet')).toBeVisible();
    await expect(button(page, 'Rate'), 'Home does not ask, because Maya never joined').toBeHidden();
    await tab(page, 'Calendar').click();
    await button(page, /^10:00 AM.*Completed/).click();
    await button(page, 'Rate').click();

    await expect(button(page, 'Send rating')).toBeDisabled();
    await capture(page, 'rate-empty');
    await page.getByRole('radio', { name: '4 stars' }).check();
    await button(page, 'Send rating').dblclick();
    await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
    await expect(text(page, 'Same time next week')).toBeVisible();
    await capture(page, 'rate-thanks');
    await expect(provider.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();

    await button(page, 'Done').click();
    await expect(text(page, 'Rated by you')).toBeVisible();
    await expect(button(page, 'Rate')).toBeHidden();

    await page.goto(`/app/appointments/${id}/rate`);
    await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(0);
    const again = clinic.callAs(sam, 'rateSession', { body: { appointmentId: id, stars: 1 } });
    await expect(again).rejects.toThrow('already rated');
});

test('A dictated comment survives a failed send, and reaches the provider', async ({
    page,
    clinic,
    practice: { maya, sam, signInBoth },
}) => {
    await holdSession(clinic, maya, sam);
    const speech = await scriptSpeech(page);
    const provider = await signInBoth();

    await expect(button(page, 'Rate')).toBeVisible();
    await capture(page, 'home-rate');
    await button(page, 'Rate').click();
    await page.getByRole('radio', { name: '5 stars' }).check();
    await button(page, 'Dictate').click();
    await capture(page, 'dictation-first-use');
    await button(page, 'Start dictating').click();
    await speech.say('that really helped period thank you');
    await capture(page, 'rate-dictating');
    await button(page, 'Done').click();
    await expect(comment(page)).toHaveValue('That really helped. Thank you');
    await expect.poll(() => speech.isListening()).toBe(false);
    await capture(page, 'rate');

    await button(page, 'Back').click();
    await button(page, 'Keep writing').click();
    await clinic.setFaults({ api: { mode: 'refuse', path: '/ratings', times: 1 } });
    await button(page, 'Send rating').click();
    await expect(text(page, 'Check your connection and try again.')).toBeVisible();
    await button(page, 'Send rating').click();
    await button(page, 'Done').click();
    await expect(tab(page, 'Home')).toBeVisible();
    await expect(button(page, 'Rate')).toBeHidden();

    await button(provider, /Sam Rivera.*Completed/).click();
    await expect(provider.getByRole('img', { name: '5 out of 5 stars' })).toBeVisible();
    await expect(text(provider, 'That really helped. Thank you')).toBeVisible();
    await capture(provider, 'provider-appointment-rated');
});
