import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationOffer } from '@/components/account/NotificationOffer';
import { History } from '@/components/appointments';
import { EarlierTimeBanner, RepeatOffer } from '@/components/booking';
import { QueryView, SkeletonList } from '@/components/feedback';
import { Hint } from '@/components/ui';
import { useActivity } from '@/hooks/appointments/useAppointments';
import { useIsOffline } from '@/hooks/useIsOffline';

import { AppointmentActions } from './AppointmentActions';
import { PaymentSummary } from './PaymentSummary';

export function AppointmentDetails({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const activity = useActivity(appointment.id);
    const isOffline = useIsOffline();

    return (
        <>
            <EarlierTimeBanner appointment={appointment} />
            <AppointmentActions appointment={appointment} />
            <PaymentSummary appointment={appointment} activity={activity.data} />
            {isOpen(appointment) && <NotificationOffer />}
            <RepeatOffer appointment={appointment} />
            {isOffline && !activity.data ? (
                <Hint isCentered>{t('booking.historyOffline')}</Hint>
            ) : (
                <QueryView query={activity} isCompact skeleton={<SkeletonList rows={2} />}>
                    {({ history }) => <History appointment={appointment} entries={history} />}
                </QueryView>
            )}
        </>
    );
}
