import type { TBlock } from '@leeward/core/scheduling/hours';
import { MINUTES_PER_DAY } from '@leeward/core/time/units';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { joinTimes } from '@/i18n/format';

interface IHoursText {
    /** "9:00 AM", "Midnight" */
    spellTime: (minute: number) => string;
    /** "9 AM – 12 PM", "1 – 5:30 PM" */
    spellBlock: (block: TBlock) => string;
}

export function useHoursText(): IHoursText {
    const { t } = useTranslation();
    const format = useFormat();
    const spellTime = (minute: number): string =>
        minute === MINUTES_PER_DAY ? t('hours.midnight') : format.clockTime(minute);
    const brief = (minute: number): string => spellTime(minute).replace(':00 ', ' ');

    return {
        spellTime,
        spellBlock({ startMinute, endMinute }) {
            if (endMinute - startMinute === MINUTES_PER_DAY) return t('hours.aroundTheClock');
            return joinTimes(brief(startMinute), brief(endMinute));
        },
    };
}
