import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { useDoor } from '@/hooks/video/useSession';

import { useOtherPerson } from './useOtherPerson';

interface IJoinWords {
    /** `early` until Join opens, and `closed` once it never will again. */
    door: 'early' | 'open' | 'closed';
    label: string;
    /** "Join opens at 1:50 PM" */
    opening: string | undefined;
    /** "Sam is waiting" */
    presence: string | undefined;
}

export function useJoinWords(appointment: TAppointment): IJoinWords {
    const { t } = useTranslation();
    const format = useFormat();
    const { role } = useUser();
    const { name } = useOtherPerson(appointment);
    const { now, canJoin, opensAt, isOtherPresent } = useDoor(appointment);
    const isOffline = useIsOffline();

    const label = t(appointment[`${role}Joined`] ? 'video.rejoin' : `video.join.${role}`);
    const presence = isOtherPresent && !isOffline ? t(`video.present.${role}`, { name }) : undefined;
    if (opensAt === undefined) return { door: canJoin ? 'open' : 'closed', label, opening: undefined, presence };

    const isToday = format.dateOf(opensAt) === format.dateOf(now);
    const opening = isToday
        ? t('video.opensToday', { time: format.time(opensAt) })
        : t('video.opensLater', { when: format.dayAndTime(opensAt) });
    return { door: 'early', label, opening, presence };
}
