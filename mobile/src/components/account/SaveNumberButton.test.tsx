import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { addressBook, requestPermissionsAsync } from 'expo-contacts';

import { useClinic } from '@/hooks/useClinic';
import { toast } from '@/stores/toastStore';

import { SaveNumberButton } from './SaveNumberButton';
import { fakeApi, renderSignedIn } from '../../../../test/app/renderSignedIn';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const save = () => press('Save our number to contacts');

function OnceLoaded() {
    return useClinic().data && <SaveNumberButton />;
}

async function open({ granted, contacts = [] }) {
    toast.dismiss();
    addressBook.splice(0, Infinity, ...contacts);
    requestPermissionsAsync.mockResolvedValue({ granted });
    fakeApi({ getClinic: () => ({ name: 'Harbor Light Counseling', phone: '+12125550100' }) });
    await renderSignedIn(OnceLoaded);
}

it('saves one contact, however often it is tapped', async () => {
    await open({ granted: true });
    const button = await screen.findByRole('button', { name: 'Save our number to contacts' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Saved in your contacts as Leeward.');
    await save();
    await screen.findByText('Our number is already in your contacts.');

    expect(addressBook).toEqual([{ givenName: 'Leeward', phones: [{ label: 'main', number: '+12125550100' }] }]);
});

it('finds the number under another name and spelling', async () => {
    await open({
        granted: true,
        contacts: [{ phones: [{}] }, { givenName: 'Dentist', phones: [{ number: '1 (212) 555-0100' }] }],
    });
    await save();
    await screen.findByText('Our number is already in your contacts.');
    expect(addressBook).toHaveLength(2);
});

it('shows the number with a copy button when permission is denied', async () => {
    await open({ granted: false });
    await save();
    expect(await screen.findByText('(212) 555-0100')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

    await press('Copy number');
    await screen.findByText('Number copied.');
    expect(setStringAsync).toHaveBeenCalledWith('(212) 555-0100');
    expect(addressBook).toEqual([]);
});
