import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { holdCredentials } from '@/services/session/credentials';
import { endSession } from '@/services/session/session';
import { useClockStore } from '@/stores/clockStore';
import { setOffline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';

import { App } from './App';
import { fakeApi, noReply, refusal } from '../../test/app/fakeApi';
import { aClient, signInAs } from '../../test/app/people';

jest.mock('expo/fetch', () => ({ fetch: () => Promise.reject(new Error('No stream.')) }));

const waiting = aClient({ intakeStatus: 'submitted', provider: null });
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

async function startWithStoredSession(user) {
    await signInAs(user);
    holdCredentials(null);
    useSessionStore.setState({ user: null });
    render(<App />);
}

async function askForCode(typed) {
    fireEvent.changeText(await screen.findByLabelText(/^Email/), typed);
    await press('Send me a code');
}

beforeEach(async () => {
    setOffline(false);
    await endSession('loggedOut');
});

it('signs in at the sixth digit, and shows each refusal at its field', async () => {
    const api = fakeApi({
        requestCode: ({ body }) => (body.email === 'sam@example.com' ? '' : refusal('too_many_codes', 'Try at noon.')),
        verifyCode: ({ body }) =>
            body.code === '482713'
                ? { accessToken: 'a', refreshToken: 'r', user: waiting }
                : refusal('code_wrong', 'That code is wrong.'),
        getMe: () => waiting,
    });
    render(<App />);

    await askForCode('sam@');
    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
    await askForCode('eager@example.com');
    expect(await screen.findByText('Try at noon.')).toBeOnTheScreen();
    await askForCode(' Sam@Example.COM ');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '000000');
    expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '482 713');
    expect(await screen.findByText(/matching you/)).toBeOnTheScreen();
    expect(api.calls('verifyCode')).toHaveLength(2);
});

it('offers another code after a pause', async () => {
    const api = fakeApi({ requestCode: () => '' });
    render(<App />);
    await askForCode('sam@example.com');
    expect(await screen.findByText(/^Resend code in 0:/)).toBeOnTheScreen();

    act(() => useClockStore.setState(({ offset }) => ({ offset: offset + 30_000 })));
    await press('Resend code');
    expect(await screen.findByText(/^Resend code in 0:/)).toBeOnTheScreen();
    expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
    expect(api.calls('requestCode')).toHaveLength(2);
});

it('opens signed in on a cold start with no network', async () => {
    fakeApi({ getMe: noReply, getHealth: noReply });
    await startWithStoredSession(waiting);
    expect(await screen.findByText(/matching you/)).toBeOnTheScreen();
    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

it('logs out only once that is confirmed', async () => {
    const api = fakeApi({ getMe: () => waiting, logOut: () => '' });
    await startWithStoredSession(waiting);
    for (const name of [/^Account/, 'Log out', 'Cancel']) await press(name);
    expect(api.calls('logOut')).toHaveLength(0);

    for (const name of [/^Account/, 'Log out', 'Log out']) await press(name);
    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
    expect(api.calls('logOut')).toHaveLength(1);
});

it('speaks the profile’s language', async () => {
    const user = { ...waiting, language: 'es' };
    const api = fakeApi({ getMe: () => user, logOut: () => '' });
    await startWithStoredSession(user);
    for (const name of [/^Cuenta/, 'Cerrar sesión', 'Cerrar sesión']) await press(name);
    expect(await screen.findByRole('button', { name: 'Enviarme un código' })).toBeOnTheScreen();
    expect(api.calls('logOut')[0].headers['Accept-Language']).toBe('es');
});
