import { fireEvent, screen } from '@testing-library/react-native';

import { RateSessionScreen } from './RateSessionScreen';
import { anAppointment } from '../../../../test/app/appointments';
import { fakeApi, renderSignedIn } from '../../../../test/app/renderSignedIn';

async function openRating(changes) {
    const appointment = anAppointment({ status: 'completed', completedAt: '2027-01-19T19:50:00Z', ...changes });
    const api = fakeApi({
        getAppointment: () => ({ ...appointment }),
        getRepeatOffer: () => ({ sameTime: '2027-01-26T19:00:00Z', nearest: [] }),
        rateSession({ body }) {
            appointment.isRated = true;
            return body;
        },
    });
    await renderSignedIn(RateSessionScreen, { params: { id: appointment.id }, now: '2027-01-19T20:00:00Z' });
    return api;
}

test('a double tap sends one rating, and the form is gone', async () => {
    const api = await openRating();

    fireEvent.press(await screen.findByRole('radio', { name: /^4 stars/ }));
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('4 stars, Helpful');
    fireEvent.changeText(screen.getByLabelText('Comment for Maya'), 'I felt heard.');
    const send = screen.getByRole('button', { name: 'Send rating' });
    fireEvent.press(send);
    fireEvent.press(send);

    await screen.findByText('Same time next week');
    expect(screen.getByText('Thank you')).toBeOnTheScreen();
    expect(api.calls('rateSession').map(({ body }) => body)).toEqual([
        { appointmentId: anAppointment().id, stars: 4, comment: 'I felt heard.' },
    ]);
    expect(screen.queryByText('Send rating')).toBeNull();
});

test.each([
    ['This session hasn’t ended yet', { status: 'scheduled', completedAt: null }],
    ['Rating has closed', { completedAt: '2027-01-05T19:50:00Z' }],
    ['Nothing to rate', { status: 'no_show', completedAt: null }],
])('in place of the form: %s', async (title, changes) => {
    await openRating(changes);

    await screen.findByText(title);
    expect(screen.queryByText('Send rating')).toBeNull();
});
