import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { stateOf } from '@leeward/core/scheduling/states';
import { moveTerms } from '@leeward/core/scheduling/terms';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderRow, TimeChange, useSessionWords } from '@/components/appointments';
import { Button, IconTile, ListRow, Note, RowGroup, Sheet } from '@/components/ui';
import { useMoveAppointment } from '@/hooks/appointments/useAppointmentChanges';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { type IPickProps, useConfirmation } from '@/hooks/appointments/useConfirmation';
import { useSlots } from '@/hooks/appointments/useFreeTimes';
import { useFormat } from '@/hooks/useFormat';

import { Checkout } from './Checkout';
import { FreeCancelNote } from './FreeCancelNote';
import { useTermWords } from './useTermWords';

export function MoveSheet({ appointment, ...pick }: IPickProps & { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { typeAndLength } = useSessionWords();
    const { now } = useAppointmentClock(appointment);
    const { id, type, durationMin, copayCents, provider } = appointment;
    const { startAt } = pick;
    const { isLate, chargeCents } = moveTerms(stateOf(appointment), now);
    const words = useTermWords(copayCents);

    const confirmation = useConfirmation(pick, {
        change: useMoveAppointment(),
        variables: { id, startAt, shownChargeCents: chargeCents },
        slots: useSlots(type, id),
        landed: appointment.startAt === startAt ? appointment : undefined,
        doneMessage: t('booking.move.done'),
    });
    const { isDismissable, isGone, isPending, error, close } = confirmation;

    return (
        <Sheet title={t('booking.move.question')} isOpen={pick.isOpen} isDismissable={isDismissable} onClose={close}>
            <TimeChange from={appointment.startAt} to={startAt} durationMin={durationMin} variant="new" />
            <RowGroup variant="plain" className="-my-1 px-1">
                <ProviderRow provider={provider} subtitle={`${typeAndLength(type)} · ${format.zoneName(startAt)}`} />
                {!isLate && copayCents > 0 && (
                    <ListRow
                        leading={<IconTile icon={CreditCard} />}
                        title={t('booking.move.carriesOver', words)}
                        subtitle={t('booking.move.nothingMore')}
                    />
                )}
            </RowGroup>
            {isLate && !isGone && (
                <Note tone="warning" icon={ClockAlert} title={t('booking.move.lateTitle', words)}>
                    {t(chargeCents > 0 ? 'booking.move.lateBody' : 'booking.lateButFree', words)}
                </Note>
            )}
            <Checkout purpose="move" chargeCents={chargeCents} confirmation={confirmation}>
                <FreeCancelNote startAt={startAt} />
            </Checkout>
            {!isGone && !error && (
                <Button
                    variant="ghost"
                    label={t('booking.pickAnother')}
                    isDisabled={isPending}
                    onPress={close}
                    className="-my-1"
                />
            )}
        </Sheet>
    );
}
