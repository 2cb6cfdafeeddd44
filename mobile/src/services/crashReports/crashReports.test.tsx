import { waitFor } from '@testing-library/react-native';

import { CrashBoundary } from '@/providers/CrashBoundary';

import { reportCrash, startCrashReports } from './crashReports';
import { renderScreen } from '../../../../test/app/renderScreen';
import { holdsMarker, MARKER } from '../../../../test/support/marker';

jest.mock('@/config/crashReportAddress', () => ({ crashReportAddress: 'https://key@sentry.invalid/7' }));

// The SDK is the real one, as far as the request that it makes.
const fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
globalThis.fetch = fetch;

async function reportAfter(crash) {
    fetch.mockClear();
    await crash();
    await waitFor(() => expect(fetch).toHaveBeenCalledTimes(1), { timeout: 100_000 });
    const [[url, { body }]] = fetch.mock.calls;
    return { url, body, event: JSON.parse(body.split('\n').at(-1)) };
}

it('reports a screen that crashes, with the kind of error and its place in the code alone', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function Broken() {
        throw new RangeError(MARKER);
    }
    const { url, body, event } = await reportAfter(
        () =>
            void renderScreen(
                <CrashBoundary>
                    <Broken />
                </CrashBoundary>,
            ),
    );

    expect(url).toMatch(/^https:\/\/sentry.invalid\/api\/7\/envelope/);
    expect(holdsMarker(body)).toBe(false);
    expect(Object.keys(event).sort().join(' ')).toBe(
        'environment event_id exception level platform release sdk timestamp',
    );
    expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
    expect(event.exception.values[0].type).toBe('RangeError');
    expect(event.exception.values[0].stacktrace.frames.at(-1)).toMatchObject({ lineno: expect.any(Number) });
});

it.each([
    ['a message that looks like a stack', new Error(`No\n    at ${MARKER} (${MARKER}.js:1:2)\n    at home ${MARKER}`)],
    [
        'an error’s name, cause or property',
        Object.assign(new Error('No', { cause: MARKER }), { name: MARKER, body: MARKER }),
    ],
    ['a thrown string', MARKER],
    ['a thrown object', { [MARKER]: MARKER }],
])('lets nothing out through %s, or through Sentry’s scope', async (_, thrown) => {
    const sentry = await startCrashReports();
    sentry.addBreadcrumb({ message: MARKER });
    sentry.setUser({ email: MARKER });
    sentry.setExtra('draft', MARKER);

    expect(holdsMarker((await reportAfter(() => reportCrash(thrown))).body)).toBe(false);
});

it.each(['', 'http://key@sentry.invalid/7'])('never loads Sentry when its address is "%s"', async (address) => {
    const loadSentry = jest.fn();
    jest.resetModules();
    jest.doMock('@/config/crashReportAddress', () => ({ crashReportAddress: address }));
    jest.doMock('@/native/sentry', () => ({ loadSentry }));

    await require('./crashReports').reportCrash(new Error('No'));
    expect(loadSentry).not.toHaveBeenCalled();
    expect(require('@/config/settings').insecureSetting()).toBe(address ? 'EXPO_PUBLIC_SENTRY_DSN' : null);
});
