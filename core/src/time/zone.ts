/** Zone arithmetic, for the server only: Hermes lacks the Intl parts that it reads. */

import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

import { DAY, MINUTE } from './units';

interface IWallTime {
    day: number;
    minute: number;
}

interface IZone {
    /** A skipped time moves forward by the gap. A repeated time means its first occurrence. */
    instantAt: (day: number, minute: number) => number;
    wallTimeAt: (instant: number) => IWallTime;
}

function createZone(name: string): IZone {
    const offsetAt = (instant: number): number => Math.round(tzOffset(name, new Date(instant)) * MINUTE);
    // Asking Intl is nearly all the cost of finding slots, and only the days around a clock change need it.
    const midnightOffsets = new LRUCache<number, number>({ max: 512, memoMethod: (day) => offsetAt(day * DAY) });

    return {
        instantAt(day, minute) {
            const wall = day * DAY + minute * MINUTE;
            const before = midnightOffsets.memo(day - 1);
            const after = midnightOffsets.memo(day + 2);
            const isPastChange =
                before !== after && offsetAt(wall - before) !== before && offsetAt(wall - after) === after;
            return wall - (isPastChange ? after : before);
        },
        wallTimeAt(instant) {
            const wall = instant + offsetAt(instant);
            return { day: Math.floor(wall / DAY), minute: Math.floor((wall % DAY) / MINUTE) };
        },
    };
}

const zones = new LRUCache<string, IZone>({ max: 512, memoMethod: createZone });

export function zoneNamed(name: string): IZone {
    return zones.memo(name);
}
