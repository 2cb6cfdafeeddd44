import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { fakeApi } from '../../../../test/app/fakeApi';
import { aProvider, signInAs } from '../../../../test/app/people';

jest.mock('expo/fetch', () => ({ fetch: () => new Promise(() => undefined) }));

// The tabs set timers of their own, which then run only while a test waits.
jest.useFakeTimers();

test('no score is read, and so audited, until the tab is opened', async () => {
    const user = aProvider();
    const api = fakeApi({
        getMe: () => user,
        getAvailability: () => ({ blocks: [], exceptions: [], outside: [], version: 1, timeZone: user.timeZone }),
        listOwnClients: () => ({ items: [{ id: 'sam', displayName: 'Sam Rivera', scores: [] }], nextCursor: null }),
    });
    await signInAs(user);
    render(<App />);

    // Hours is the last tab to be drawn in the background.
    await screen.findByText('When do you see clients?', { includeHiddenElements: true });
    expect(api.calls('listOwnClients')).toEqual([]);

    fireEvent.press(screen.getByRole('tab', { name: 'Clients' }));
    expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
});
