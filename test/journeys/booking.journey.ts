import { text } from 'node:stream/consumers';

import { capture, expect, test } from './support';
import { expectText, providerWithHours, tap, toastGone } from './support/booking';
import { button, heading } from './support/locators';
import { bookAndPay } from './support/practice';

const times = (page) => button(page, /^\d+:\d\d [AP]M$/);

/** Counts the taps that the page itself receives during a step. */
async function tapsFor(page, step) {
    await page.evaluate(() => {
        window.taps = 0;
        window.countTap ??= () => window.taps++;
        window.addEventListener('pointerdown', window.countTap, true);
    });
    await step();
    return page.evaluate(() => window.taps);
}

test('A new client signs in, books in 4 taps, moves in 4, cancels in 2 and logs out', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient(await providerWithHours(clinic));
    await signIn(client);
    await expect(heading(page, 'Good morning, Sam')).toBeVisible();
    await expect(heading(page, 'Nothing booked yet')).toBeVisible();
    await capture(page, 'home-empty');

    const toBook = await tapsFor(page, async () => {
        await tap(page, 'Book a session', /^Tue 19 January/);
        await capture(page, 'book');
        await tap(page, '2:00 PM');
        await expectText(page, 'Free to cancel until Mon, Jan 18 at 2:00 PM');
        await capture(page, 'book-confirm');
        await tap(page, 'Book and pay $25');
        await expect(heading(page, 'Tuesday, Jan 19')).toBeVisible();
    });
    await expectText(page, '$25 copay paid · Visa 4242');
    await toastGone(page);
    await capture(page, 'appointment');

    const toMove = await tapsFor(page, async () => {
        await tap(page, 'Reschedule', /^Thu 21 January/);
        await capture(page, 'reschedule');
        await tap(page, '10:00 AM');
        await expectText(page, 'Your $25 copay carries over');
        await capture(page, 'reschedule-confirm');
        await tap(page, 'Confirm new time');
        await expect(heading(page, 'Thursday, Jan 21')).toBeVisible();
    });

    const download = page.waitForEvent('download');
    await tap(page, 'Add to calendar');
    expect(await text(await (await download).createReadStream())).toContain('DTSTART:20270121T150000Z');

    const toCancel = await tapsFor(page, async () => {
        await tap(page, 'Cancel appointment');
        await toastGone(page);
        await capture(page, 'cancel');
        await tap(page.getByRole('dialog'), 'Cancel appointment');
        await expectText(page, '$25 refunded · Visa 4242');
    });
    await expect(page.getByRole('listitem')).toHaveText([
        /^Refund of \$25/,
        /^Cancelled by you/,
        /^Rescheduled by you.*Thu, Jan 21 at 10:00\sAM/,
        /^Charge of \$25/,
        /^Booked by you.*Today, 9:00\sAM.*Tue, Jan 19 at 2:00\sPM/,
    ]);
    await toastGone(page);
    await capture(page, 'appointment-cancelled');
    expect({ toBook, toMove, toCancel }).toEqual({ toBook: 4, toMove: 4, toCancel: 2 });
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });

    await tap(page, 'Back', /^Account/, 'Log out');
    await tap(page.getByRole('dialog', { name: 'Log out of Leeward?' }), 'Log out');
    await expect(button(page, 'Send me a code')).toBeVisible();
});

test('Acceptance check 4: Monday 9:00 to 12:00 offers 9:00 to 11:00, and nothing under 24 h ahead', async ({
    page,
    clinic,
    signIn,
}) => {
    const provider = await providerWithHours(clinic, [{ weekday: 1, startMinute: 540, endMinute: 720 }]);
    const morning = ['9:00', '9:15', '9:30', '9:45', '10:00', '10:15', '10:30', '10:45', '11:00'].map(
        (time) => `${time} AM`,
    );
    await clinic.setClock('2027-01-10T15:10:00Z');
    await signIn(await clinic.addClient(provider));

    // It is Sunday, 10:10 AM.
    await tap(page, 'Book a session');
    await expect(button(page, /^Mon 11 January/)).toHaveAttribute('aria-pressed', 'true');
    await expect(times(page)).toHaveText(morning.slice(5));
    await expect(button(page, /^Tue 12 January/)).toBeDisabled();

    // Another day needs no request.
    await clinic.setFaults({ api: { mode: 'refuse', path: '/slots' } });
    await tap(page, /^Mon 18 January/);
    await expect(times(page)).toHaveText(morning);
    await tap(page, 'Month', 'Next month');
    await capture(page, 'book-month');
    await tap(page, 'Monday, February 22');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, /^Mon 22 February/)).toBeInViewport();
    await expect(heading(page, 'February 2027')).toBeVisible();
    await expect(times(page)).toHaveText(morning);

    await clinic.setFaults({});
    await page.getByRole('radio', { name: /^Check-in.*\$15 copay/ }).click();
    await expect(times(page)).toHaveText([...morning, '11:15 AM', '11:30 AM']);
    await expect(button(page, /^Mon 22 February/)).toHaveAttribute('aria-pressed', 'true');

    await clinic.callAs(provider, 'setAvailability', { body: { blocks: [], exceptions: [] } });
    await expect(heading(page, 'No free times right now')).toBeVisible();
    await expect(button(page, 'Call (212) 555-0100')).toBeVisible();
    await capture(page, 'book-no-times');
});

test('Acceptance check 5: cancelling 48 h ahead refunds in full and frees the slot', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient(await providerWithHours(clinic));
    const { id } = await bookAndPay(clinic, client, '2027-01-11T14:00:00Z');
    await clinic.setClock('2027-01-09T14:00:00Z');
    await signIn(client);

    await tap(page, 'Book a session', /^Mon 11 January/);
    await expect(times(page).first()).toHaveText('10:00 AM');

    await tap(page, 'Back', /^Mon, Jan 11, 9:00 AM/, 'Cancel appointment');
    await expectText(page, 'your $25 copay will be refunded in full');
    await tap(page.getByRole('dialog'), 'Cancel appointment');
    await expectText(page, '$25 refunded · Visa 4242');
    await expect(button(page, 'Reschedule')).toBeHidden();
    expect(await clinic.callAs(client, 'getAppointment', { params: { id } })).toMatchObject({
        status: 'cancelled_client',
    });
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });

    await tap(page, 'Back', 'Book a session', /^Mon 11 January/);
    await expect(times(page).first()).toHaveText('9:00 AM');
});

test('A time that another client takes is dropped, and is offered when it opens again', async ({
    page,
    clinic,
    signIn,
}) => {
    const provider = await providerWithHours(clinic);
    const [client, other] = [await clinic.addClient(provider), await clinic.addClient(provider)];
    await signIn(client);
    await tap(page, 'Book a session', /^Mon 11 January/, '9:00 AM');
    await expect(button(page, 'Book and pay $25')).toBeVisible();

    const taken = await bookAndPay(clinic, other, '2027-01-11T14:00:00Z');
    await expectText(page, 'That time is no longer free');
    await expect(button(page, 'Book and pay $25')).toBeHidden();
    await capture(page, 'book-taken');
    await tap(page, 'Pick another time');
    await expect(times(page).first()).toHaveText('10:00 AM');

    await tap(page, /^Tue 12 January/, '9:00 AM', 'Book and pay $25');
    const saved = page.waitForResponse('**/earlier-alert');
    await page.getByRole('switch', { name: 'Tell me if an earlier time opens' }).check();
    await saved;
    await clinic.callAs(other, 'cancelAppointment', { params: { id: taken.id }, body: {} });
    await expect(button(page, /^An earlier time opened/)).toBeVisible();

    await tap(page, 'Back');
    await toastGone(page);
    await capture(page, 'home-earlier-time');
    await tap(page, /^An earlier time opened.*Mon, Jan 11 at 9:00 AM/, 'Confirm new time');
    await expect(heading(page, 'Monday, Jan 11')).toBeVisible();
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });
});

test('A client in Phoenix sees New York’s clock change as an hour’s shift, and keeps their own hour', async ({
    clinic,
    openPhone,
}) => {
    await clinic.setClock('2027-03-04T16:00:00Z');
    const provider = await providerWithHours(clinic, [{ weekday: 1, startMinute: 720, endMinute: 900 }]);
    const client = await clinic.addClient(provider, 'America/Phoenix');
    const phone = await openPhone(client, { timezoneId: 'America/Phoenix' });

    await tap(phone, 'Book a session', /^Mon 15 March/);
    await expectText(phone, 'Times are in Mountain Time (MST)');
    await expect(times(phone).first()).toHaveText('9:00 AM');
    await tap(phone, /^Mon 8 March/);
    await expect(times(phone).first()).toHaveText('10:00 AM');

    await tap(phone, '10:00 AM', 'Book and pay $25');
    await tap(phone, /^Same time next week.*Mon, Mar 15 at 10:00 AM/, 'Book and pay $25');
    await expect(heading(phone, 'Monday, Mar 15')).toBeVisible();
    await expectText(phone, '10:00 – 10:50 AM MST');
    const { items } = await clinic.callAs(client, 'listAppointments');
    expect(items.map(({ startAt }) => startAt)).toEqual(['2027-03-08T17:00:00.000Z', '2027-03-15T17:00:00.000Z']);
});

test('A full calendar says so early, and can all be read offline', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient(await providerWithHours(clinic));
    const dropped = await bookAndPay(clinic, client, '2027-01-14T22:30:00Z');
    await clinic.callAs(client, 'cancelAppointment', { params: { id: dropped.id }, body: {} });
    await clinic.addAppointment(client, '2027-01-04T15:00:00Z');
    await clinic.addAppointment(client, '2027-01-07T15:00:00Z');
    for (const day of ['01-14', '01-19', '02-09']) await bookAndPay(clinic, client, `2027-${day}T15:00:00Z`);
    await clinic.setClock('2027-01-07T14:52:00Z');
    await signIn(client);

    await expectText(page, 'Starts in 8 min');
    await capture(page, 'home');
    await tap(page, 'Book a session');
    await expect(heading(page, 'You have 4 sessions coming up')).toBeVisible();
    await expect(times(page)).toHaveCount(0);
    await capture(page, 'book-full');

    await tap(page, 'Back');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await tap(page, 'Thursday, January 14, Scheduled, Cancelled by you');
    await capture(page, 'calendar');

    await clinic.setFaults({ api: { mode: 'drop' } });
    await page.reload();
    await expectText(page, 'You’re offline');
    await expect(button(page, 'Book')).toBeDisabled();
    await tap(page, 'Next month');
    await expectText(page, 'No sessions on this day');
    await capture(page, 'calendar-offline');

    await tap(page, /^Tuesday, February 9/, /^10:00 AM Therapy/);
    await expect(heading(page, 'Tuesday, Feb 9')).toBeVisible();
    await expectText(page, 'Free to cancel until Feb 8, 10:00 AM');
    await expect(button(page, 'Reschedule')).toBeDisabled();
    await expect(button(page, 'Cancel appointment')).toBeDisabled();
    await capture(page, 'appointment-offline');

    await clinic.setFaults({});
    await expect(button(page, 'Reschedule')).toBeEnabled();
    await expectText(page, 'Booked by you');
});
