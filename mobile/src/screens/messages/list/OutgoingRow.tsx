import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useAnnouncement } from '@/components/ui';
import type { IOutbox, IOutgoing } from '@/hooks/messages/useOutbox';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { toast } from '@/stores/toastStore';

import { Bubble } from './Bubble';
import { Footnote } from './Footnote';

interface IOutgoingRowProps {
    message: IOutgoing;
    outbox: IOutbox;
}

function Failure({ message, outbox }: IOutgoingRowProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { role } = useUser();
    const isFocused = useIsFocused();

    // The toast is for someone who has left the thread. Here it would cover Retry.
    useAnnouncement(t('messages.failed'));
    useLayoutEffect(() => {
        if (isFocused) toast.dismiss();
    }, [isFocused]);

    return (
        <>
            <Footnote icon={CircleAlert} tone="danger">
                {[t('messages.notSent'), message.refusal].filter(Boolean).join(' ')}
            </Footnote>
            {/* Only the server notices indirect crisis wording, and this message never reached it. */}
            {role === 'client' && <Footnote>{t('safety.helpNow')}</Footnote>}
            <View className="flex-row flex-wrap justify-end gap-2">
                <Button size="sm" variant="ghost" label={t('common.delete')} onPress={() => outbox.discard(message)} />
                <Button
                    size="sm"
                    variant="soft"
                    icon={RotateCw}
                    label={t('common.retry')}
                    isDisabled={isOffline}
                    onPress={() => outbox.retry(message)}
                />
            </View>
        </>
    );
}

export function OutgoingRow({ message, outbox }: IOutgoingRowProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="items-end gap-1 pt-2.5">
            <Bubble text={message.body.text} isOwn />
            {message.isSending ? (
                <Footnote icon={Clock}>{t('messages.sending')}</Footnote>
            ) : (
                <Failure message={message} outbox={outbox} />
            )}
        </View>
    );
}
