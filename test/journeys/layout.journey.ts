import { capture, expect, test } from './support';
import { scaleFonts, switchLanguage } from './support/conditions';
import { signUp } from './support/intake';
import { findLayoutFaults } from './support/layoutFaults';
import { button, field, heading, tab, text } from './support/locators';
import { jan } from './support/practice';

test('A browser’s larger font enlarges the text, breaks no word and keeps 988 in sight', async ({
    page,
    practice,
    signIn,
}) => {
    await signIn(practice.sam);
    await scaleFonts(page, 2);
    await page.reload();

    await expect(text(page, 'Book a session')).toHaveCSS('font-size', '32px');
    await expect(text(page, 'Mood questionnaire')).toBeVisible();
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);

    await button(page, 'Get help now').click();
    await expect(button(page, 'Call 988')).toBeInViewport({ ratio: 0.9 });
});

test('A change of the browser’s language shows at once, in the questions too', async ({ page, practice, signIn }) => {
    await signIn(practice.sam);
    await button(page, 'Start: Mood questionnaire').click();
    await switchLanguage(page, 'es-US');

    await expect(text(page, 'Pregunta 1 de 9')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Varios días' })).toBeVisible();
});

test('A wide window has the tabs at its side, and the day beside the month', async ({
    clinic,
    practice,
    openPhone,
}) => {
    await clinic.addAppointment(practice.sam, jan(7, '14:00'));
    const desk = await openPhone(practice.sam, { viewport: { width: 1280, height: 800 }, isMobile: false });
    await tab(desk, 'Calendar').click();

    const leftToRight = [tab(desk, 'Messages'), button(desk, 'Next month'), button(desk, /^2:00 PM/)];
    const [rail, month, day] = await Promise.all(leftToRight.map((part) => part.boundingBox()));
    expect(rail.x + rail.width).toBeLessThan(month.x);
    expect(month.x + month.width).toBeLessThan(day.x);
    await capture(desk, 'calendar-wide');

    await button(desk, 'Get help now').click();
    await expect(button(desk, 'Call 911')).toBeInViewport({ ratio: 0.9 });
    await capture(desk, 'crisis-wide');
    await button(desk, 'Close').click();
    await expect(desk.getByRole('dialog')).toBeHidden();
});

test('An open sheet follows the window as its size changes', async ({ page }) => {
    await page.goto('/app/');
    await button(page, 'Get help now').click();
    const topOfTitle = async () => (await heading(page, 'You’re not alone').boundingBox()).y;

    for (const tooShort of [
        { width: 844, height: 390 },
        { width: 320, height: 480 },
        { width: 1280, height: 600 },
    ]) {
        await page.setViewportSize({ width: 390, height: 1400 });
        await expect.poll(topOfTitle).toBeGreaterThan(700);
        await page.setViewportSize(tooShort);
        await expect.poll(topOfTitle).toBeLessThan(120);
    }
});

test('The account sheet stays open when the screen beneath it has loaded', async ({ page, clinic }) => {
    await page.route(
        '/intake',
        async (route) => {
            await page.getByRole('dialog').waitFor();
            await route.continue();
        },
        { times: 1 },
    );
    await signUp(page, clinic);
    await button(page, /^Account/).click();

    await expect(text(page, 'About you')).toBeVisible();
    await button(page.getByRole('dialog'), 'Close').click();
    await button(page, /^State of residence/).click();
    await field(page, 'Search').fill('new y');
    await capture(page, 'intake-state');
});
