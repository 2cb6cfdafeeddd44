import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNote } from '@/components/feedback';
import { Button, Dialog, Note } from '@/components/ui';
import { useOtherPerson } from '@/components/video/useOtherPerson';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { useEndSession } from '@/hooks/video/useSession';

import type { ISceneProps } from './scene';

/** Either can leave and come back. Only the provider can end the session for both. */
export function LeaveDialog({ appointment, room, onClose }: ISceneProps & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    const { name } = useOtherPerson(appointment);
    const isOffline = useIsOffline();
    const ending = useEndSession();
    const canEnd = role === 'provider';

    const go = (closure: 'left' | 'ended'): void => {
        room.port?.leave();
        room.dispatch({ type: 'closed', closure });
    };
    const actions = (
        <>
            <Button label={t('video.leave.stay')} onPress={onClose} />
            {canEnd && (
                <Button
                    variant="danger-soft"
                    label={t('video.leave.end')}
                    isBusy={ending.isPending}
                    isDisabled={isOffline}
                    onPress={() => ending.mutate(appointment.id, { onSuccess: () => go('ended') })}
                />
            )}
            <Button
                variant={canEnd ? 'ghost' : 'danger-soft'}
                label={t(`video.leave.${role}.leave`)}
                onPress={() => go('left')}
            />
        </>
    );

    return (
        <Dialog
            isOpen
            onClose={onClose}
            icon={PhoneOff}
            tone="danger"
            title={t(`video.leave.${role}.title`)}
            body={t(`video.leave.${role}.body`)}
            actions={actions}
        >
            {canEnd && !appointment.clientJoined && <Note tone="warning">{t('video.leave.neverCame', { name })}</Note>}
            {canEnd && <FailureNote error={ending.error} />}
        </Dialog>
    );
}
