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
    await new Promise((resolve) => setTimeout(resolve, 200));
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
    await wait(1000);
});
afterEach(() => jest.useRealTimers());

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
