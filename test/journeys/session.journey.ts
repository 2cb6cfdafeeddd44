import { capture, expect, storedText, test } from './support';
import { button, text } from './support/locators';

const offlineBanner = (page) => page.getByText('You’re offline').first();
const answered = (page, path) => page.waitForResponse((reply) => reply.url().endsWith(path) && reply.ok());

function requestsOf(source) {
    const paths = [];
    source.on('request', (request) => paths.push(request.url().replace(/^https:\/\/[^/]+/, '')));
    return paths;
}

async function openAccount(page) {
    await button(page, /^Account/).click();
    await expect(page.getByText('Clinic', { exact: true })).toBeVisible();
}

async function logOut(page) {
    await button(page, /^Account/).click();
    await button(page, 'Log out').click();
    await button(page.getByRole('dialog', { name: 'Log out of Leeward?' }), 'Log out').click();
    await expect(button(page, 'Send me a code')).toBeVisible();
}

test('A reload keeps the session, and asks for nothing twice', async ({ page, clinic, signIn }) => {
    await signIn(await clinic.addClient());
    await page.goto('about:blank');

    // With the page's clock stopped, the stream vouches for the first reads however slow the machine is.
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt('2027-01-07T14:00:00Z');
    const requests = requestsOf(page);
    await Promise.all([answered(page, '/events'), answered(page, '/me'), page.goto('/app/')]);
    await page.clock.resume();
    await openAccount(page);
    expect(requests.filter((path, index) => !path.startsWith('/app/') && requests.indexOf(path) !== index)).toEqual([]);
});

test('A change between the first reads and the opening of the stream still shows', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient();
    await signIn(client);
    await page.goto('about:blank');
    await clinic.addAppointment(client, '2027-01-19T19:00:00Z');

    const heldStream = new Promise((hold) => void page.route('/events', hold, { times: 1 }));
    await page.goto('/app/');
    await expect(text(page, 'Tue, Jan 19, 2:00 PM')).toBeVisible();
    await clinic.addAppointment(client, '2027-01-12T19:00:00Z');
    await (await heldStream).continue();

    await expect(text(page, 'Tue, Jan 12, 2:00 PM')).toBeVisible();
});

test('An expired access token is refreshed once, even by two tabs', async ({ page, context, clinic, signIn }) => {
    await signIn(await clinic.addClient());
    const secondTab = await context.newPage();
    await Promise.all([answered(secondTab, '/me'), secondTab.goto('/app/')]);

    const requests = requestsOf(context);
    await clinic.setClock('2027-01-07T14:16:00Z');
    await Promise.all([openAccount(page), openAccount(secondTab)]);
    expect(requests.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('An expired sign-in returns to Welcome, and says why', async ({ page, clinic, signIn }) => {
    await signIn(await clinic.addClient());
    await page.goto('about:blank');
    await clinic.setClock('2027-02-08T14:00:00Z');
    await page.goto('/app/');
    await expect(page.getByText('You were signed out')).toBeVisible();
    await capture(page, 'welcome-signed-out');
});

test('Nothing in the browser’s storage can be read', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient();
    const appointment = await clinic.addAppointment(client, '2027-01-19T19:00:00Z');
    const [verified] = await Promise.all([answered(page, '/auth/verify'), signIn(client)]);
    const { accessToken, refreshToken, user } = await verified.json();
    await openAccount(page);
    await expect.poll(() => storedText(page)).toContain(`${client.id}/queries`);

    const stored = await storedText(page);
    expect(stored).toContain('a locked key');
    const secrets = [
        accessToken,
        refreshToken,
        user.email,
        user.displayName,
        appointment.id,
        'queryKey',
        'readable key',
    ];
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});

for (const fault of [{ mode: 'drop' }, { mode: 'refuse' }, { mode: 'delay', ms: 8000 }]) {
    test(`With the API set to ${fault.mode}, the app stays signed in and recovers`, async ({
        page,
        clinic,
        signIn,
    }) => {
        await signIn(await clinic.addClient());

        await clinic.setFaults({ api: fault });
        await page.reload();
        await expect(button(page, /^Account/)).toBeVisible();
        await expect(offlineBanner(page)).toBeVisible();

        await Promise.all([answered(page, '/events'), clinic.setFaults({})]);
        await expect(offlineBanner(page)).toBeHidden();
    });
}

test('Home follows the server, opens from its cache in an outage, and catches up after', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient();
    const later = page.getByText('Tue, Jan 19, 2:00 PM');
    await signIn(client);
    const { id } = await clinic.addAppointment(client, '2027-01-19T19:00:00Z');
    const { id: soonerId } = await clinic.addAppointment(client, '2027-01-12T19:00:00Z');
    await clinic.callAs(client, 'cancelAppointment', { params: { id: soonerId }, body: {} });

    await later.click();
    await expect(page).toHaveURL(`/app/appointments/${id}`);
    await page.goBack();
    await expect(later).toBeVisible();

    // A second tab has only what is stored, and leaves the first to finish saving.
    await clinic.setFaults({ api: { mode: 'drop' } });
    const restarted = await page.context().newPage();
    await expect(async () => {
        await restarted.goto('/app/');
        await expect(offlineBanner(restarted)).toBeVisible();
        expect(await restarted.getByText('Tue, Jan 19, 2:00 PM').isVisible()).toBe(true);
    }).toPass({ timeout: 90_000 });

    await clinic.addAppointment(client, '2027-01-14T19:00:00Z');
    await clinic.setFaults({});
    await expect(page.getByText('Thu, Jan 14, 2:00 PM')).toBeVisible();
});

test('Log out wipes the phone without a connection too', async ({ page, context, clinic, signIn }) => {
    const client = await clinic.addClient();
    await signIn(client);
    await context.setOffline(true);

    await logOut(page);
    expect(await storedText(page)).not.toMatch(new RegExp(`credentials|${client.id}`));
});

test('Log out in one tab clears the others, even if the server never hears of it', async ({
    page,
    context,
    clinic,
    signIn,
}) => {
    await signIn(await clinic.addClient());
    const secondTab = await context.newPage();
    await Promise.all([answered(secondTab, '/me'), secondTab.goto('/app/')]);

    await clinic.setFaults({ api: { mode: 'drop' } });
    await logOut(page);
    await expect(button(secondTab, 'Send me a code')).toBeVisible();
});

test('A traveller is offered the phone’s time zone, until they answer', async ({ clinic, openPhone }) => {
    const client = await clinic.addClient();

    const inDenver = await openPhone(client, { timezoneId: 'America/Denver' });
    await expect(inDenver.getByText('This device is on Mountain Time (MST)')).toBeVisible();
    await capture(inDenver, 'time-zone-offer');
    await button(inDenver, 'Keep EST').click();
    await expect.poll(() => storedText(inDenver)).toContain('preferences');
    await inDenver.reload();
    await openAccount(inDenver);
    await expect(inDenver.getByText('In a different time zone?')).toBeHidden();

    const inSeattle = await openPhone(client, { timezoneId: 'America/Los_Angeles' });
    await button(inSeattle, 'Switch to PST').click();
    await expect(inSeattle.getByText('In a different time zone?')).toBeHidden();
    await expect(inDenver.getByRole('dialog').getByText('Pacific Time (PST)')).toBeVisible();
});

test('A phone too old to know the profile’s zone shows no time until one is chosen', async ({
    page,
    clinic,
    signIn,
}) => {
    await page.addInitScript(() => {
        Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
            construct(Real, [locale, options]) {
                if (options?.timeZone === 'America/Ciudad_Juarez') throw new RangeError('Invalid time zone');
                return new Real(locale, options);
            },
        });
    });
    const client = await clinic.addClient(undefined, 'America/Ciudad_Juarez');
    await clinic.addAppointment(client, '2027-01-19T19:00:00Z');
    await signIn(client);
    await expect(page.getByText('This device doesn’t know your time zone')).toBeVisible();
    await expect(button(page, 'Get help now')).toBeVisible();
    await capture(page, 'time-zone-unknown');

    await button(page, /^Time zone/).click();
    await page.getByRole('radio', { name: /Denver/ }).click();
    await expect(page.getByText('Tue, Jan 19, 12:00 PM')).toBeVisible();
});

test('After a crash, crisis help is still there and the app opens again', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient();
    const appointment = await clinic.addAppointment(client, '2027-01-19T19:00:00Z');
    await page.route(
        ({ pathname }) => pathname === '/appointments',
        (route) => route.fulfill({ json: { items: [{ ...appointment, provider: null }], nextCursor: null } }),
    );
    await signIn(client);
    await expect(button(page, 'Open Leeward again')).toBeVisible();
    await expect(button(page, 'Get help now')).toBeVisible();
    await capture(page, 'crashed');

    await page.unrouteAll();
    await button(page, 'Open Leeward again').click();
    await expect(page.getByText('Tue, Jan 19, 2:00 PM')).toBeVisible();
});
