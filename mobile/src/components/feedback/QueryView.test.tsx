import { screen, userEvent } from '@testing-library/react-native';

import { QueryView } from '@/components/feedback';
import { Text } from '@/components/ui';

import { renderScreen } from '../../../../test/app/renderScreen';

const view = (query) => (
    <QueryView query={query} isEmpty={(items) => items.length === 0} empty={<Text>Nothing yet</Text>}>
        {(items) => <Text>{items.join()}</Text>}
    </QueryView>
);

test.each([
    ['cached data, though the refresh failed offline', { data: ['Therapy'], isError: true }, true, 'Therapy'],
    ['the empty state', { data: [] }, false, 'Nothing yet'],
    ['that it is offline, with nothing cached', { isError: true }, true, 'You’re offline'],
    ['that it is offline, while the query waits for a connection', { isPaused: true }, false, 'You’re offline'],
])('it shows %s', (_, query, isOffline, text) => {
    renderScreen(view(query), { isOffline });

    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('loading gives way to an error that can be retried', async () => {
    const refetch = jest.fn();
    renderScreen(view({ refetch }));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    screen.rerender(view({ isError: true, refetch }));
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
});
