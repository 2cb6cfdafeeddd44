import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

import { claimMicrophone } from '@/dictation/microphone';

import { VideoScreen } from './VideoScreen';
import { anAppointment } from '../../../../test/app/appointments';
import { fakeApi, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';
import { video } from '../../../../test/app/video';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: {} }));

const appointment = anAppointment();
const PASS = { channel: appointment.videoChannel, token: 'seat-token' };

const button = (name) => screen.getByRole('button', { name });
const press = (name) => fireEvent.press(button(name));
const emit = (event) => act(async () => video.emit(event));
const become = (state) =>
    act(async () => {
        AppState.currentState = state;
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    });

function permit({ camera = true, microphone = true } = {}) {
    Camera.requestCameraPermissionsAsync = Camera.getCameraPermissionsAsync = async () => ({ granted: camera });
    Camera.requestMicrophonePermissionsAsync = Camera.getMicrophonePermissionsAsync = async () => ({
        granted: microphone,
    });
}

async function openLobby({ joinSession = () => ({ token: PASS.token }) } = {}) {
    fakeApi({
        getAppointment: () => appointment,
        getClinic: () => ({ name: 'Harbor Counseling', phone: '+12125550100' }),
        joinSession,
    });
    await renderSignedIn(VideoScreen, { params: { id: appointment.id }, now: '2027-01-19T18:55:00Z' });
    await screen.findByRole('button', { name: 'Join now' });
}

async function join(options) {
    await openLobby(options);
    await screen.findByText('Only you can see this');
    await act(async () => press('Join now'));
}

async function joinAndWait() {
    await join();
    await screen.findByText('Waiting for Maya to join');
}

beforeEach(() => permit());

test('Acceptance check 7: Join opens video, and the provider’s tile appears once they join', async () => {
    await joinAndWait();
    expect(video.pass).toEqual(PASS);
    expect(useKeepAwake).toHaveBeenCalled();
    expect(claimMicrophone(jest.fn())).toBe(false);

    await act(async () => video.admitOther());
    expect(screen.getByLabelText('Maya is on video')).toBeOnTheScreen();

    await emit({ type: 'reconnecting' });
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    for (const control of ['Flip', 'Mute', 'Camera off']) press(control);
    expect(video).toMatchObject({ flips: 1, choices: { isMuted: true, isCameraOn: false } });
});

test('in another app the check before joining lets go of the microphone, and a call keeps it', async () => {
    await openLobby();
    await screen.findByText('Only you can see this');
    press('Mute');
    await become('background');
    expect(video.isDrawn()).toBe(false);

    await become('active');
    await screen.findByText('Only you can see this');
    await act(async () => press('Join now'));
    await screen.findByText('Waiting for Maya to join');
    await become('background');
    expect([video.isDrawn(), video.pass, video.choices.isMuted]).toEqual([true, PASS, true]);
    await become('active');
});

test('a microphone that opens only after the app was left is let go too', async () => {
    let grant;
    Camera.requestMicrophonePermissionsAsync = () => new Promise((resolve) => (grant = resolve));
    await openLobby();
    await become('background');
    await act(async () => grant({ granted: true }));
    const wasDrawnUnseen = video.isDrawn();

    permit();
    await become('active');
    await screen.findByText('Only you can see this');
    expect(wasDrawnUnseen).toBe(false);
});

test('leaving asks first, and can be undone', async () => {
    await joinAndWait();
    press('Leave');
    press('Stay');
    expect(video.pass).toEqual(PASS);

    press('Leave');
    press('Leave session');
    expect(video.pass).toBeNull();
    press('Rejoin session');
    await screen.findByText('Only you can see this');
    expect(video.pass).toBeNull();
});

test.each(['camera', 'microphone'])('with the %s denied, Join is blocked until Settings allows it', async (device) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    permit({ [device]: false });
    await openLobby();
    await screen.findByText('Join blocked');
    expect(button('Join now')).toBeDisabled();
    expect(video.isDrawn()).toBe(false);

    press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    permit();
    await act(async () => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
    await waitFor(() => expect(button('Join now')).toBeEnabled());
});

test('a room that the system ended comes back into the call, still muted and with the camera off', async () => {
    await joinAndWait();
    for (const control of ['Flip', 'Mute', 'Camera off']) press(control);
    await emit({ type: 'lost' });

    await screen.findByText('Waiting for Maya to join');
    expect(video).toMatchObject({ flips: 0, pass: PASS, choices: { isMuted: true, isCameraOn: false } });
});

test('a bad certificate is an error with Retry', async () => {
    await openLobby();
    await screen.findByText('Only you can see this');
    await emit({ type: 'failed', isUntrusted: true });
    expect(screen.getByText('This connection isn’t private')).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Call (212) 555-0100' });
    expect(button('Join now')).toBeDisabled();

    press('Retry');
    await waitFor(() => expect(button('Join now')).toBeEnabled());
});

test('a refused join shows the server’s reason, and stays outside', async () => {
    await join({ joinSession: () => refusal('appointment_closed', 'This appointment is closed.') });
    expect(await screen.findByText('This appointment is closed.')).toBeOnTheScreen();
    expect(video.pass).toBeNull();
});
