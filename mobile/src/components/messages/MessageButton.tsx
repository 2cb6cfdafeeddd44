import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { IconButton } from '@/components/ui';
import { useThreads } from '@/hooks/messages/useThreads';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Draws nothing unless `to` is the user's provider, or one of their clients. */
export function MessageButton({ to }: { to: { id: string; displayName: string } }): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { firstName } = useSessionWords();
    const user = useUser();
    const clientId = user.provider?.id === to.id ? user.id : to.id;
    const thread = useThreads().data?.find((each) => each.kind === 'provider' && each.clientId === clientId);
    if (!thread) return null;

    return (
        <IconButton
            icon={MessageCircle}
            tone="accent"
            label={t('messages.writeTo', { name: firstName(to) })}
            onPress={() => navigation.navigate('Thread', { id: thread.id })}
        />
    );
}
