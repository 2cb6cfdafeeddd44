import { HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { centre } from 'expo-notifications';

import { App } from '@/App';
import { endSession } from '@/services/session/session';
import { useClockStore } from '@/stores/clockStore';
import { useLockStore } from '@/stores/lockStore';

import { push as localPush } from '../../../dev/app/push';
import { anAppointment } from '../../../test/app/appointments';
import { fakeApi } from '../../../test/app/fakeApi';
import { aClient, aProvider, signInAs } from '../../../test/app/people';

jest.mock('@/native/screenLock', () => ({ canAskForOwner: () => true, askForOwner: async () => 'refused' }));

let mockStream;
jest.mock('@/services/live/eventStream', () => ({
    readEventStream(listener, signal) {
        mockStream = listener;
        listener.onOpen?.();
        return new Promise((ended) => signal.addEventListener('abort', ended));
    },
}));

const NOW = Date.parse('2027-01-07T14:00:00Z');
const SESSION = anAppointment();
const START = Date.parse(SESSION.startAt);

const serverSays = (event) => act(async () => mockStream.onEvent(event));
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
/** By the server's clock. */
const dueTimes = () => centre.scheduled.map(({ date }) => date + useClockStore.getState().offset);

async function start({ user = aClient(), appointments = [SESSION], results = [], granted = true } = {}) {
    const server = { user, appointments };
    const api = fakeApi({
        getMe: () => server.user,
        updateMe: ({ body }) =>
            (server.user = { ...user, notifications: { ...user.notifications, ...body.notifications } }),
        listAppointments: () => ({ items: server.appointments, nextCursor: null }),
        getAppointment: () => SESSION,
        listAssessments: () => ({ items: results, nextCursor: null }),
        savePushToken: () => '',
    });
    centre.granted = granted;
    useClockStore.setState({ offset: NOW - Date.now() });
    await signInAs(user);
    render(<App />);
    return { server, api };
}

// The tabs set timers of their own, which then run only while a test waits.
jest.useFakeTimers();

beforeEach(() => centre.reset());

it('schedules neutral reminders, renews them after a move, and clears them at a forced sign-out', async () => {
    const { server } = await start();
    await waitFor(() => expect(dueTimes()).toEqual([START - 48 * HOUR, START - HOUR]));
    expect(centre.scheduled[1].body).toBe(
        'When Leeward last checked, it was set for Tue, Jan 19 at 2:00\u00a0PM EST. Tap for the latest.',
    );

    server.appointments = [
        anAppointment({ startAt: toIso(NOW + 30 * HOUR) }),
        anAppointment({ id: 'other', status: 'cancelled_client' }),
    ];
    await serverSays({ topic: 'appointments' });
    await waitFor(() => expect(dueTimes()).toEqual([NOW + 29 * HOUR]));

    await act(() => endSession('expired'));
    await waitFor(() => expect(centre.scheduled).toEqual([]));
});

describe('a questionnaire that falls due', () => {
    const SCORED = { score: 5, band: 'mild', takenAt: '2026-12-10T14:00:00Z' };
    const dueAt = (...times) =>
        times.map((time, n) => ({
            ...SCORED,
            id: time,
            instrument: ['PHQ9', 'GAD7'][n],
            dueAt: `2027-01-${time}-05:00`,
        }));
    const silenced = { reminders: true, messages: true, questionnaires: false };

    it.each([
        ['is mentioned then', {}, dueAt('10T15:00', '12T19:59'), ['10T15:00', '12T19:59']],
        ['waits for the morning', {}, dueAt('10T20:00', '13T03:30'), ['11T09:00', '13T09:30']],
        ['shares a reminder with one taken beside it', {}, dueAt('10T15:05', '10T15:00'), ['10T15:05']],
        ['is not mentioned again', {}, dueAt('06T15:00'), []],
        ['obeys its switch', { notifications: silenced }, dueAt('10T15:00'), []],
        ['is not mentioned after discharge', { provider: null, bookingBlock: 'discharged' }, dueAt('10T15:00'), []],
    ])('%s', async (_, changes, results, expected) => {
        const { api } = await start({ user: aClient(changes), results });
        await waitFor(() => expect(api.calls('listAssessments')).not.toEqual([]));
        await act(() => jest.advanceTimersByTimeAsync(1000));
        const questions = expected.map((time) => Date.parse(`2027-01-${time}-05:00`));
        await waitFor(() => expect(dueTimes()).toEqual([...questions, START - 48 * HOUR, START - HOUR]));
    });
});

it('keeps a busy provider’s soonest reminders, within what iOS holds', async () => {
    const appointments = Array.from({ length: 70 }, (_, n) =>
        anAppointment({ id: `${n}`, startAt: toIso(START - n * HOUR) }),
    );
    await start({ user: aProvider(), appointments });
    await waitFor(() => expect(centre.scheduled).toHaveLength(60));
    expect(dueTimes()[0]).toBe(START - 69 * HOUR - 10 * MINUTE);
});

it('asks for permission only on a tap, then sends its token and obeys the switch', async () => {
    const { api } = await start({ granted: false });
    await press('button', /^Account/);
    await press('button', 'Profile & settings');
    expect(centre.granted).toBe(false);

    await press('button', 'Allow notifications');
    await waitFor(() => expect(centre.scheduled).toHaveLength(2));
    await waitFor(() => expect(api.calls('savePushToken')).toHaveLength(1));
    expect(api.calls('savePushToken')[0].body).toEqual({
        token: expect.any(String),
        platform: expect.stringMatching(/^(ios|android)$/),
    });

    await press('switch', 'Appointment reminders');
    await waitFor(() => expect(centre.scheduled).toEqual([]));
});

it('shows news unless it is switched off, unknown or already on screen, and a tap opens its screen', async () => {
    await start({ user: aClient({ notifications: { reminders: true, messages: false, questionnaires: true } }) });
    await waitFor(() => expect(centre.scheduled).toHaveLength(2));

    for (const kind of ['message', 'from-a-newer-server', 'moved'])
        await serverSays({ topic: 'news', kind, id: SESSION.id });
    await waitFor(() => expect(centre.shown.map(({ body }) => body)).toEqual(['An appointment has moved.']));

    act(() => centre.tap(centre.shown[0]));
    await screen.findByRole('heading', { name: 'Appointment' });
    await serverSays({ topic: 'news', kind: 'kept', id: SESSION.id });
    await serverSays({ topic: 'news', kind: 'cancelled', id: 'other' });
    await waitFor(() => expect(centre.shown.at(-1).body).toBe('An appointment was cancelled.'));
    expect(centre.shown).toHaveLength(2);

    act(() => useLockStore.setState({ isLocked: true }));
    await serverSays({ topic: 'news', kind: 'waiting', id: SESSION.id });
    await waitFor(() => expect(centre.shown.at(-1).body).toBe('Someone is waiting for you to join.'));
    act(() => useLockStore.setState({ isLocked: false }));
});

it('opens the screen of the notification that started the app', async () => {
    centre.tap({ data: { path: `appointments/${SESSION.id}` } });
    await start();
    expect(await screen.findByRole('heading', { name: 'Appointment' })).toBeOnTheScreen();
});

it('in the local version, fires the next reminder within seconds too', async () => {
    const reminder = { title: 'Soon', body: '', path: '', at: Date.now() + 48 * HOUR };
    await localPush.schedule([reminder]);
    expect(centre.scheduled.map(({ date }) => date < reminder.at)).toEqual([true, false]);
});
