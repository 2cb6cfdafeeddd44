import { getCalendars } from 'expo-localization';

import { knowsZone } from '@/i18n/intl';

/** Undefined unless times can be shown in it: the system may use a name that its own Intl refuses. */
export function phoneTimeZone(): string | undefined {
    const { timeZone } = getCalendars()[0];
    return timeZone && knowsZone(timeZone) ? timeZone : undefined;
}
