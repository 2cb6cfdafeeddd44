import { capture, expect, storedText, test } from './support';
import { expectText, providerWithHours, tap, toastGone } from './support/booking';
import { button } from './support/locators';
import { bookAndPay } from './support/practice';

async function typeCard(page, number, expiry = '1230') {
    const entries = { 'Card number': number, Expiry: expiry, 'Security code': '123' };
    for (const [name, typed] of Object.entries(entries)) {
        await page.getByRole('textbox', { name }).clear();
        await page.getByRole('textbox', { name }).pressSequentially(typed);
    }
}

test('A late move and a late cancel say what they cost, even when the deadline passes meanwhile', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient(await providerWithHours(clinic));
    await bookAndPay(clinic, client, '2027-01-08T14:00:00Z');
    await bookAndPay(clinic, client, '2027-01-08T15:00:00Z');
    await clinic.setClock('2027-01-07T14:55:00Z');
    await signIn(client);
    const dialog = page.getByRole('dialog');

    await tap(page, /Friday, 10:00 AM/, 'Cancel appointment');
    await expectText(dialog, 'will be refunded in full');
    await page.route('**/cancel', (route) => clinic.setClock('2027-01-07T15:01:00Z').then(() => route.continue()), {
        times: 1,
    });
    await tap(dialog, 'Cancel appointment');
    await expectText(dialog, 'The amount is now $0.00. Nothing was changed');
    await tap(page, 'Keep appointment', 'Cancel appointment');
    await expectText(dialog, 'your $25 copay will not be refunded');
    await capture(page, 'cancel-late');
    await tap(dialog, 'Cancel without refund');
    await expectText(page, 'Not refunded: cancelled late');

    await tap(page, 'Back', /^Tomorrow, 9:00 AM/, 'Reschedule', /^Tue 12 January/, '2:00 PM');
    await expectText(dialog, 'Its $25 copay is not refunded, and the new time costs another $25.');
    await toastGone(page);
    await capture(page, 'reschedule-late');
    await tap(page, 'Move and pay $25');
    await expectText(page, 'Not refunded: rescheduled late');
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 7500, refundedCents: 0 });

    await clinic.setFaults({ gateway: { mode: 'refuse' } });
    await tap(page, 'Cancel appointment');
    await tap(dialog, 'Cancel appointment');
    await expectText(page, '$25 refund pending');
    await toastGone(page);
    await capture(page, 'appointment-refund-pending');
    await tap(page, /^\$25 refund pending/);
    await expect(button(page, /^Refund.*Pending/)).toBeVisible();
    await capture(page, 'payments');

    await clinic.setFaults({});
    await clinic.setClock('2027-01-07T15:01:00Z');
    await expect(button(page, /^Refund.*4242 \+\$25\.00/)).toBeVisible();
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 7500, refundedCents: 2500 });
});

test('A declined card books nothing, and a new one books the same time', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient(await providerWithHours(clinic));
    const withNumber = [];
    page.on('request', (request) => request.postData()?.includes('5555555555554444') && withNumber.push(request));
    await signIn(client);

    await page.goto('/app/payments');
    await expectText(page, 'No payments yet');
    await capture(page, 'payments-empty');
    await tap(page, 'Change card');
    await typeCard(page, '4000000000000003', '1226');
    await tap(page, 'Save card');
    await expectText(page, 'Check the card number.');
    await expectText(page, 'This card has expired.');
    await expect(page.getByRole('textbox', { name: 'Card number' })).toHaveValue('4000 0000 0000 0003');
    await capture(page, 'card-form-errors');
    await typeCard(page, '4000000000000002');
    await tap(page, 'Save card');
    await expectText(page, 'Visa ending 0002');

    await tap(page, 'Back', 'Book a session', /^Tue 12 January/, '2:00 PM', 'Book and pay $25');
    await expect(button(page, 'Use another card')).toBeVisible();
    await expectText(page, 'Your card was declined, so nothing was charged or changed.');
    await toastGone(page);
    await capture(page, 'book-declined');
    expect((await clinic.callAs(client, 'listAppointments')).items).toEqual([]);

    await tap(page, 'Use another card');
    await typeCard(page, '5555 5555 5555 4444', '3/2031');
    await capture(page, 'card-form');
    await tap(page, 'Save card', 'Book and pay $25', /^\$25 copay paid · Mastercard 4444/);
    await expectText(page, 'Declined, not charged');
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });

    const { cardTokenUrl } = await clinic.callAs(client, 'getBilling');
    expect(withNumber.map((request) => request.url())).toEqual([cardTokenUrl]);
    expect(await withNumber[0].allHeaders()).not.toHaveProperty('authorization');
    expect(await storedText(page)).not.toContain('5555555555554444');
});

test('A lost reply and a silent gateway each end as booked and charged once', async ({ page, clinic, signIn }) => {
    const client = await clinic.addClient(await providerWithHours(clinic));
    await signIn(client);

    await tap(page, 'Book a session', /^Tue 12 January/, '2:00 PM');
    await clinic.setFaults({ api: { mode: 'drop-reply', path: '/appointments' } });
    await tap(page, 'Book and pay $25');
    await expectText(page, 'We can’t tell yet if this went through');
    await clinic.setFaults({ api: { mode: 'drop' } });
    await expect(button(page, 'Book and pay $25')).toBeDisabled();
    await capture(page, 'book-no-answer');
    await clinic.setFaults({});
    await expect(page.getByRole('heading', { name: 'Tuesday, Jan 12' })).toBeVisible();
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });

    await clinic.setFaults({ gateway: { mode: 'drop-reply' } });
    await tap(page, /^Same time next week/, 'Book and pay $25');
    await expectText(page, 'Still confirming your payment');
    await expect(button(page.getByRole('dialog'), 'Close')).toBeEnabled();
    await toastGone(page);
    await capture(page, 'book-confirming');
    await clinic.setFaults({});
    await expect(page.getByRole('heading', { name: 'Tuesday, Jan 19' })).toBeVisible();
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents: 0 });
    expect((await clinic.callAs(client, 'listAppointments')).items).toHaveLength(2);
});
