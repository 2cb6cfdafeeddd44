import { MINUTE, SECOND } from '@leeward/core/time/units';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useState } from 'react';
import { AppState, Platform, TextInput } from 'react-native';

import { Dialog, TextField } from '@/components/ui';
import { useStayUnlocked } from '@/hooks/lock/useStayUnlocked';
import { SecurityRows } from '@/screens/account/SecurityRows';
import { useLockStore } from '@/stores/lockStore';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { useSessionStore } from '@/stores/sessionStore';

import { LockGate } from './LockGate';
import { signInAs } from '../../../../test/app/people';
import { renderScreen } from '../../../../test/app/renderScreen';
import { aClient, aProvider, fakeApi } from '../../../../test/app/renderSignedIn';

jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: jest.fn(),
    authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
    preventScreenCaptureAsync: jest.fn(),
    allowScreenCaptureAsync: jest.fn(),
    enableAppSwitcherProtectionAsync: jest.fn(),
    disableAppSwitcherProtectionAsync: jest.fn(),
}));

const cover = Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync;
const appStateListeners = new Set();

const isLocked = () => screen.queryByText('Leeward is locked') !== null;
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const touch = () => act(async () => fireEvent(screen.getByLabelText('Draft'), 'touchStart'));

/** Only its last seconds run timers: minutes of animation frames would take minutes. */
async function pass(duration) {
    const run = Math.min(duration, 5 * SECOND);
    jest.setSystemTime(Date.now() + duration - run);
    await act(() => jest.advanceTimersByTimeAsync(run));
}

async function become(state) {
    AppState.currentState = state;
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** A phone runs no timer for an app that is out of view. */
async function leaveFor(duration) {
    await become('background');
    jest.setSystemTime(Date.now() + duration);
    await become('active');
}

function Draft() {
    const [text, setText] = useState('');
    return <TextInput aria-label="Draft" value={text} onChangeText={setText} />;
}

function Call() {
    useStayUnlocked();
    return null;
}

async function open(user, { after = 0, beside = null } = {}) {
    await signInAs(user);
    jest.setSystemTime(Date.now() + after);
    renderScreen(
        <LockGate>
            <Draft />
            {beside}
        </LockGate>,
    );
    await pass(0);
}

beforeEach(() => {
    jest.useFakeTimers();
    fakeApi({ logOut: () => '' });
    cover.mockClear();
    getEnrolledLevelAsync.mockResolvedValue(1);
    authenticateAsync.mockResolvedValue({ success: false });
    usePreferenceStore.setState({ hasAppLock: false });
    AppState.currentState = 'active';
    AppState.addEventListener = (_, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    };
});

it('locks for a provider after 15 idle minutes, and gives back what they were writing', async () => {
    await open(aProvider());
    expect(cover).toHaveBeenCalled();
    fireEvent.changeText(screen.getByLabelText('Draft'), 'Half a note');
    await leaveFor(14 * MINUTE);
    await touch();
    await pass(14 * MINUTE);
    expect(isLocked()).toBe(false);

    expect(screen.getByText(/about to lock/)).toBeOnTheScreen();
    await pass(MINUTE);
    expect(isLocked()).toBe(true);
    expect(screen.queryByText(/about to lock/)).toBeNull();
    expect(screen.queryByLabelText('Draft')).toBeNull();

    authenticateAsync.mockResolvedValue({ success: true });
    await press('button', 'Unlock');
    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Half a note');
});

it('holds back a dialog that opens while it is locked', async () => {
    function News() {
        const [isOpen, setIsOpen] = useState(false);
        if (useLockStore((lock) => lock.isLocked) && !isOpen) setIsOpen(true);
        return <Dialog isOpen={isOpen} title="Meet your provider" />;
    }
    await open(aProvider(), { beside: <News /> });
    await leaveFor(15 * MINUTE);
    expect(screen.queryByText('Meet your provider', { includeHiddenElements: true })).toBeNull();

    authenticateAsync.mockResolvedValue({ success: true });
    await press('button', 'Unlock');
    expect(screen.getByText('Meet your provider')).toBeOnTheScreen();
});

it('keeps an open dialog out of the app switcher', async () => {
    await open(aProvider(), { beside: <Dialog isOpen title="Mark Sam as a no-show?" /> });
    await become('inactive');
    // Android blanks every window of the app by itself.
    expect(screen.queryByText('Mark Sam as a no-show?') === null).toBe(Platform.OS === 'ios');

    await become('active');
    expect(screen.getByText('Mark Sam as a no-show?')).toBeOnTheScreen();
});

it('counts typing as use', async () => {
    await open(aProvider(), { beside: <TextField label="Note" /> });
    await pass(14 * MINUTE);
    fireEvent(screen.getByLabelText('Note'), 'change');
    await pass(14 * MINUTE);
    expect(isLocked()).toBe(false);
});

it('never locks during a call', async () => {
    await open(aProvider(), { beside: <Call /> });
    await pass(50 * MINUTE);
    await leaveFor(20 * MINUTE);
    expect(isLocked()).toBe(false);
});

it('starts locked with nothing drawn beneath, and still offers crisis help', async () => {
    usePreferenceStore.setState({ hasAppLock: true });
    await open(aClient(), { after: 20 * MINUTE });
    expect(screen.queryByLabelText('Draft', { includeHiddenElements: true })).toBeNull();

    await press('button', 'Get help now');
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('is a client’s choice, and then locks once they have been away', async () => {
    await open(aClient(), { beside: <SecurityRows /> });
    await leaveFor(20 * MINUTE);
    await press('switch', /App lock/);
    expect(cover).not.toHaveBeenCalled();

    authenticateAsync.mockResolvedValueOnce({ success: true });
    await press('switch', /App lock/);
    expect(cover).toHaveBeenCalled();
    await leaveFor(29 * SECOND);
    expect(isLocked()).toBe(false);
    await leaveFor(30 * SECOND);
    expect(isLocked()).toBe(true);
});

it('locks when the clock was set back', async () => {
    await open(aProvider());
    await leaveFor(-60 * MINUTE);
    expect(isLocked()).toBe(true);
});

describe('on a phone with no passcode', () => {
    beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(0));

    it('tells a client to set one first', async () => {
        await open(aClient(), { beside: <SecurityRows /> });
        await press('switch', /App lock/);
        expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
        expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
    });

    it('signs an idle provider out', async () => {
        await open(aProvider());
        await leaveFor(15 * MINUTE);
        await waitFor(() => expect(useSessionStore.getState()).toEqual({ user: null, endReason: 'idle' }));
    });
});
