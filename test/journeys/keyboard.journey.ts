import { expect, test } from './support';
import { expectText, providerWithHours } from './support/booking';
import { button, heading, tab } from './support/locators';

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
