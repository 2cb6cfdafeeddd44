import { DAY, MINUTE, MINUTES_PER_DAY, SECOND } from '@leeward/core/time/units';
import type { TFunction } from 'i18next';

/** "8 min", "2 h 5 min" or "3 days". A part of a minute counts as one, so that it never says 0 early. */
export function formatCountdown(duration: number, t: TFunction): string {
    const total = Math.max(0, Math.ceil(duration / MINUTE));
    if (total >= MINUTES_PER_DAY) return t('app.days', { count: Math.round(duration / DAY) });

    const hours = Math.floor(total / 60);
    const minutes = total % 60;
    if (hours === 0) return t('app.minutes', { minutes });
    return minutes === 0 ? t('app.hours', { hours }) : t('app.hoursAndMinutes', { hours, minutes });
}

/** "0:24" */
export function formatTimer(duration: number): string {
    const seconds = Math.max(0, Math.ceil(duration / SECOND));
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
