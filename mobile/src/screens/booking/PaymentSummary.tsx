import type { TPayment } from '@leeward/core/payments/schemas';
import { freeUntil } from '@leeward/core/scheduling/deadlines';
import type { TActivity, TAppointment } from '@leeward/core/scheduling/schemas';
import { stateOf } from '@leeward/core/scheduling/states';
import { cancelTerms } from '@leeward/core/scheduling/terms';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTermWords } from '@/components/booking';
import { ListRow, RowGroup, type TIcon } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface IPaymentSummaryProps {
    appointment: TAppointment;
    /** Without it only the price is known, so nothing is said to have been paid. */
    activity: TActivity | undefined;
}

/** Until when the price can come back, or why it did not. */
function useTerms({ appointment, activity }: IPaymentSummaryProps): string | undefined {
    const { t } = useTranslation();
    const format = useFormat();
    const { now, can } = useAppointmentClock(appointment);
    const state = stateOf(appointment);

    if (can('cancel')) {
        const deadline = freeUntil(state.startAt);
        const when = `${format.monthDay(deadline)}, ${format.time(deadline)}`;
        return t(cancelTerms(state, 'client', now).isLate ? 'booking.freeEnded' : 'booking.freeUntil', { when });
    }
    // The status can be newer than the payments, and would call a refund kept. The history came with them.
    const ending = activity?.history.map(({ kind }) => kind).find((kind) => kind === 'cancelled' || kind === 'no_show');
    return ending && appointment.paymentId ? t(`payments.kept.${ending}`) : undefined;
}

/** A line for each charge, saying what became of it. */
export function PaymentSummary({ appointment, activity }: IPaymentSummaryProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const terms = useTerms({ appointment, activity });
    const { copayCents, paymentId } = appointment;
    const words = useTermWords(copayCents);
    const payments = activity?.payments ?? [];
    const charges = payments.filter(({ kind, status }) => kind === 'charge' && status !== 'declined');
    const openPayments = (): void => navigation.navigate('Payments');

    const describe = ({
        id,
        status,
        method,
        card,
        amountCents,
    }: TPayment): { icon: TIcon; title: string; subtitle?: string } => {
        const values = { ...words, amount: format.money(amountCents), card: card ? `${card.brand} ${card.last4}` : '' };
        const refund = payments.find(({ chargeId }) => chargeId === id);

        if (status === 'pending') return { icon: Hourglass, title: t('payments.confirming', values) };
        if (!refund) {
            return {
                icon: method === 'card' ? CreditCard : ReceiptText,
                title: t(`payments.charged.${method}`, values),
                subtitle: id === paymentId ? terms : t('payments.kept.moved'),
            };
        }
        return refund.status === 'succeeded'
            ? {
                  icon: Undo2,
                  title: t(`payments.refunded.${method}`, values),
                  subtitle: t(`payments.refundedDetail.${method}`),
              }
            : {
                  icon: Hourglass,
                  title: t('payments.refundPending', values),
                  subtitle: t('payments.refundPendingDetail'),
              };
    };

    return (
        <RowGroup>
            {!charges.some(({ id }) => id === paymentId) && (
                <ListRow
                    icon={ReceiptText}
                    title={t(copayCents > 0 ? 'payments.priced' : 'payments.noCharge', words)}
                    subtitle={terms}
                    onPress={openPayments}
                />
            )}
            {charges.map((charge) => (
                <ListRow key={charge.id} {...describe(charge)} onPress={openPayments} />
            ))}
        </RowGroup>
    );
}
