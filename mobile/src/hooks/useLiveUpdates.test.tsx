import { HEARTBEAT_MS } from '@leeward/core/live/events';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import { createQueryClient } from '@/services/storage/queryCache';

import { useLiveUpdates } from './useLiveUpdates';
import { fakeApi } from '../../../test/app/fakeApi';
import { aClient, signInAs } from '../../../test/app/people';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const wait = (duration) => act(() => jest.advanceTimersByTimeAsync(duration));
const OPENING_MS = 200;
let readsBeforeOpen;
let streams;
let api;

async function openStream(_url, { signal }) {
    const stream = { signal };
    const read = () =>
        new Promise((resolve, reject) => {
            stream.write = (text) => resolve({ value: new TextEncoder().encode(text) });
            stream.end = () => resolve({ done: true });
            signal.addEventListener('abort', reject);
        });
    streams.push(stream);
    await new Promise((resolve) => setTimeout(resolve, OPENING_MS));
    return { ok: true, headers: new Map(), body: { getReader: () => ({ read }) } };
}

async function setAppState(state) {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    await wait(1000);
}

beforeEach(async () => {
    await signInAs(aClient());
    jest.useFakeTimers();
    streams = [];
    AppState.addEventListener.mockClear();
    fetch.mockImplementation(openStream);
    api = fakeApi({ getMe: () => aClient(), getHealth: () => ({ status: 'ok' }) });
    const client = createQueryClient();
    renderHook(useLiveUpdates, {
        wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
    });
    await wait(OPENING_MS - 1);
    readsBeforeOpen = api.calls('getMe').length;
    await wait(1);
});
afterEach(() => jest.useRealTimers());

it.each([
    [OPENING_MS, 1],
    [OPENING_MS - 1, 2],
])('reads beside the opening stream: after a quiet of %i ms, it has read %i time(s)', async (quiet, reads) => {
    streams[0].write(`event:quiet\ndata:${quiet}\n\n`);
    await wait(10);
    expect([readsBeforeOpen, api.calls('getMe').length]).toEqual([1, reads]);
});

it('drops an answer that was on its way during a gap', async () => {
    api = fakeApi({ getMe: () => new Promise(() => undefined) });
    streams[0].write('data: {"topic":"me"}\n\n');
    await wait(10);
    streams[0].write('event:quiet\ndata:0\n\n');
    await wait(10);
    expect(api.calls('getMe')).toHaveLength(2);
});

it('fetches once at the start, and again only for an event of the query’s topic', async () => {
    for (const [chunk, fetches] of [
        ['data: {"topic":"slots"}\n\ndata: {"topic":"unheard-of"}\n\n: beat\n\ndata: {"top', 1],
        ['ic":"me"}\n\n', 2],
    ]) {
        streams[0].write(chunk);
        await wait(10);
        expect(api.calls('getMe')).toHaveLength(fetches);
    }
});

it('reopens a stream that ended, and catches up', async () => {
    streams[0].end();
    await wait(1000);
    expect([streams.length, api.calls('getMe').length]).toEqual([2, 2]);
});

it('replaces a stream that has fallen silent', async () => {
    await wait(2 * HEARTBEAT_MS);
    expect(streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('holds no stream while the app is hidden', async () => {
    await setAppState('background');
    expect(streams.map(({ signal }) => signal.aborted)).toEqual([true]);
    await setAppState('active');
    expect([streams.length, api.calls('getMe').length]).toEqual([2, 2]);
});
