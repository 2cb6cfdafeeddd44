import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useUnreadCount } from '@/hooks/messages/useThreads';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';

/** Each role gives the tab its own screen. */
export const messagesTab = {
    path: 'messages',
    title: 'messages.title',
    icon: MessageCircle,
    useBadge: useUnreadCount,
} as const;

export const threadScreen = { component: ThreadScreen, path: 'messages/:id', title: 'messages.title' } as const;
