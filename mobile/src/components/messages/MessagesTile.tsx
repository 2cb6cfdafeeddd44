import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/app';
import { Badge } from '@/components/ui';
import { useThreads } from '@/hooks/messages/useThreads';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MessagesTile(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const unread = useThreads().data?.find(({ unreadCount }) => unreadCount > 0);

    return (
        <HomeTile
            icon={MessageCircle}
            title={t('messages.title')}
            subtitle={unread ? t('messages.unread', { count: unread.unreadCount }) : t('messages.tile')}
            accessory={unread && <Badge count={unread.unreadCount} />}
            onPress={() =>
                unread
                    ? navigation.navigate('Thread', { id: unread.id })
                    : navigation.navigate('Tabs', { screen: 'Messages' })
            }
        />
    );
}
