import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeChange, useSessionWords } from '@/components/appointments';
import { ExpiryNote } from '@/components/proposals/ExpiryNote';
import { Button, Card, Text } from '@/components/ui';
import { usePendingProposal } from '@/hooks/appointments/usePendingProposal';
import { useWithdrawProposal } from '@/hooks/appointments/useProposals';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

export function PendingProposal({ appointment }: { appointment: TAppointment }): ReactElement | null {
    const { t } = useTranslation();
    const name = useSessionWords().firstName(appointment.client);
    const isOffline = useIsOffline();
    const withdrawal = useWithdrawProposal();
    const proposal = usePendingProposal(appointment);
    if (!proposal) return null;

    // Toasts, because this card is gone if the client answered first.
    const withdraw = (): void =>
        withdrawal.mutate(proposal.id, {
            onSuccess: () => toast.success(t('proposals.withdrawDone')),
            onError: ({ message }) => toast.error(message),
        });

    return (
        <Card className="gap-3">
            <Text variant="subheading" isHeading>
                {t('proposals.waiting', { name })}
            </Text>
            <TimeChange
                variant="proposed"
                from={appointment.startAt}
                to={proposal.proposedStartAt}
                durationMin={appointment.durationMin}
            />
            <ExpiryNote expiresAt={proposal.expiresAt}>{t('proposals.held')}</ExpiryNote>
            <Button
                variant="outline"
                label={t('proposals.withdraw')}
                isBusy={withdrawal.isPending}
                isDisabled={isOffline}
                onPress={withdraw}
            />
        </Card>
    );
}
