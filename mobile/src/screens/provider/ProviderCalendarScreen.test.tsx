import { act, screen, userEvent } from '@testing-library/react-native';

import { useClockStore } from '@/stores/clockStore';

import { ProviderCalendarScreen } from './ProviderCalendarScreen';
import { anAppointment } from '../../../../test/app/appointments';
import { aProvider, fakeApi, renderSignedIn } from '../../../../test/app/renderSignedIn';

const meeting = (displayName, startAt) =>
    anAppointment({ id: displayName, startAt, client: { ...anAppointment().client, displayName } });
const BOOKED = [meeting('Jan Ortiz', '2027-01-31T19:00:00.000Z'), meeting('Febe Cole', '2027-02-01T19:00:00.000Z')];

beforeEach(async () => {
    fakeApi({
        listAppointments: ({ query }) => ({
            items: BOOKED.filter(({ startAt }) => startAt.startsWith(query.from.slice(0, 7))),
            nextCursor: null,
        }),
    });
    await renderSignedIn(ProviderCalendarScreen, { user: aProvider(), now: '2027-01-31T14:00:00Z' });
    await screen.findByText(/Jan Ortiz/);
});

test('the next month waits out of reach, and shows without a reply', async () => {
    await screen.findByLabelText(/^Monday, February 1, /, { includeHiddenElements: true });
    expect(screen.queryByLabelText(/February/)).toBeNull();
    fakeApi({ listAppointments: () => new Promise(() => undefined) });

    await userEvent.press(screen.getByLabelText('Next month'));

    expect(screen.getByLabelText(/^Monday, February 1, /)).toBeSelected();
    expect(screen.getByText(/Febe Cole/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/January/)).toBeNull();
});

test('a calendar that is left open follows today into a new month', async () => {
    await act(async () => useClockStore.setState({ offset: Date.parse('2027-02-01T14:00:00Z') - Date.now() }));

    expect(await screen.findByText(/Febe Cole/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Today, Monday, February 1, /)).toBeSelected();
});
