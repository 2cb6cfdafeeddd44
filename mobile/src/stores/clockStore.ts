import { SECOND } from '@leeward/core/time/units';
import { create } from 'zustand';

/** A smaller difference is the network's delay, not the clock's error. */
const TOLERANCE = SECOND;

/** How far the server's clock is ahead of the phone's. */
export const useClockStore = create(() => ({ offset: 0 }));

export function serverNow(): number {
    return Date.now() + useClockStore.getState().offset;
}

export function correctClock(serverTime: unknown): void {
    if (typeof serverTime !== 'string') return;
    const instant = Date.parse(serverTime);
    if (Math.abs(instant - serverNow()) > TOLERANCE) useClockStore.setState({ offset: instant - Date.now() });
}
