import type { TAppointment } from '@leeward/core/scheduling/schemas';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { FailureNote } from '@/components/feedback';
import { Button, Dialog, Note } from '@/components/ui';
import { useActivity } from '@/hooks/appointments/useAppointments';
import { useMarkNoShow } from '@/hooks/appointments/useOutcomes';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';

interface INoShowDialogProps {
    appointment: TAppointment;
    onClose: () => void;
}

export function NoShowDialog({ appointment, onClose }: INoShowDialogProps): ReactElement {
    const { t } = useTranslation();
    const { id, client, copayCents, paymentId, providerJoined } = appointment;
    const amount = useFormat().money(copayCents);
    const name = useSessionWords().firstName(client);
    const isOffline = useIsOffline();
    const marking = useMarkNoShow();
    const isRefunded = useActivity(id).data?.payments.some(({ chargeId }) => chargeId === paymentId);

    return (
        <Dialog
            isOpen
            onClose={onClose}
            icon={UserX}
            tone="danger"
            title={t('provider.noShow.title', { name })}
            body={t('provider.noShow.body', { name })}
            actions={
                <>
                    <Button label={t('provider.noShow.back')} onPress={onClose} />
                    <Button
                        variant="danger-soft"
                        label={t('provider.actions.markNoShow')}
                        isBusy={marking.isPending}
                        isDisabled={isOffline}
                        onPress={() => marking.mutate(id, { onSuccess: onClose })}
                    />
                </>
            }
        >
            {paymentId !== null && !isRefunded && (
                <Note>{t(providerJoined ? 'provider.noShow.kept' : 'provider.noShow.refunded', { amount })}</Note>
            )}
            <FailureNote error={marking.error} />
        </Dialog>
    );
}
