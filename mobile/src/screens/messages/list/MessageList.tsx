import type { TMessage, TThread } from '@leeward/core/messaging/schemas';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button, useAnnouncement } from '@/components/ui';
import type { IOutbox } from '@/hooks/messages/useOutbox';
import { useIsInView, useReadMarks } from '@/hooks/messages/useReadMarks';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { Links, Suggestions } from '@/screens/messages/assistant/Actions';

import { MessageRow } from './MessageRow';
import { Opening } from './Opening';
import { OutgoingRow } from './OutgoingRow';

interface IMessageListProps {
    thread: TThread;
    /** Newest first. */
    messages: TMessage[];
    paging: { hasNextPage: boolean; isFetching: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
    outbox: IOutbox;
}

/** The list is inverted, so that it opens on the newest message: its header is at the bottom. */
export function MessageList({ thread, messages, paging, outbox }: IMessageListProps): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    const now = useNow();
    const list = useRef<FlatList<TMessage>>(null);
    const [latest] = messages;
    const isAssistant = thread.kind === 'assistant';
    const isSending = outbox.photo.isBusy || outbox.outgoing.some((message) => message.isSending);

    useReadMarks(thread.id, messages);
    useAnnouncement(useIsInView() && latest?.author !== role ? (latest?.text ?? undefined) : undefined);
    useEffect(() => {
        if (isSending) list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [isSending]);

    // It would cancel a refresh that is under way, and with it a new message.
    const showEarlier = (): void => {
        if (paging.hasNextPage && !paging.isFetching) paging.fetchNextPage();
    };

    return (
        <View role="log" aria-label={t('messages.title')} className="flex-1">
            <FlatList
                ref={list}
                inverted
                tabIndex={0}
                data={messages}
                keyExtractor={({ id }) => id}
                initialNumToRender={15}
                windowSize={7}
                keyboardShouldPersistTaps="handled"
                onEndReached={showEarlier}
                contentContainerClassName="grow justify-end px-4"
                ListFooterComponent={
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
                ListHeaderComponent={
                    <View className="pb-3">
                        {outbox.outgoing.map((message) => (
                            <OutgoingRow key={message.body.id} message={message} outbox={outbox} />
                        ))}
                        {isAssistant && <Suggestions actions={latest?.actions ?? []} outbox={outbox} />}
                    </View>
                }
                renderItem={({ item, index }) => (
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
