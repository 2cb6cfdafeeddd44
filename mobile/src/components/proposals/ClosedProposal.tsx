import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusChip, useSessionWords } from '@/components/appointments';
import { Button, Note, useAnnouncement } from '@/components/ui';
import { useActivity } from '@/hooks/appointments/useAppointments';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface IClosedProposalProps {
    appointment: TAppointment;
    expiresAt: string;
    onDone: () => void;
}

/** Takes the place of a proposal that ended while the client was reading it. */
export function ClosedProposal({ appointment, expiresAt, onDone }: IClosedProposalProps): ReactElement {
    const { t } = useTranslation();
    const when = useFormat().dayAndTime(appointment.startAt);
    const name = useSessionWords().firstName(appointment.provider);
    const hasExpired = useNow() >= Date.parse(expiresAt);
    const wasWithdrawn = useActivity(appointment.id).data?.history[0]?.kind === 'proposal_withdrawn';
    const title = wasWithdrawn
        ? t('proposals.withdrawnBy', { name })
        : t(hasExpired ? 'proposals.expired' : 'proposals.closed');
    useAnnouncement(title);

    return (
        <>
            <View role="alert">
                {isOpen(appointment) ? (
                    <Note title={title}>{t('proposals.sessionIs', { when })}</Note>
                ) : (
                    <Note title={title} action={<StatusChip status={appointment.status} />} />
                )}
            </View>
            <Button label={t('common.done')} onPress={onDone} />
        </>
    );
}
