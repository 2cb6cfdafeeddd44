import { MINUTE } from '@leeward/core/time/units';
import { useEffect, useState } from 'react';

import { onVisibilityChange } from '@/native/visibility';
import { serverNow, useClockStore } from '@/stores/clockStore';

interface INowOptions {
    every?: number;
    /** Instants at which something on screen changes, such as the opening of Join. */
    wakeAt?: readonly number[];
}

/** The server's time. The caller is drawn again at each whole `every`, and at each instant of `wakeAt`. */
export function useNow({ every = MINUTE, wakeAt = [] }: INowOptions = {}): number {
    const offset = useClockStore((clock) => clock.offset);
    const [phoneTime, setPhoneTime] = useState(Date.now);
    const now = phoneTime + offset;
    const next = Math.min((Math.floor(now / every) + 1) * every, ...wakeAt.filter((instant) => instant > now));

    useEffect(() => {
        // A timer may fire a millisecond early.
        const timer = setTimeout(() => setPhoneTime(Math.max(Date.now(), next - offset)), next - serverNow());
        return () => clearTimeout(timer);
    }, [next, offset]);

    useEffect(() => {
        const update = (): void => setPhoneTime(Date.now());
        const subscriptions = [useClockStore.subscribe(update), onVisibilityChange(update)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, []);

    return now;
}
