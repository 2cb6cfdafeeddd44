import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import { useClockStore } from '@/stores/clockStore';

import { AppointmentScreen } from './AppointmentScreen';
import { aBilling, anAppointment, aPayment } from '../../../../test/app/appointments';
import { fakeApi, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';

const BY_CLINIC = { method: 'clinic', card: null };
const aRefund = (changes) =>
    aPayment({ id: 'refund', kind: 'refund', cause: 'cancellation', chargeId: aPayment().id, ...changes });
const happened = (kind, changes) => ({
    sequence: 1,
    kind,
    actor: 'client',
    at: '2027-01-06T23:10:00.000Z',
    startAt: null,
    amountCents: null,
    note: null,
    ...changes,
});

async function open({
    appointment = {},
    payments = [aPayment()],
    history = [],
    billing = {},
    now = '2027-01-07T14:00:00Z',
    ...handlers
} = {}) {
    const api = fakeApi({
        getAppointment: () => anAppointment(appointment),
        getAppointmentActivity: () => ({ history, payments, rating: null }),
        getBilling: () => aBilling(billing),
        ...handlers,
    });
    await renderSignedIn(AppointmentScreen, { params: { id: anAppointment().id }, now });
    await screen.findByText('History');
    return api;
}

afterEach(() => jest.useRealTimers());

const cancelled = { appointment: { status: 'cancelled_client' }, history: [happened('cancelled')] };

it.each([
    ['$25 copay paid · Visa 4242', 'Free to cancel until Jan 18, 2:00 PM', {}],
    [
        '$25 fee paid · Visa 4242',
        'Free cancellation ended Jan 18, 2:00 PM',
        { billing: { paymentMode: 'self_pay' }, now: '2027-01-19T12:00:00Z' },
    ],
    [
        '$25 copay · Billed by the clinic',
        'Not refunded: cancelled late',
        { ...cancelled, payments: [aPayment(BY_CLINIC)] },
    ],
    ['$25 refund pending', /on its way/, { ...cancelled, payments: [aRefund({ status: 'pending' }), aPayment()] }],
    [
        '$25 taken off your bill',
        /clinic account/,
        { ...cancelled, payments: [aRefund(BY_CLINIC), aPayment(BY_CLINIC)] },
    ],
    ['No charge', /^Free to cancel/, { appointment: { copayCents: 0, paymentId: null }, payments: [] }],
])('says "%s"', async (title, detail, situation) => {
    await open(situation);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
});

it('does not call a copay kept while the payments are older than the cancellation', async () => {
    await open({ appointment: cancelled.appointment, history: [happened('booked')] });
    expect(screen.queryByText(/Not refunded/)).toBeNull();
});

it('tells who did what and when, with their note', async () => {
    await open({
        appointment: { status: 'cancelled_provider' },
        history: [happened('cancelled', { actor: 'provider', note: 'I am unwell.' })],
        payments: [aRefund(), aPayment()],
    });
    for (const text of ['Cancelled by provider', 'Cancelled by Maya', 'Jan 6, 6:10 PM', 'I am unwell.'])
        expect(screen.getByText(text)).toBeOnTheScreen();
});

it('offers no change once the session has started', async () => {
    await open({ now: '2027-01-19T19:00:00Z' });
    expect(screen.getByText('Today, Jan 19')).toBeOnTheScreen();
    expect(screen.queryByText(/Reschedule|Cancel appointment/)).toBeNull();
});

it('changes the open dialog’s terms one millisecond after the deadline, and sends what it shows', async () => {
    const api = await open({ cancelAppointment: () => anAppointment(cancelled.appointment) });
    fireEvent.press(screen.getByText('Cancel appointment'));

    jest.useFakeTimers({ now: Date.parse('2027-01-18T19:00:00Z') });
    act(() => useClockStore.setState({ offset: 0 }));
    expect(screen.getByText('your $25 copay will be refunded in full.')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByText('your $25 copay will not be refunded.')).toBeOnTheScreen();
    expect(screen.getByText('$0.00')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Cancel without refund'));
    jest.useRealTimers();
    await waitFor(() => expect(api.calls('cancelAppointment')[0].body).toEqual({ shownRefundCents: 0 }));
    await screen.findAllByText('Your session was cancelled');
});

it('promises no card refund for what the clinic billed, and shows a refusal without changing anything', async () => {
    const api = await open({
        payments: [aPayment(BY_CLINIC)],
        cancelAppointment: () => refusal('change_in_progress', 'Try again in a moment.'),
    });
    fireEvent.press(screen.getByText('Cancel appointment'));
    expect(await screen.findByText('the $25 copay comes off your bill.')).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Cancel appointment'));
    expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();
    expect(api.calls('cancelAppointment')[0].body).toEqual({ shownRefundCents: 2500 });
    fireEvent.press(screen.getByText('Keep appointment'));
    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

it('hands the phone’s calendar an event that names nobody', async () => {
    await open();
    fireEvent.press(screen.getByText('Add to calendar'));
    await waitFor(() =>
        expect(createEventInCalendarAsync).toHaveBeenCalledWith({
            title: 'Appointment',
            startDate: new Date('2027-01-19T19:00:00Z'),
            endDate: new Date('2027-01-19T19:50:00Z'),
        }),
    );
});
