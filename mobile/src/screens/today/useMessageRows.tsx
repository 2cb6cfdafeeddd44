import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useThreads, useUnreadCount } from '@/hooks/messages/useThreads';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function useMessageRows(): ReactElement[] {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const count = useUnreadCount();
    const [first, ...others] = useThreads().data?.filter(({ unreadCount }) => unreadCount > 0) ?? [];
    if (!first) return [];

    return [
        <ListRow
            key="messages"
            title={t('messages.unreadMessages', { count })}
            subtitle={
                others.length > 0
                    ? t('messages.fromSeveral', { clients: others.length + 1 })
                    : t('messages.fromOne', { name: first.client.displayName })
            }
            leading={<IconTile icon={MessageCircle} />}
            onPress={() =>
                others.length > 0
                    ? navigation.navigate('Tabs', { screen: 'Messages' })
                    : navigation.navigate('Thread', { id: first.id })
            }
        />,
    ];
}
