import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { IntakeScreen } from './IntakeScreen';
import { EmergencyContactScreen } from './editScreens';
import { aBilling } from '../../../../test/app/appointments';
import { anIntake } from '../../../../test/app/intake';
import { aClient, fakeApi, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() },
}));

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

async function openAt(intakeStep, handlers = {}) {
    const api = fakeApi({ getIntake: () => anIntake({ intakeStep }), ...handlers });
    await renderSignedIn(IntakeScreen, {
        user: aClient({ intakeStatus: 'in_progress', provider: null }),
        now: '2027-01-08T03:00:00Z',
    });
    await screen.findByText(`Step ${intakeStep + 1} of 6`);
    return api;
}

it('takes a date from the phone’s picker, and counts the age on the client’s own day', async () => {
    await openAt(0);
    await press('Pick from a calendar');
    const [picker] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
    expect(picker.value).toEqual(new Date(1994, 2, 14));

    await act(async () => picker.onValueChange({}, new Date(2009, 0, 8, 23, 30)));

    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('January 8, 2009');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('goes back a step on Android’s back button', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openAt(1);
    await act(async () => listen.mock.lastCall[1]());
    expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

it('shows what only the server knows to be wrong at its field', async () => {
    await openAt(0, {
        savePersonalDetails: () => refusal('invalid_request', 'General.', { phone: 'No such area code.' }),
    });
    await press('Next');
    expect(await screen.findByText('No such area code.')).toBeOnTheScreen();
    expect(screen.queryByText('General.')).toBeNull();
});

it('asks for no card where the clinic bills', async () => {
    await openAt(3, { getBilling: () => aBilling({ method: 'clinic', card: null, cardTokenUrl: null }) });
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    await press(/^Self-pay/, 'radio');
    expect(await screen.findByText('Billed by the clinic')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

it('clears both ticks when the texts have changed under them', async () => {
    let version = 1;
    await openAt(4, {
        getConsent: () => ({ version, telehealth: `Consent ${version}`, privacy: 'Notice' }),
        saveAgreement() {
            version = 2;
            return refusal('consent_changed');
        },
    });
    await press(/telehealth/, 'checkbox');
    await press(/privacy/, 'checkbox');
    await press('Next');

    expect(await screen.findByText('Consent 2')).toBeOnTheScreen();
    expect(screen.getByText(/has updated these texts/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

it('takes in a change from another phone without losing what is being typed', async () => {
    let intake = anIntake({ intakeStatus: 'complete' });
    let client;
    fakeApi({ getIntake: () => intake });
    await renderSignedIn(function Subject() {
        client = useQueryClient();
        return <EmergencyContactScreen />;
    });
    fireEvent.changeText(await screen.findByLabelText('Their name'), 'Elena Cole');

    intake = { ...intake, emergencyPhone: '+12125550199' };
    await act(() => client.invalidateQueries());

    expect(await screen.findByDisplayValue('(212) 555-0199')).toBeOnTheScreen();
    expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Elena Cole');
});
