import type { TPayment } from '@leeward/core/payments/schemas';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, IconTile, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const LOOKS = {
    charge: { icon: ReceiptText, tone: 'accent', ink: 'foreground', sign: '' },
    refund: { icon: Undo2, tone: 'success', ink: 'success', sign: '+' },
    declined: { icon: ReceiptText, tone: 'neutral', ink: 'muted', sign: '' },
} as const;

interface IPaymentRowProps {
    payment: TPayment;
    /** False on the screen of the appointment that it would open. */
    isLinked?: boolean;
}

export function PaymentRow({ payment, isLinked = true }: IPaymentRowProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const { appointmentId, kind, cause, status, method, card, amountCents, createdAt } = payment;
    const isDeclined = status === 'declined';
    const { icon, tone, ink, sign } = LOOKS[isDeclined ? 'declined' : kind];
    const hasAppointment = cause !== 'booking' || status === 'succeeded';

    return (
        <ListRow
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`payments.cause.${cause}`)}
            subtitle={`${format.monthDay(createdAt)} · ${card ? `${card.brand} ${card.last4}` : t(`payments.paidBy.${method}`)}`}
            trailing={
                <Text weight="semibold" tone={ink} className={isDeclined ? 'line-through' : undefined}>
                    {sign + format.exactMoney(amountCents)}
                </Text>
            }
            hasChevron={false}
            onPress={
                isLinked && hasAppointment ? () => navigation.push('Appointment', { id: appointmentId }) : undefined
            }
        >
            {status !== 'succeeded' && (
                <Chip
                    label={t(`payments.status.${status}`)}
                    icon={isDeclined ? CircleX : Hourglass}
                    tone={isDeclined ? 'danger' : 'warning'}
                />
            )}
        </ListRow>
    );
}
