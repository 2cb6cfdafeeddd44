import type { TActivity, TAppointment } from '@leeward/core/scheduling/schemas';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { History, useSessionWords } from '@/components/appointments';
import { QueryView, SkeletonList } from '@/components/feedback';
import { RatingCard } from '@/components/rating/RatingCard';
import { Button, RowGroup, SectionLabel } from '@/components/ui';
import { useActivity } from '@/hooks/appointments/useAppointments';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { PaymentRow } from '@/screens/payments/PaymentRow';

import { RefundSheet } from './RefundSheet';

function Payment({
    payment,
    clientName,
}: {
    payment: TActivity['payments'][number];
    clientName: string;
}): ReactElement {
    const { t } = useTranslation();
    const amount = useFormat().money(payment.amountCents);
    const isOffline = useIsOffline();
    const [isRefunding, setIsRefunding] = useState(false);

    return (
        <View>
            <PaymentRow payment={payment} isLinked={false} />
            {payment.isRefundable && (
                <Button
                    variant="soft"
                    size="sm"
                    icon={Undo2}
                    label={t('provider.refund.action', { amount })}
                    isDisabled={isOffline}
                    onPress={() => setIsRefunding(true)}
                    className="mb-3.5"
                />
            )}
            <RefundSheet
                charge={payment}
                clientName={clientName}
                isOpen={isRefunding}
                onClose={() => setIsRefunding(false)}
            />
        </View>
    );
}

export function AppointmentActivity({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const clientName = useSessionWords().firstName(appointment.client);
    const activity = useActivity(appointment.id);

    return (
        <QueryView query={activity} isCompact skeleton={<SkeletonList rows={2} />}>
            {({ rating, payments, history }) => (
                <>
                    {rating && <RatingCard rating={rating} />}
                    {payments.length > 0 && (
                        <>
                            <SectionLabel>{t('payments.title')}</SectionLabel>
                            <RowGroup>
                                {payments.map((payment) => (
                                    <Payment key={payment.id} payment={payment} clientName={clientName} />
                                ))}
                            </RowGroup>
                        </>
                    )}
                    <History appointment={appointment} entries={history} />
                </>
            )}
        </QueryView>
    );
}
