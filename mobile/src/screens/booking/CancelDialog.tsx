import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { stateOf } from '@leeward/core/scheduling/states';
import { cancelTerms } from '@leeward/core/scheduling/terms';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTermWords } from '@/components/booking';
import { FailureNote } from '@/components/feedback';
import { Button, Dialog, RowGroup, Strong, ValueRow } from '@/components/ui';
import { useCancelAppointment } from '@/hooks/appointments/useAppointmentChanges';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useActivity } from '@/hooks/appointments/useAppointments';
import { useBilling } from '@/hooks/payments/useBilling';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

interface ICancelDialogProps {
    appointment: TAppointment;
    isOpen: boolean;
    onClose: () => void;
}

export function CancelDialog({ appointment, isOpen, onClose }: ICancelDialogProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const isOffline = useIsOffline();
    const cancellation = useCancelAppointment();
    const { now, can } = useAppointmentClock(appointment);
    const { id, startAt, copayCents, paymentId } = appointment;
    const { isLate, refundCents } = cancelTerms(stateOf(appointment), 'client', now);
    const words = { ...useTermWords(copayCents), when: format.dayAndTime(startAt) };

    // A refund goes back the way that the charge came, even if the clinic has since changed how it is paid.
    const charge = useActivity(id).data?.payments.find((payment) => payment.id === paymentId);
    const billing = useBilling().data;
    const method = (charge ?? billing)?.method ?? 'clinic';
    const timing = isLate ? 'late' : 'early';
    const hasPrice = copayCents > 0;

    const close = (): void => {
        if (cancellation.isPending) return;
        cancellation.reset();
        onClose();
    };
    const cancel = (): void =>
        cancellation.mutate(
            { id, shownRefundCents: refundCents },
            { onSuccess: () => toast.success(t('booking.cancel.done')) },
        );

    return (
        <Dialog
            isOpen={isOpen && can('cancel')}
            onClose={close}
            icon={isLate ? ClockAlert : CalendarX}
            tone={isLate ? 'warning' : 'accent'}
            title={t(
                format.dateOf(startAt) === format.dateOf(now)
                    ? 'booking.cancel.questionToday'
                    : 'booking.cancel.question',
            )}
            body={
                <>
                    {t(`booking.cancel.${timing}`, words)}{' '}
                    <Strong>
                        {t(hasPrice ? `booking.cancel.${method}.${timing}` : 'booking.cancel.costsNothing', words)}
                    </Strong>
                </>
            }
            actions={
                <>
                    <Button label={t('booking.cancel.keep')} isDisabled={cancellation.isPending} onPress={close} />
                    <Button
                        label={t(
                            hasPrice && isLate ? `booking.cancel.${method}.confirmLate` : 'booking.cancel.title',
                            words,
                        )}
                        variant="danger-soft"
                        isBusy={cancellation.isPending}
                        isDisabled={isOffline}
                        onPress={cancel}
                    />
                </>
            }
        >
            {hasPrice && (
                <RowGroup variant="panel">
                    <ValueRow
                        label={t(`booking.cancel.${method}.charged`, words)}
                        value={format.exactMoney(copayCents)}
                    />
                    <ValueRow
                        label={t(`booking.cancel.${method}.returned`)}
                        value={format.exactMoney(refundCents)}
                        isStrong
                    />
                </RowGroup>
            )}
            <FailureNote error={cancellation.error} />
        </Dialog>
    );
}
