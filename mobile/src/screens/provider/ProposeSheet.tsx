import { proposalExpiresAt } from '@leeward/core/scheduling/deadlines';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeChange, useSessionWords } from '@/components/appointments';
import { FailureNote } from '@/components/feedback';
import { ExpiryNote } from '@/components/proposals/ExpiryNote';
import { Avatar, Button, ListRow, Sheet } from '@/components/ui';
import { useProposeTime } from '@/hooks/appointments/useProposals';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

interface IProposeSheetProps {
    appointment: TAppointment;
    proposedStartAt: string;
    isOpen: boolean;
    onClose: () => void;
    onSent: () => void;
}

export function ProposeSheet({
    appointment,
    proposedStartAt,
    isOpen,
    onClose,
    onSent,
}: IProposeSheetProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const isOffline = useIsOffline();
    const proposing = useProposeTime();
    const { id, client, type, startAt, durationMin } = appointment;

    const close = (): void => {
        proposing.reset();
        onClose();
    };
    const onSuccess = (): void => {
        toast.success(t('proposals.sent', { name: words.firstName(client) }));
        onSent();
    };

    return (
        <Sheet title={t('proposals.confirmTitle')} isOpen={isOpen} onClose={close} isDismissable={!proposing.isPending}>
            <ListRow
                leading={<Avatar name={client.displayName} />}
                title={client.displayName}
                subtitle={`${words.typeAndLength(type)} · ${format.zoneName(proposedStartAt)}`}
                className="py-0"
            />
            <TimeChange variant="proposed" from={startAt} to={proposedStartAt} durationMin={durationMin} />
            <ExpiryNote expiresAt={proposalExpiresAt(Date.parse(startAt), Date.parse(proposedStartAt))}>
                {t('proposals.held')}
            </ExpiryNote>
            <FailureNote error={proposing.error} />
            <Button
                label={t('proposals.send')}
                isBusy={proposing.isPending}
                isDisabled={isOffline}
                onPress={() => proposing.mutate({ appointmentId: id, proposedStartAt }, { onSuccess })}
            />
            <Button
                variant="ghost"
                label={t('proposals.pickAnother')}
                isDisabled={proposing.isPending}
                onPress={close}
            />
        </Sheet>
    );
}
