import { DURATION_MINUTES, type TAppointmentType } from '@leeward/core/scheduling/policy';
import { isOpen } from '@leeward/core/scheduling/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile, ProviderRow, useSessionWords } from '@/components/appointments';
import { ListRow, RowGroup, Sheet, ValueRow } from '@/components/ui';
import { useBookAppointment } from '@/hooks/appointments/useAppointmentChanges';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { type IPickProps, useConfirmation } from '@/hooks/appointments/useConfirmation';
import { useSlots } from '@/hooks/appointments/useFreeTimes';
import { useBilling } from '@/hooks/payments/useBilling';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { capitalized } from '@/i18n/format';

import { Checkout } from './Checkout';
import { FreeCancelNote } from './FreeCancelNote';
import { useTermWords } from './useTermWords';

export function BookingSheet({ type, ...pick }: IPickProps & { type: TAppointmentType }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { typeAndLength } = useSessionWords();
    const { provider } = useUser();
    const { startAt } = pick;
    const chargeCents = useBilling().data?.prices[type] ?? 0;
    const words = useTermWords(chargeCents);

    const confirmation = useConfirmation(pick, {
        change: useBookAppointment(),
        variables: { type, startAt, shownChargeCents: chargeCents },
        slots: useSlots(type),
        landed: useAppointments().data?.find((each) => isOpen(each) && each.startAt === startAt && each.type === type),
        doneMessage: t('booking.book.done'),
    });

    return (
        <Sheet
            title={t('booking.book.question')}
            isOpen={pick.isOpen}
            isDismissable={confirmation.isDismissable}
            onClose={confirmation.close}
        >
            <RowGroup variant="panel" className="pt-1.5">
                <ListRow
                    stamp={<DateTile when={startAt} />}
                    title={`${capitalized(format.weekday(startAt))}, ${format.timeRange(startAt, DURATION_MINUTES[type])}`}
                    subtitle={capitalized(format.zoneName(startAt))}
                />
                {provider && (
                    <ProviderRow
                        provider={provider}
                        subtitle={`${typeAndLength(type)} · ${t('appointments.video')}`}
                        isIndented
                    />
                )}
            </RowGroup>
            <Checkout purpose="book" chargeCents={chargeCents} confirmation={confirmation}>
                {chargeCents === 0 && (
                    <ValueRow label={words.label} value={t('payments.noCharge')} isStrong className="px-1 py-1" />
                )}
                <FreeCancelNote startAt={startAt}>{chargeCents > 0 && t('booking.afterThat', words)}</FreeCancelNote>
            </Checkout>
        </Sheet>
    );
}
