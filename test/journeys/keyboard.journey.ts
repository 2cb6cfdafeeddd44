import { expect, test } from './support';
import { expectText, providerWithHours } from './support/booking';
import { fillPersonalDetails, signUp } from './support/intake';
import { button, field, heading, tab } from './support/locators';
import { bookAndPay, jan } from './support/practice';

const MOST_PRESSES = 15;

async function tabTo(control) {
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < MOST_PRESSES; presses++) {
        await control.page().keyboard.press('Tab');
        if (await control.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(control).toBeFocused();
    await expect(control).toHaveCSS('outline-style', 'solid');
    await expect(control).toBeInViewport();
}

test('A client books by keyboard alone, and never loses the focus', async ({ page, clinic, signIn }) => {
    const press = async (key, thenFocused) => {
        await page.keyboard.press(key);
        await expect(thenFocused).toBeFocused();
    };
    const inSheet = page.getByRole('dialog').locator(':focus');
    const checkIn = page.getByRole('radio', { name: /^Check-in/ });
    await signIn(await clinic.addClient(await providerWithHours(clinic)));
    await expect(heading(page, 'Nothing booked yet')).toBeVisible();

    await tabTo(button(page, 'Book a session'));
    await press('Enter', heading(page, 'Book a session'));

    await tabTo(page.getByRole('radio', { name: /^Therapy/ }));
    await press('ArrowRight', checkIn);
    await expect(checkIn).not.toBeChecked();
    await press('Space', checkIn);
    await expect(checkIn).toBeChecked();

    // The arrows skip the weekend, and one Tab passes all the other days.
    await tabTo(button(page, /^Fri 8 January/));
    await press('ArrowRight', button(page, /^Mon 11 January/));
    await press('Enter', page.getByRole('button', { name: /^Mon 11 January/, pressed: true }));
    await expect(button(page, '9:00 AM')).toBeVisible();
    await press('Tab', button(page, '9:00 AM'));

    await press('Enter', inSheet);
    await press('Escape', button(page, '9:00 AM'));
    await press('Tab', button(page, '9:15 AM'));
    await press('Enter', inSheet);
    await tabTo(button(page, /^Book and pay/));
    await press('Enter', heading(page, 'Appointment'));
    await expect(heading(page, 'Monday, Jan 11')).toBeVisible();
    await expectText(page, '9:15 – 9:40 AM');

    await press('Shift+Tab', button(page, 'Back'));
    await press('Enter', heading(page, 'Good morning, Sam'));
    await tabTo(tab(page, 'Home'));
    await press('ArrowRight', tab(page, 'Calendar'));
    await press('Space', tab(page, 'Calendar'));
    await expect(heading(page, 'Calendar')).toBeVisible();
});

test('Sheets and dialogs hold the focus, and give it back', async ({ page, clinic, signIn, practice: { sam } }) => {
    const { id } = await bookAndPay(clinic, sam, jan(19, '14:00'));
    const dialog = page.getByRole('dialog');
    await signIn(sam);

    await test.step('through a sheet that gives way to a dialog', async () => {
        await button(page, /^Account/).press('Enter');
        await tabTo(button(dialog, 'Log out'));
        await page.keyboard.press('Enter');
        await expect(dialog).toHaveAccessibleName('Log out of Leeward?');
        for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
            await page.keyboard.press(key);
            await expect(page.locator('#root :focus')).toHaveCount(0);
        }
        await page.keyboard.press('Escape');
        await expect(button(page, /^Account/)).toBeFocused();
    });

    await test.step('to the title, when what opened them is gone', async () => {
        await page.goto(`/app/appointments/${id}`);
        await button(page, 'Cancel appointment').press('Enter');
        const cancelling = new Promise((resolve) => void page.route('**/cancel', resolve));
        await button(dialog, 'Cancel appointment').press('Enter');
        await expect(button(dialog, 'Keep appointment')).toBeDisabled();
        for (const key of Array(3).fill('Escape')) await page.keyboard.press(key);
        await expect(page.locator('dialog:modal'), 'Escape waits for the answer').toBeVisible();
        await (await cancelling).continue();
        await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeFocused();
    });

    await test.step('and Escape closes only the upper of two', async () => {
        await page.goto('/app/book');
        await button(page, '3:00 PM').press('Enter');
        await button(page, 'Change card').press('Enter');
        await expect(dialog).toHaveAccessibleName('Change card');
        await page.keyboard.press('Escape');
        await expect(button(dialog, 'Change card')).toBeFocused();
    });
});

test('Each step of the intake takes the focus, and a search that finds nothing says so', async ({ page, clinic }) => {
    await clinic.addProvider();
    await signUp(page, clinic);
    await expect(heading(page, 'About you')).toBeFocused();

    await button(page, /^State of residence/).press('Enter');
    await field(page, 'Search').fill('Atlantis');
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/^Nothing matches/);
    await page.keyboard.press('Escape');
    await expect(button(page, /^State of residence/)).toBeFocused();

    await fillPersonalDetails(page);
    await button(page, 'Next').press('Enter');
    await expect(heading(page, 'Someone you trust')).toBeFocused();
});

for (const [reducedMotion, sheetsLeft] of [
    ['no-preference', 1],
    ['reduce', 0],
]) {
    test(`A tap just after a sheet closes reaches the app (motion: ${reducedMotion})`, async ({ page }) => {
        const address = field(page, /^Email/);
        const sheet = page.locator('dialog');
        await page.emulateMedia({ reducedMotion });
        await page.clock.install();
        await page.goto('/app/');
        await button(page, 'Get help now').click();
        await expect(button(page, 'Call 911')).toBeInViewport();

        // With the page's timers stopped, a slide lasts as long as the journey needs.
        await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
        await page.clock.runFor(20);
        await expect(sheet).toHaveCount(sheetsLeft);
        await address.click({ force: true });

        await page.clock.resume();
        await expect(sheet).toHaveCount(0);
        await expect(address).toBeFocused();
    });
}
