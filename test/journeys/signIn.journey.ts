import { randomUUID } from 'node:crypto';

import { askForCode, capture, expect, mailedCode, signInFromWelcome, storedText, test } from './support';
import { button } from './support/locators';

const newAddress = () => `sam.${randomUUID().slice(0, 4)}@example.com`;

test('A newcomer signs in with a mailed code, after a typo and a wrong code', async ({ page, clinic }) => {
    const email = newAddress();
    const emailField = page.getByRole('textbox', { name: /^Email/ });
    const codeField = page.getByRole('textbox', { name: '6-digit code' });

    await page.goto('/');
    await expect(page).toHaveTitle('Welcome · Leeward');
    await capture(page, 'welcome');

    await emailField.fill('sam@example');
    await emailField.press('Enter');
    await expect(emailField).toHaveAccessibleDescription(/Enter an email address/);

    const code = await mailedCode(clinic, email, async () => {
        await emailField.fill(` ${email.toUpperCase()} `);
        await button(page, 'Send me a code').click();
    });
    await expect(page.getByText(email)).toBeVisible();
    await expect(page).toHaveURL('/app/code');
    await expect(codeField).toBeFocused();
    await codeField.fill(code.slice(0, 4));
    await capture(page, 'code');

    await codeField.fill(code === '000000' ? '111111' : '000000');
    await expect(codeField).toHaveAttribute('aria-invalid', 'true');
    await expect(codeField).toHaveValue('');
    await capture(page, 'code-wrong');

    await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('A code typed without a connection is kept, and works once it is back', async ({ page, clinic }) => {
    await page.goto('/app/');
    const code = await askForCode(page, clinic, newAddress());
    await expect(page).toHaveURL('/app/code');

    await clinic.setFaults({ api: { mode: 'drop' } });
    await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
    await expect(page.getByText('Check your connection')).toBeVisible();
    await capture(page, 'code-offline');

    await clinic.setFaults({});
    await button(page, 'Continue').click();
    await expect(button(page, /^Account/)).toBeVisible();
});

test('Acceptance check 11: Log out asks first; Cancel keeps the session, Confirm returns to sign-in', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient();
    const question = page.getByRole('dialog', { name: 'Log out of Leeward?' });
    await signIn(client);

    await button(page, /^Account/).click();
    await expect(page.getByText(client.email)).toBeVisible();
    await capture(page, 'account');
    await button(page, 'Log out').click();
    await expect(question).toBeVisible();
    await expect(page.getByText(client.email)).toBeHidden();
    await capture(page, 'log-out');
    await button(question, 'Cancel').click();
    await expect(question).toBeHidden();

    await page.reload();
    await button(page, /^Account/).click();
    await button(page, 'Log out').click();
    const revoked = page.waitForResponse('**/auth/logout');
    await button(question, 'Log out').click();
    await expect(button(page, 'Send me a code')).toBeVisible();
    expect((await revoked).status()).toBe(204);

    await page.reload();
    await expect(button(page, 'Send me a code')).toBeVisible();
    expect(await storedText(page)).not.toMatch(new RegExp(`credentials|${client.id}`));
});

test('A link opened while signed out lands after sign-in, with Home behind it', async ({ page, clinic }) => {
    const client = await clinic.addClient();
    const { id } = await clinic.addAppointment(client, '2027-01-19T19:00:00Z');

    await page.goto(`/app/appointments/${id}`);
    await signInFromWelcome(page, clinic, client.email);
    await expect(page).toHaveURL(`/app/appointments/${id}`);

    await page.reload();
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/app\/?$/);

    await page.goto('/app/no/such/page');
    await expect(button(page, /^Account/)).toBeVisible();
});
