import type { TMessage, TThread } from '@leeward/core/messaging/schemas';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useAnnouncement } from '@/components/ui';
import type { IOutbox } from '@/hooks/messages/useOutbox';
import { useIsInView, useReadMarks } from '@/hooks/messages/useReadMarks';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { Links, Suggestions } from '@/screens/messages/assistant/Actions';

import { BottomUpList } from './BottomUpList';
import { MessageRow } from './MessageRow';
import { Opening } from './Opening';
import { OutgoingRow } from './OutgoingRow';
import type { IBottomUpList } from './bottomUpListProps';

interface IMessageListProps {
    thread: TThread;
    /** Newest first. */
    messages: TMessage[];
    paging: { hasNextPage: boolean; isFetching: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
    outbox: IOutbox;
}

export function MessageList({ thread, messages, paging, outbox }: IMessageListProps): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    const now = useNow();
    const list = useRef<IBottomUpList>(null);
    const [latest] = messages;
    const isAssistant = thread.kind === 'assistant';
    const isSending = outbox.photo.isBusy || outbox.outgoing.some((message) => message.isSending);

    useReadMarks(thread.id, messages);
    useAnnouncement(useIsInView() && latest?.author !== role ? (latest?.text ?? undefined) : undefined);
    useEffect(() => {
        if (isSending) list.current?.scrollToBottom();
    }, [isSending]);

    // It would cancel a refresh that is under way, and with it a new message.
    const showEarlier = (): void => {
        if (paging.hasNextPage && !paging.isFetching) paging.fetchNextPage();
    };

    return (
        <View role="log" aria-label={t('messages.title')} className="flex-1">
            <BottomUpList
                ref={list}
                items={messages}
                onTopReached={showEarlier}
                top={
                    paging.hasNextPage ? (
                        <Button
                            variant="link"
                            label={t('messages.earlier')}
                            isBusy={paging.isFetchingNextPage}
                            onPress={showEarlier}
                        />
                    ) : (
                        <Opening thread={thread} />
                    )
                }
                bottom={
                    <View className="pb-3">
                        {outbox.outgoing.map((message) => (
                            <OutgoingRow key={message.body.id} message={message} outbox={outbox} />
                        ))}
                        {isAssistant && <Suggestions actions={latest?.actions ?? []} outbox={outbox} />}
                    </View>
                }
                renderItem={(item, index) => (
                    <MessageRow
                        message={item}
                        previous={messages[index + 1]}
                        next={messages[index - 1]}
                        now={now}
                        hasReadMarks={!isAssistant}
                    >
                        {item.actions.length > 0 && <Links actions={item.actions} outbox={outbox} />}
                    </MessageRow>
                )}
            />
        </View>
    );
}
