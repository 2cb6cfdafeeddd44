import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { Header, Screen } from '@/components/shell';
import { i18n } from '@/i18n';
import { openCrisisSheet, setCrisisNotice } from '@/stores/crisisStore';

import { renderScreen } from '../../../../test/app/renderScreen';

const BODY = Platform.OS === 'ios' ? '&body=' : '?body=';
const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const opened = () => Linking.openURL.mock.calls.flat();

beforeEach(async () => {
    jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
    await i18n.changeLanguage('en');
    renderScreen(<Screen header={<Header />} />, { isOffline: true });
});

test('every crisis line is reached signed out and offline', async () => {
    for (const name of ['Get help now', 'Call 988', 'Text 988', 'Text HOME to 741741', 'Call 911']) await press(name);

    expect(opened()).toEqual(['tel:988', 'sms:988', `sms:741741${BODY}HOME`, 'tel:911']);
});

test('in Spanish both text lines get AYUDA', async () => {
    await act(() => i18n.changeLanguage('es'));

    for (const name of ['Ayuda ahora', 'Enviar AYUDA al 988', 'Enviar AYUDA al 741741']) await press(name);

    expect(opened()).toEqual([`sms:988${BODY}AYUDA`, `sms:741741${BODY}AYUDA`]);
    expect(screen.getByText(/oprima 2/)).toBeOnTheScreen();
});

test('a device that cannot call is told the number', async () => {
    Linking.openURL.mockRejectedValue(new Error('No dialler'));

    await press('Get help now');
    await press('Call 988');

    expect(await screen.findByText(/use any phone to reach 988/)).toBeOnTheScreen();
});

test('a notice can change while the sheet is open, and goes with it', async () => {
    act(() => openCrisisSheet('Telling your provider.'));
    act(() => setCrisisNotice('Your provider was told.'));
    expect(screen.getByText('Your provider was told.')).toBeOnTheScreen();

    await press('Close');
    await waitFor(() => expect(screen.queryByText('You’re not alone')).not.toBeOnTheScreen(), { timeout: 30_000 });
    await press('Get help now');

    expect(screen.queryByText(/your provider/i)).not.toBeOnTheScreen();
});
