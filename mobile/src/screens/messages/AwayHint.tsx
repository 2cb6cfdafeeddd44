import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { Hint } from '@/components/ui';
import { useAbsence } from '@/hooks/messages/useAbsence';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';

/** For clients only. */
export function AwayHint(): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const today = format.dateOf(useNow());
    const { firstName } = useSessionWords();
    const { provider } = useUser();
    const absence = useAbsence();
    if (!provider || !absence) return null;

    const name = firstName(provider);
    const backAt = (until: string): string => {
        const zone = format.zoneAbbreviation(until);
        return format.dateOf(until) === today
            ? t('messages.away.untilTime', { name, zone, time: format.time(until) })
            : t('messages.away.untilDay', { name, zone, time: format.dayAndTime(until) });
    };
    return <Hint icon={Moon}>{absence.until ? backAt(absence.until) : t('messages.away.noHours', { name })}</Hint>;
}
