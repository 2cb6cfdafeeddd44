import { screen } from '@testing-library/react-native';

import { TodayScreen } from './TodayScreen';
import { anAppointment } from '../../../../test/app/appointments';
import { aProvider, fakeApi, renderSignedIn } from '../../../../test/app/renderSignedIn';

const session = (displayName, startAt, changes) =>
    anAppointment({ id: displayName, client: { id: displayName, displayName }, startAt, ...changes });

async function openToday(now, items) {
    const api = fakeApi({ listAppointments: () => ({ items, nextCursor: null }) });
    await renderSignedIn(TodayScreen, { user: aProvider(), now });
    await screen.findByText('Next session');
    return api;
}

test('the next session leads, and a cancelled one is listed but not counted', async () => {
    await openToday('2027-01-07T14:52:00Z', [
        session('Priya Nair', '2027-01-07T14:00:00Z', { status: 'completed' }),
        session('Sam Rivera', '2027-01-07T15:00:00Z'),
        session('Jordan Lee', '2027-01-08T01:00:00Z', {
            status: 'cancelled_client',
            cancelledAt: '2027-01-05T14:00:00Z',
        }),
        session('Alex Moreno', '2027-01-08T15:00:00Z'),
    ]);

    expect(screen.getByText('Thu, Jan 7 · 2 sessions')).toBeOnTheScreen();
    expect(screen.getByText('Today, 10:00 – 10:50 AM')).toBeOnTheScreen();
    expect(screen.getByText('Cancelled by client')).toBeOnTheScreen();
    expect(screen.queryByText(/Alex Moreno/)).toBeNull();
});

test('a session that runs over midnight stays on top', async () => {
    const api = await openToday('2027-01-08T05:10:00Z', [session('Sam Rivera', '2027-01-08T04:45:00Z')]);

    expect(api.calls('listAppointments')[0].query.from).toBe('2027-01-07');
    expect(screen.getByText('Happening now')).toBeOnTheScreen();
});
