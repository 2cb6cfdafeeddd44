import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { useClockStore } from '@/stores/clockStore';

import { ProposalBanner } from './ProposalBanner';
import { aBilling, anAppointment } from '../../../../test/app/appointments';
import { fakeApi, noReply, renderSignedIn } from '../../../../test/app/renderSignedIn';

const EXPIRES_AT = '2027-01-19T17:00:00.000Z';
const proposing = (id, proposedStartAt) =>
    anAppointment({ status: 'reschedule_proposed', proposal: { id, proposedStartAt, expiresAt: EXPIRES_AT } });

const useShown = create(() => anAppointment());
const Subject = () => <ProposalBanner appointment={useShown()} />;

async function openSheet(proposedStartAt, { isOffline } = {}) {
    fakeApi({ getBilling: isOffline ? noReply : () => aBilling() });
    useShown.setState(proposing('first', proposedStartAt));
    await renderSignedIn(Subject, { now: '2027-01-07T14:00:00Z', isOffline });
    await act(async () => fireEvent.press(screen.getByText('Maya proposed a new time')));
}

test('a second proposal never takes the place of the one being read', async () => {
    await openSheet('2027-01-20T15:00:00Z');

    await act(async () => useShown.setState(proposing('second', '2027-01-21T15:00:00Z')));

    expect(screen.getByText('This proposal is no longer open')).toBeOnTheScreen();
    expect(screen.queryByText('Accept')).toBeNull();
});

test('it expires by the clock, before the server has said so', async () => {
    await openSheet('2027-01-20T15:00:00Z');

    await act(async () => useClockStore.setState({ offset: Date.parse(EXPIRES_AT) - Date.now() }));

    expect(screen.getByText('This proposal has expired')).toBeOnTheScreen();
});

test('a time so near that cancelling would no longer be free comes with a warning', async () => {
    await openSheet('2027-01-07T20:00:00Z');

    expect(await screen.findByText(/your \$25 copay isn’t refunded/)).toBeOnTheScreen();
});

test('offline it can be read but not answered', async () => {
    await openSheet('2027-01-20T15:00:00Z', { isOffline: true });

    expect(screen.getByText('Expires Tue, Jan 19 at 12:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText(/isn’t refunded/)).toBeNull();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    for (const name of ['Accept', 'Decline']) expect(screen.getByRole('button', { name })).toBeDisabled();
});
