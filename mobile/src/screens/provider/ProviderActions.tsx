import type { TAppointment } from '@leeward/core/scheduling/schemas';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CancelSessionsSheet } from './CancelSessionsSheet';
import { NoShowDialog } from './NoShowDialog';

const ACTIONS = [
    { action: 'propose', icon: CalendarClock },
    { action: 'markNoShow', icon: UserX },
    { action: 'cancel', icon: CalendarX },
] as const;

export function ProviderActions({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOffline = useIsOffline();
    const { can } = useAppointmentClock(appointment);
    const [asking, setAsking] = useState<'markNoShow' | 'cancel' | null>(null);
    const close = (): void => setAsking(null);
    const allowed = ACTIONS.filter(({ action }) => can(action));

    return (
        <>
            {allowed.length > 0 && (
                <RowGroup>
                    {allowed.map(({ action, icon }) => (
                        <ListRow
                            key={action}
                            icon={icon}
                            title={t(`provider.actions.${action}`)}
                            hasChevron={action === 'propose'}
                            isDanger={action === 'cancel'}
                            isDisabled={isOffline}
                            onPress={() =>
                                action === 'propose'
                                    ? navigation.navigate('ProposeTime', { id: appointment.id })
                                    : setAsking(action)
                            }
                        />
                    ))}
                </RowGroup>
            )}
            <CancelSessionsSheet appointments={[appointment]} isOpen={asking === 'cancel'} onClose={close} />
            {asking === 'markNoShow' && <NoShowDialog appointment={appointment} onClose={close} />}
        </>
    );
}
