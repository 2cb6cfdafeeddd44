import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { callApi } from '@/services/http/callApi';
import { createQueryClient } from '@/services/storage/queryCache';

import { useApiMutation } from './useApiMutation';
import { fakeApi, noReply, refusal } from '../../../test/app/fakeApi';
import { aClient, signInAs } from '../../../test/app/people';

const MONDAY = { type: 'therapy50', startAt: '2027-01-18T15:00:00Z' };
const TUESDAY = { type: 'therapy50', startAt: '2027-01-19T15:00:00Z' };
const booked = () => ({ id: 'booked' });
const wait = (duration) => act(() => jest.advanceTimersByTimeAsync(duration));

async function setUp(...replies) {
    await signInAs(aClient());
    jest.useFakeTimers();
    const api = fakeApi({ bookAppointment: () => replies.shift()() });
    const client = createQueryClient();
    const { result } = renderHook(
        () => useApiMutation({ mutationFn: (body, options) => callApi('bookAppointment', { body }, options) }),
        { wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider> },
    );
    return {
        result,
        async tap(...bodies) {
            act(() => bodies.forEach((body) => result.current.mutate(body)));
            await wait(1);
        },
        /** For each request, the number of the first one that carried its key. */
        keys: () =>
            api
                .calls('bookAppointment')
                .map(({ headers }) => headers['Idempotency-Key'])
                .map((key, _, all) => key && all.indexOf(key)),
    };
}

afterEach(() => jest.useRealTimers());

it('sends a double tap once', async () => {
    const { tap, keys } = await setUp(booked);
    await tap(MONDAY, MONDAY);
    expect(keys()).toEqual([0]);
});

it('keeps a request’s key until it has a definite answer', async () => {
    const failed = () => refusal('internal_error');
    const declined = () => refusal('card_declined');
    const { tap, keys } = await setUp(noReply, noReply, failed, declined, booked, booked);
    for (const body of [MONDAY, TUESDAY, MONDAY, MONDAY, MONDAY, MONDAY]) await tap({ ...body });
    expect(keys()).toEqual([0, 1, 0, 0, 4, 5]);
});

it('asks again by itself while a payment is pending', async () => {
    const { tap, keys, result } = await setUp(() => refusal('payment_pending'), booked);
    await tap(MONDAY);
    expect(result.current).toMatchObject({ isPending: true, isConfirming: true, error: null });
    await wait(3100);
    expect(result.current).toMatchObject({ isPending: false, isConfirming: false, error: null });
    expect(keys()).toEqual([0, 0]);
});
