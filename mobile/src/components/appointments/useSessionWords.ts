import type { TProviderSummary } from '@leeward/core/accounts/schemas';
import { DURATION_MINUTES, type TAppointmentType } from '@leeward/core/scheduling/policy';
import type { TAppointmentStatus } from '@leeward/core/scheduling/schemas';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/useUser';

interface ISessionWords {
    /** "Therapy" */
    type: (type: TAppointmentType) => string;
    /** "50 min" */
    length: (type: TAppointmentType) => string;
    /** "Therapy · 50 min" */
    typeAndLength: (type: TAppointmentType) => string;
    /** As the signed-in user would say it: "Cancelled by you". */
    status: (status: TAppointmentStatus) => string;
    /** "Maya Okafor, LCSW" */
    providerName: (provider: TProviderSummary) => string;
    /** "Maya". A name that opens with a title or an initial, like "Dr. Okafor", stays whole. */
    firstName: (person: { displayName: string }) => string;
}

export function useSessionWords(): ISessionWords {
    const { t } = useTranslation();
    const { role } = useUser();
    const name: ISessionWords['type'] = (type) => t(`appointments.type.${type}`);
    const length: ISessionWords['length'] = (type) => t('app.minutes', { minutes: DURATION_MINUTES[type] });

    return {
        type: name,
        length,
        typeAndLength: (type) => `${name(type)} · ${length(type)}`,
        status: (status) => t(`appointments.status.${role}.${status}`),
        providerName: ({ displayName, credentials }) => [displayName, credentials].filter(Boolean).join(', '),
        firstName: ({ displayName }) => /^[^\s.]+(?=\s)/.exec(displayName)?.[0] ?? displayName,
    };
}
