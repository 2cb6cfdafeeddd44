import { capture, expect, mailedCode, signInFromWelcome, test } from './support';
import { button } from './support/locators';
import { newEmail, newPhone } from '../support/signIn';

const codeField = (page) => page.getByRole('textbox', { name: '6-digit code' });
const asTyped = (phone) => phone.replace(/\+1(...)(...)(....)/, '($1) $2-$3');

async function enterTextedCode(page, clinic, to) {
    await expect(codeField(page)).toBeVisible();
    const { items } = await clinic.control('get', 'sms', { to });
    await codeField(page).fill(/\d{6}/.exec(items.at(-1).text)[0]);
}

async function openProfile(page) {
    await button(page, /^Account/).click();
    await button(page, 'Profile & settings').click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

async function choose(page, row, option) {
    await button(page, row).click();
    await page.getByRole('radio', { name: option }).click();
    await expect(page.getByRole('radio', { name: option })).toBeHidden();
}

test('A newcomer signs in by phone, and during intake adds an e-mail and gives up the number', async ({
    page,
    clinic,
}) => {
    const [phone, email] = [newPhone(), newEmail().slice(-20)];
    const field = page.getByRole('textbox', { name: 'Email or phone number' });
    await page.goto('/app/');

    await field.fill('555-0142');
    await field.press('Enter');
    await expect(field).toHaveAccessibleDescription(/with its area code/);
    await field.fill(asTyped(phone));
    await field.press('Enter');
    await expect(page.getByText(asTyped(phone))).toBeVisible();
    await capture(page, 'code-by-text');
    await enterTextedCode(page, clinic, phone);

    await openProfile(page);
    await button(page, /^Email/).click();
    const code = await mailedCode(clinic, email, async () => {
        await page.getByRole('textbox', { name: 'New email' }).fill(email);
        await button(page, 'Send me a code').click();
    });
    await codeField(page).fill(code);
    await expect(button(page, /^Email/)).toContainText(email);

    await button(page, /^Mobile number/).click();
    await expect(button(page, 'Remove')).toBeVisible();
    await capture(page, 'sign-in-number');
    await button(page, 'Remove').click();
    await button(page.getByRole('dialog'), 'Remove').click();
    await expect(button(page, /^Mobile number/)).toContainText('Add');
});

test('Acceptance check 12: where a contact cannot be saved, the number is shown with a copy button', async ({
    page,
    context,
    clinic,
    signIn,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(await clinic.addClient());
    await openProfile(page);

    await button(page, 'Save our number to contacts').click();
    await expect(page.getByText('(212) 555-0100')).toBeInViewport();
    await capture(page, 'our-number');
    await button(page, 'Copy number').click();

    await expect(page.getByText('Number copied.')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('(212) 555-0100');
});

test('Settings reach the server and outlast a reload', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient();
    const questionnaires = page.getByRole('switch', { name: 'Questionnaires due' });
    await signIn(client);
    await openProfile(page);

    await questionnaires.click();
    await expect(questionnaires).not.toBeChecked();
    await capture(page, 'profile');
    await button(page, 'Log out').scrollIntoViewIfNeeded();
    await capture(page, 'profile-end');

    await button(page, /^Time zone/).click();
    await expect(page.getByRole('radio', { name: /Chicago/ })).toBeInViewport();
    await capture(page, 'time-zone');
    await page.getByRole('radio', { name: /Chicago/ }).click();
    await choose(page, /^Appearance/, 'Dark');
    await choose(page, /^Language/, 'Español');
    await expect(page.getByRole('heading', { name: 'Perfil y ajustes' })).toBeVisible();

    await page.reload();
    await expect(button(page, /^Zona horaria/)).toContainText('Chicago');
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(22, 22, 24)');
    expect(await clinic.callAs(client, 'getMe')).toMatchObject({
        language: 'es',
        timeZone: 'America/Chicago',
        notifications: { reminders: true, messages: true, questionnaires: false },
    });

    const messages = page.getByRole('switch', { name: 'Mensajes nuevos' });
    await clinic.setFaults({ api: { mode: 'refuse', path: '/me' } });
    await Promise.all([page.waitForResponse((reply) => reply.request().method() === 'PATCH'), messages.click()]);
    await expect(messages, 'a switch that was not saved goes back').toBeChecked();
});

test('A phone in Spanish is followed, and can be signed out from another device', async ({
    page,
    clinic,
    signIn,
    openPhone,
}) => {
    const client = await clinic.addClient();
    await signIn(client);
    await openProfile(page);
    await button(page, 'Devices').click();
    await expect(page.getByText('This device', { exact: true })).toBeVisible();

    const phone = await openPhone(client, { userAgent: 'Mozilla/5.0 (iPhone) Safari/604.1' });
    await phone.addInitScript(() => Object.defineProperty(navigator, 'languages', { value: ['es-US'] }));
    await phone.reload();
    await expect(button(phone, /^Cuenta/)).toBeVisible();
    await expect(page.getByText('Used Jan 7, 9:00 AM')).toBeVisible();
    await capture(page, 'devices');
    await expect.poll(async () => (await clinic.callAs(client, 'getMe')).language).toBe('es');

    await button(page, 'Sign out: Safari · iPhone').click();
    await capture(page, 'device-sign-out');
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(phone.getByText('Se cerró su sesión')).toBeVisible();
    await expect(page.getByText('Safari · iPhone')).toHaveCount(0);
});

test('A provider changes their name and zone, and is signed out of an idle browser', async ({
    page,
    clinic,
    signIn,
}) => {
    const provider = await clinic.addProvider();
    await page.clock.install();
    await signIn(provider);
    await openProfile(page);

    await button(page, 'Edit name').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Maya Ruiz');
    await capture(page, 'name');
    await button(page, 'Save').click();
    await choose(page, /^Time zone/, /Denver/);
    await expect(page.getByText('your weekly hours follow')).toBeVisible();
    await button(page, 'Switch time zone').click();
    await expect(button(page, /^Time zone/)).toContainText('Denver');
    await expect(page.getByRole('main').getByText('Maya Ruiz')).toBeVisible();
    await capture(page, 'provider-profile');

    await page.clock.fastForward('10:00');
    await button(page, 'Devices').click();
    await page.clock.fastForward('10:00');
    await page.reload();
    await expect(page.getByText('This device', { exact: true })).toBeVisible();

    await page.clock.fastForward('15:00');
    await expect(page.getByText('we signed you out to keep it private')).toBeVisible();
    await signInFromWelcome(page, clinic, provider.email);
    await expect(button(page, /^Account/)).toBeVisible();
});

test('A browser shows news of what the other person did, and a click opens it', async ({ page, clinic, signIn }) => {
    // Headless Chromium has nowhere to show a notification, so they are collected instead.
    await page.addInitScript(`window.shown = [];
        window.Notification = class {
            static permission = 'default';
            static requestPermission = async () => (this.permission = 'granted');
            constructor(title, { body }) { shown.push(Object.assign(this, { title, body })); }
            close() {}
        };`);
    const provider = await clinic.addProvider();
    const client = await clinic.addClient(provider);
    const params = { id: (await clinic.addAppointment(client, '2027-01-19T19:00:00Z')).id };
    await signIn(client);
    await page.goto(`/app/appointments/${params.id}`);

    await expect(page.getByText('Want a reminder on this device?')).toBeVisible();
    await capture(page, 'notification-offer');
    const registered = page.waitForResponse('**/push-token');
    await button(page, 'Allow notifications').click();
    expect((await registered).status()).toBe(204);
    await button(page, 'Back').click();

    await clinic.addAppointment(client, '2027-01-26T19:00:00Z');
    await clinic.callAs(provider, 'cancelAppointment', { params, body: {} });
    await expect.poll(() => page.evaluate('shown.map(({ body }) => body)')).toEqual(['An appointment was cancelled.']);
    await page.evaluate('shown[0].onclick()');
    await expect(page).toHaveURL(`/app/appointments/${params.id}`);
});
