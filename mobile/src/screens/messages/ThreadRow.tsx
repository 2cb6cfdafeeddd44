import type { TThread } from '@leeward/core/messaging/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text, Touchable, useRoom } from '@/components/ui';
import { useOutgoing } from '@/hooks/messages/useOutbox';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ThreadAvatar, useThreadName } from './ThreadAvatar';

export function ThreadRow({ thread, now }: { thread: TThread; now: number }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const format = useFormat();
    const user = useUser();
    const { hasLargeText } = useRoom();
    const name = useThreadName(thread);
    const { id, kind, lastMessage: last, unreadCount } = thread;
    const hasFailed = useOutgoing().some(
        ({ body, isSending }) => body.threadId === id && body.id !== last?.id && !isSending,
    );
    const isUnread = unreadCount > 0;

    const said = last ? (last.text ?? t('messages.photo')).replace(/\s+/g, ' ') : t(`messages.unused.${kind}`);
    const preview = last?.senderId === user.id ? t('messages.youSaid', { said }) : said;
    const previewTone = isUnread ? 'foreground' : 'muted';

    return (
        <Touchable onPress={() => navigation.navigate('Thread', { id })} className="flex-row items-center gap-3 py-3.5">
            {!hasLargeText && <ThreadAvatar thread={thread} />}
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                    <Text weight={isUnread ? 'bold' : 'semibold'} className="shrink">
                        {name}
                    </Text>
                    {last && (
                        <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
                            {format.dateOf(last.sentAt) === format.dateOf(now)
                                ? format.time(last.sentAt)
                                : format.relativeDay(last.sentAt, now)}
                        </Text>
                    )}
                </View>
                <View className="flex-row items-center gap-2">
                    <Text
                        variant="secondary"
                        tone={hasFailed ? 'danger' : previewTone}
                        numberOfLines={2}
                        className="flex-1"
                    >
                        {hasFailed ? t('messages.failed') : preview}
                    </Text>
                    {isUnread && (
                        <View role="img" aria-label={t('messages.unread', { count: unreadCount })}>
                            <Badge count={unreadCount} />
                        </View>
                    )}
                </View>
            </View>
        </Touchable>
    );
}
