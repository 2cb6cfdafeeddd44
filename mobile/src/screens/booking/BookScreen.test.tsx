import { fireEvent, screen } from '@testing-library/react-native';

import { BookScreen } from './BookScreen';
import { RescheduleScreen } from './RescheduleScreen';
import { aBilling, anAppointment } from '../../../../test/app/appointments';
import { aClient, fakeApi, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';

const THURSDAY_AT_TEN = '2027-01-21T15:00:00.000Z';
const NOW = '2027-01-07T14:00:00Z';
const slotsOn = (date, slots) => ({ timeZone: 'America/New_York', slots, days: [{ date, count: slots.length }] });
const press = async (text) => fireEvent.press(await screen.findByText(text));

const serve = (handlers) =>
    fakeApi({
        listAppointments: () => ({ items: [], nextCursor: null }),
        listSlots: () => slotsOn('2027-01-21', [THURSDAY_AT_TEN]),
        getBilling: () => aBilling(),
        getAppointment: () => anAppointment(),
        ...handlers,
    });

it.each([
    ['a copay on a card', {}, ['Copay, charged now', '$25.00', 'Visa ending 4242', 'Book and pay $25']],
    [
        'self-pay',
        { paymentMode: 'self_pay', prices: { therapy50: 14050, checkin25: 7500 } },
        ['Session fee, charged now', 'After that, the fee is not refunded.', 'Book and pay $140.50'],
    ],
    [
        'the clinic’s bill',
        { method: 'clinic', card: null, cardTokenUrl: null },
        ['Copay', 'Billed by the clinic', 'Book session'],
    ],
    ['no card yet', { card: null }, ['No card saved yet', 'Add a card']],
    ['no price and no card', { card: null, prices: { therapy50: 0, checkin25: 0 } }, ['No charge', 'Book session']],
])('words the confirmation for %s', async (_, billing, texts) => {
    serve({ getBilling: () => aBilling(billing) });
    await renderSignedIn(BookScreen, { now: NOW });
    await press('10:00 AM');
    for (const text of [...texts, 'Thursday, 10:00 – 10:50 AM', 'Free to cancel until Wed, Jan 20 at 10:00 AM']) {
        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
});

it('shows a changed price with the server’s sentence, and sends only what it showed', async () => {
    let therapy50 = 2500;
    const answers = [
        refusal('terms_changed', 'The amount is now $30.00.'),
        refusal('slot_too_soon', 'That time is too soon.'),
    ];
    const api = serve({
        getBilling: () => aBilling({ prices: { therapy50, checkin25: 1500 } }),
        bookAppointment: () => answers.shift(),
    });
    await renderSignedIn(BookScreen, { now: NOW });
    await press('10:00 AM');

    await screen.findByText('Book and pay $25');
    const fetchesBefore = api.calls('listSlots').length;
    therapy50 = 3000;
    await press('Book and pay $25');
    expect(await screen.findByText('The amount is now $30.00.')).toBeOnTheScreen();
    await press('Book and pay $30');
    expect(await screen.findByText('That time is too soon.')).toBeOnTheScreen();
    expect(screen.getByText('Pick another time')).toBeOnTheScreen();
    expect(api.calls('bookAppointment').map(({ body }) => body.shownChargeCents)).toEqual([2500, 3000]);
    expect(api.calls('listSlots')).toHaveLength(fetchesBefore + 2);
});

it('tells apart the two 1:00 AMs of a clock change, and counts the deadline in elapsed hours', async () => {
    serve({ listSlots: () => slotsOn('2027-11-07', ['2027-11-07T05:00:00.000Z', '2027-11-07T06:00:00.000Z']) });
    await renderSignedIn(BookScreen, { now: '2027-11-01T14:00:00Z' });
    expect(await screen.findByText('1:00 AM EDT')).toBeOnTheScreen();
    await press('1:00 AM EST');
    expect(await screen.findByText('Free to cancel until Sat, Nov 6 at 2:00 AM')).toBeOnTheScreen();
});

it('says why booking is blocked, with the clinic’s number', async () => {
    const api = serve({ getClinic: () => ({ name: 'Harbor', phone: '+12125550100' }) });
    await renderSignedIn(BookScreen, { user: aClient({ bookingBlock: 'state_not_covered' }), now: NOW });
    expect(await screen.findByText('Call (212) 555-0100')).toBeOnTheScreen();
    expect(screen.getByText(/isn’t licensed in your state/)).toBeOnTheScreen();
    expect(api.calls('listSlots')).toEqual([]);
});

it.each([
    [NOW, 'Your $25 copay carries over', 'Confirm new time', 0],
    [
        '2027-01-19T12:00:00Z',
        'Its $25 copay is not refunded, and the new time costs another $25.',
        'Move and pay $25',
        2500,
    ],
])('a move at %s says "%s", at the price that was booked', async (now, terms, action, shownChargeCents) => {
    const api = serve({
        getBilling: () => aBilling({ prices: { therapy50: 4000, checkin25: 1500 } }),
        moveAppointment: () => refusal('slot_taken', 'Taken.'),
    });
    await renderSignedIn(RescheduleScreen, { params: { id: anAppointment().id, to: 'not a time' }, now });
    await press('10:00 AM');
    expect(await screen.findByText(terms)).toBeOnTheScreen();
    await press(action);
    await screen.findByText('Taken.');
    expect(api.calls('moveAppointment')[0].body).toEqual({ startAt: THURSDAY_AT_TEN, shownChargeCents });
});
