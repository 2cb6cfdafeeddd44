import { MAX_NOTE_LENGTH } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { stateOf } from '@leeward/core/scheduling/states';
import { cancelTerms } from '@leeward/core/scheduling/terms';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DictationField } from '@/components/dictation';
import { FailureNote } from '@/components/feedback';
import { Button, ListRow, RowGroup, Sheet, ValueRow } from '@/components/ui';
import { useCancelAppointments } from '@/hooks/appointments/useOutcomes';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { capitalized } from '@/i18n/format';
import { toast } from '@/stores/toastStore';

interface ICancelSessionsSheetProps {
    appointments: TAppointment[];
    isOpen: boolean;
    onClose: () => void;
}

/** Cancels one session or several, with one note. The note is kept if the sheet is closed and opened again. */
export function CancelSessionsSheet({ appointments, isOpen, onClose }: ICancelSessionsSheetProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const isOffline = useIsOffline();
    const cancellation = useCancelAppointments();
    const [note, setNote] = useState('');
    const count = appointments.length;
    const refundCents = appointments.reduce(
        (sum, each) => sum + cancelTerms(stateOf(each), 'provider', now).refundCents,
        0,
    );

    const close = (): void => {
        cancellation.reset();
        onClose();
    };
    const onSuccess = (): void => {
        toast.success(t('provider.cancel.done', { count }));
        setNote('');
        onClose();
    };

    return (
        <Sheet
            title={t('provider.cancel.title', { count })}
            isOpen={isOpen}
            onClose={close}
            isDismissable={!cancellation.isPending}
        >
            <RowGroup variant="panel">
                {appointments.map(({ id, client, startAt }) => (
                    <ListRow key={id} title={client.displayName} subtitle={capitalized(format.dayAndTime(startAt))} />
                ))}
                {refundCents > 0 && (
                    <ValueRow isStrong label={t('provider.cancel.refund')} value={format.exactMoney(refundCents)} />
                )}
            </RowGroup>
            <DictationField
                isOptional
                label={t('provider.cancel.note')}
                hint={t('provider.cancel.noteHint', { count })}
                value={note}
                onChangeText={setNote}
                maxLength={MAX_NOTE_LENGTH}
                editable={!cancellation.isPending}
            />
            <FailureNote error={cancellation.error} />
            <Button
                variant="danger"
                label={t('provider.cancel.confirm', { count })}
                isBusy={cancellation.isPending}
                isDisabled={isOffline}
                onPress={() =>
                    cancellation.mutate({ appointmentIds: appointments.map(({ id }) => id), note }, { onSuccess })
                }
            />
            <Button
                variant="ghost"
                label={t('provider.cancel.keep', { count })}
                isDisabled={cancellation.isPending}
                onPress={close}
            />
        </Sheet>
    );
}
