import sharp from 'sharp';

import { capture, expect, storedText, test } from './support';
import {
    answerQuestionnaire,
    cardPhoto,
    chooseState,
    fillEmergencyContact,
    fillPersonalDetails,
    goOnTo,
    pickFile,
    reachReasons,
    signUp,
} from './support/intake';
import { button, field, heading, text } from './support/locators';

test('Acceptance check 1: a new user signs in with a code, and the intake opens at step 1', async ({
    page,
    clinic,
}) => {
    await signUp(page, clinic);

    await expect(heading(page, 'About you')).toBeVisible();
    await expect(text(page, 'Step 1 of 6')).toBeVisible();
    await capture(page, 'intake-start');

    await field(page, 'Date of birth').fill('2/30/1994');
    await field(page, 'Phone number').fill('555 0142');
    await button(page, 'Next').click();
    await expect(page.getByRole('alert')).toHaveText([
        /left empty/,
        /isn’t on the calendar/,
        /Choose a US state/,
        /area code/,
        /marked answers/,
    ]);
    await expect(field(page, 'Legal name')).toBeFocused();
    await capture(page, 'intake-errors');
});

test('Acceptance check 2: quitting at step 3 resumes at step 3, with every answer', async ({
    page,
    clinic,
    context,
}) => {
    await clinic.addProvider();
    await signUp(page, clinic);
    await reachReasons(page);
    await button(page, 'Sleep').click();
    await field(page, 'In your own words').fill('I lie awake going ov');

    await clinic.setFaults({ api: { mode: 'drop' } });
    await expect(text(page, 'What you type is kept')).toBeVisible();
    await expect(button(page, 'Next')).toBeDisabled();
    await capture(page, 'intake-offline');
    expect(await storedText(page)).not.toMatch(/awake|Rivera/);
    await page.close();
    await clinic.setFaults({});

    const reopened = await context.newPage();
    await reopened.goto('/app/');
    await expect(text(reopened, 'Step 3 of 6')).toBeVisible();
    await expect(field(reopened, 'In your own words')).toHaveValue('I lie awake going ov');

    await button(reopened, 'Back').click();
    await expect(field(reopened, 'Their phone number')).toHaveValue('(212) 555-0177');
    await field(reopened, 'How you know them').fill('Sis');
    await button(reopened, 'Back').click();
    await expect(field(reopened, 'Legal name')).toHaveValue('Sam Rivera');
    await expect(field(reopened, 'Date of birth')).toHaveValue('March 14, 1994');

    await goOnTo(reopened, 'Someone you trust');
    await expect(field(reopened, 'How you know them')).toHaveValue('Sis');
    await goOnTo(reopened, 'What brings you here?');
    await expect(button(reopened, 'Sleep')).toHaveAttribute('aria-pressed', 'true');
});

test('Acceptance check 3: a date of birth that gives age 17 disables Next, with an age message', async ({
    page,
    clinic,
}) => {
    await clinic.addProvider();
    await signUp(page, clinic);
    await fillPersonalDetails(page);

    await field(page, 'Date of birth').fill('Jan 8 2009');
    await expect(page.getByRole('alert')).toHaveText('You must be 18 or older to use Leeward.');
    await expect(text(page, 'call or text 988 at any age')).toBeVisible();
    await expect(button(page, 'Next')).toBeDisabled();
    await capture(page, 'intake-under-age');

    await field(page, 'Date of birth').fill('1/7/2009');
    await expect(button(page, 'July 1, 2009')).toBeVisible();
    await capture(page, 'intake-which-date');
    await button(page, 'January 7, 2009').click();
    await expect(button(page, 'Next')).toBeEnabled();

    await chooseState(page, 'Wyoming');
    await expect(page.getByRole('alert')).toHaveText(/no provider in Wyoming yet/);
    await expect(button(page, 'Next')).toBeDisabled();
    await capture(page, 'intake-state-not-served');

    await chooseState(page, 'New Jersey');
    await goOnTo(page, 'Someone you trust');
});

test('A newcomer goes from sign-up through photos to matching, and meets their provider on Home', async ({
    page,
    clinic,
}) => {
    const maya = await clinic.addProvider();
    const sam = await signUp(page, clinic);
    await fillPersonalDetails(page);
    await goOnTo(page, 'Someone you trust');
    await fillEmergencyContact(page);
    await capture(page, 'intake-emergency');
    await goOnTo(page, 'What brings you here?');
    for (const reason of ['Anxiety', 'Sleep']) await button(page, reason).click();
    await capture(page, 'intake-reasons');
    await goOnTo(page, 'How will you pay?');

    await page.getByRole('radio', { name: /^Self-pay/ }).click();
    await expect(field(page, 'Card number')).toBeVisible();
    await expect(button(page, 'Next')).toBeDisabled();
    await capture(page, 'intake-self-pay');
    await page.getByRole('radio', { name: /^Insurance/ }).click();

    const jpeg = (buffer) => ({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
    await pickFile(button(page, 'Choose from library'), jpeg(Buffer.from('Not a photo')));
    await expect(page.getByRole('alert')).toContainText('We couldn’t read that as a photo');

    const sideways = sharp(cardPhoto('front')).rotate(270).resize({ height: 2900 }).withMetadata({ orientation: 6 });
    await pickFile(
        button(page, /^Take photo: Front/),
        jpeg(Buffer.concat([await sideways.jpeg().toBuffer()], 11_000_000)),
    );
    await expect(text(page, 'Front added')).toBeVisible();
    await expect(page.getByAltText('Front of your card')).toHaveJSProperty('naturalWidth', 2048);
    await expect(button(page, 'Next')).toBeDisabled();
    await capture(page, 'intake-insurance');

    await clinic.setFaults({ api: { mode: 'drop-reply', path: '/uploads' } });
    await pickFile(button(page, 'Choose from library'), cardPhoto('back'));
    await expect(text(page, 'Your photo wasn’t sent')).toBeVisible();
    await clinic.setFaults({});
    await capture(page, 'intake-photo-failed');
    await button(page, 'Retry').click();
    await button(page, 'Check or replace the back').click();
    await expect(button(page, 'Take a new photo')).toBeVisible();
    await capture(page, 'intake-photo-check');
    await button(page.getByRole('dialog'), 'Close').last().click();
    await goOnTo(page, 'Your consent');
    await expect(button(page, 'Read: Telehealth consent')).toBeVisible();
    await capture(page, 'intake-consent-unread');

    await button(page, 'Read: Telehealth consent').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, 'intake-consent-text', { mustKeepLanguage: true });
    await button(page, 'Done').click();
    await page.getByRole('checkbox', { name: /telehealth/ }).click();
    await button(page, 'Next').click();
    await expect(page.getByRole('alert')).toHaveText([/We need your agreement/, /marked answers/]);
    await capture(page, 'intake-consent', { mustKeepLanguage: true });
    await page.getByRole('checkbox', { name: /privacy/ }).click();
    await goOnTo(page, 'How you’ve been lately');

    await answerQuestionnaire(page, /^Mood/, [1, 1, 2, 1, 0, 1, 1, 0, 0]);
    await expect(heading(page, 'How you’ve been lately')).toBeVisible();
    await expect(button(page, 'Finish')).toBeDisabled();
    await capture(page, 'intake-baseline');
    await answerQuestionnaire(page, /^Anxiety/, [2, 2, 1, 1, 1, 1, 1]);
    await expect(text(page, 'That’s everything')).toBeVisible();
    await button(page, 'Finish').click();

    await expect(heading(page, /matching you/)).toBeVisible();
    await expect(text(page, 'Licensed in New York')).toBeVisible();
    await capture(page, 'matching');

    await clinic.assign(sam, maya);
    await expect(page.getByRole('dialog')).toContainText('Maya Okafor, LCSW');
    await capture(page, 'meet-provider');
    await button(page, 'Look around first').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(heading(page, /Sam/)).toBeVisible();
});

test('A client changes their emergency contact, how they pay and where they live', async ({ page, clinic, signIn }) => {
    const sam = await clinic.addClient();
    await signIn(sam);
    await page.goto('/app/profile');

    await button(page, /^Emergency contact/).click();
    await field(page, 'Their name').fill('Dana Cole');
    await button(page, 'Back').click();
    await capture(page, 'unsaved-changes');
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(button(page, /^Emergency contact/)).toContainText('Dana Cole');

    await button(page, /^Insurance or self-pay/).click();
    await page.getByRole('radio', { name: /^Self-pay/ }).click();
    await expect(text(page, 'therapy $140')).toBeVisible();
    await capture(page, 'profile-self-pay');
    await button(page, 'Save').click();

    await button(page, /^Personal details/).click();
    await chooseState(page, 'Texas');
    await expect(text(page, 'Your provider isn’t licensed in Texas')).toBeVisible();
    await capture(page, 'profile-moved');
    await button(page, 'Save').click();

    await button(page, 'Your consent').click();
    await expect(text(page, 'You agreed to these texts on January 7, 2027')).toBeVisible();
    await expect(heading(page, 'Privacy notice')).toBeVisible();
    await capture(page, 'profile-consent');

    expect(await clinic.callAs(sam, 'getIntake')).toMatchObject({ state: 'TX', paymentMode: 'self_pay' });
    expect((await clinic.callAs(sam, 'getMe')).bookingBlock).toBe('state_not_covered');
});
