import { getCalendars } from 'expo-localization';

export function phoneTimeZone(): string | undefined {
    return getCalendars()[0].timeZone ?? undefined;
}
