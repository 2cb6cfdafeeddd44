import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';

import { CrashBoundary } from './CrashBoundary';
import { renderScreen } from '../../../test/app/renderScreen';

it('keeps crisis help within reach after a crash, and opens the app again', () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let isBroken = true;
    function Fragile() {
        if (isBroken) throw new Error('broken');
        return <Text>Mended</Text>;
    }
    renderScreen(
        <CrashBoundary>
            <Fragile />
        </CrashBoundary>,
    );
    expect(screen.getByRole('button', { name: 'Get help now' })).toBeOnTheScreen();

    isBroken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Open Leeward again' }));
    expect(screen.getByText('Mended')).toBeOnTheScreen();
});
