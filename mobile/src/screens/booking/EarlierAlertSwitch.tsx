import type { TAppointment } from '@leeward/core/scheduling/schemas';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useSetEarlierAlert } from '@/hooks/appointments/useAppointmentChanges';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

export function EarlierAlertSwitch({ appointment: { id, earlierAlert } }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const { mutate, isPending, variables } = useSetEarlierAlert();
    return (
        <SwitchRow
            icon={Bell}
            title={t('booking.earlier.ask')}
            value={isPending && variables ? variables.enabled : earlierAlert !== null}
            isDisabled={useIsOffline()}
            onChange={(enabled) => mutate({ id, enabled }, { onError: ({ message }) => toast.error(message) })}
        />
    );
}
