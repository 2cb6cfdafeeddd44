import { DAY } from '@leeward/core/time/units';
import { useMemo, useSyncExternalStore } from 'react';

import { formatDate } from '@/i18n/intl';
import { phoneTimeZone } from '@/native/phoneTimeZone';
import { onVisibilityChange } from '@/native/visibility';
import { serverNow } from '@/stores/clockStore';

import { usePreference } from './usePreference';
import { useUser } from './useUser';

const WEEKS_COMPARED = 52;

interface IZoneOffer {
    phoneZone: string;
    decline: () => void;
}

/** New York and Detroit are two names for the same clocks, and no reason to ask. */
function showSameTimes(one: string, other: string): boolean {
    const wallClock = (instant: number, zone: string): string =>
        formatDate(instant, 'digits', 'en-US', zone) + formatDate(instant, 'time', 'en-US', zone);
    return Array.from({ length: WEEKS_COMPARED }, (_, week) => serverNow() + week * 7 * DAY).every(
        (instant) => wallClock(instant, one) === wallClock(instant, other),
    );
}

/** Null unless the phone is in another zone than the profile, and that switch was not declined before. */
export function useZoneOffer(): IZoneOffer | null {
    const { timeZone } = useUser();
    const phoneZone = useSyncExternalStore(onVisibilityChange, phoneTimeZone) ?? timeZone;
    const [declined, setDeclined] = usePreference('declinedZoneSwitch');
    const agree = useMemo(() => phoneZone === timeZone || showSameTimes(phoneZone, timeZone), [phoneZone, timeZone]);

    const zoneSwitch = `${timeZone} ${phoneZone}`;
    return agree || declined === zoneSwitch ? null : { phoneZone, decline: () => setDeclined(zoneSwitch) };
}
