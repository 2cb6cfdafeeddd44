import { act, renderHook } from '@testing-library/react-native';

import { correctClock } from '@/stores/clockStore';

import { useNow } from './useNow';

const SERVER_TIME = '2027-01-19T18:49:10.000Z';
const start = Date.parse(SERVER_TIME);

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2020-05-05T05:05:05Z') });
    correctClock(SERVER_TIME);
});
afterEach(() => jest.useRealTimers());

it('wakes at the very instant asked for, then on the minute, by the server’s clock', () => {
    const { result } = renderHook(() => useNow({ wakeAt: [start + 12_345] }));
    act(() => jest.advanceTimersByTime(12_344));
    expect(result.current).toBe(start);
    act(() => jest.advanceTimersByTime(1));
    expect(result.current).toBe(start + 12_345);
    act(() => jest.advanceTimersByTime(37_655));
    expect(result.current).toBe(Date.parse('2027-01-19T18:50:00Z'));
});

it('follows a correction at once, and ignores one that is no time', () => {
    const { result } = renderHook(() => useNow());
    act(() => ['2027-01-01T00:00:00Z', 'soon', undefined].forEach(correctClock));
    expect(result.current).toBe(Date.parse('2027-01-01T00:00:00Z'));
});
