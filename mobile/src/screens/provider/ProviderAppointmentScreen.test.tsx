import { fireEvent, screen } from '@testing-library/react-native';

import { ProviderAppointmentScreen } from './ProviderAppointmentScreen';
import { anAppointment, aPayment } from '../../../../test/app/appointments';
import { aProvider, fakeApi, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';

const [PROPOSE, NO_SHOW, CANCEL] = ['Propose new time', 'Mark as no-show', 'Cancel appointment'];

/** The session starts at 14:00. */
async function openAt(time, changes, handlers) {
    const appointment = anAppointment(changes);
    const api = fakeApi({
        getAppointment: () => appointment,
        getAppointmentActivity: () => ({ history: [], payments: [aPayment()], rating: null }),
        ...handlers,
    });
    await renderSignedIn(ProviderAppointmentScreen, {
        user: aProvider(),
        params: { id: appointment.id },
        now: `2027-01-19T${time}-05:00`,
    });
    await screen.findByText('Payments');
    return api;
}

test.each([
    ['11:00', {}, [PROPOSE, CANCEL]],
    ['12:00', {}, [CANCEL]],
    ['14:15', {}, [NO_SHOW, CANCEL]],
    ['14:15', { clientJoined: true }, [CANCEL]],
    ['11:00', { status: 'cancelled_client' }, []],
])('at %s with %j the actions are %j', async (time, changes, actions) => {
    await openAt(time, changes);

    expect([PROPOSE, NO_SHOW, CANCEL].filter((name) => screen.queryByText(name))).toEqual(actions);
});

test.each([
    [true, /\$25 charge is kept/],
    [false, /\$25 charge is refunded/],
])('a no-show says what becomes of the money (provider joined: %s)', async (providerJoined, sentence) => {
    await openAt('14:20', { providerJoined });

    fireEvent.press(screen.getByText(NO_SHOW));

    expect(await screen.findByText(sentence)).toBeOnTheScreen();
});

test('a refused cancellation says why and keeps the note', async () => {
    const api = await openAt(
        '11:00',
        {},
        { cancelAppointments: () => refusal('change_in_progress', 'Try again shortly.') },
    );

    fireEvent.press(screen.getByText(CANCEL));
    fireEvent.changeText(screen.getByLabelText('Note'), 'I am unwell.');
    fireEvent.press(screen.getByText('Cancel session'));

    await screen.findByText('Try again shortly.');
    expect(api.calls('cancelAppointments')[0].body).toEqual({
        appointmentIds: [anAppointment().id],
        note: 'I am unwell.',
    });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('I am unwell.');
});
