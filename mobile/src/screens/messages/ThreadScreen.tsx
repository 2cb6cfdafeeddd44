import type { TThread } from '@leeward/core/messaging/schemas';
import Info from 'lucide-react-native/icons/info';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { CallClinicButton } from '@/components/booking/CallClinicButton';
import { Banner, EmptyState, QueryView, SkeletonList } from '@/components/feedback';
import { Note } from '@/components/ui';
import { useMessages } from '@/hooks/messages/useMessages';
import { useOutbox } from '@/hooks/messages/useOutbox';
import { useThreads } from '@/hooks/messages/useThreads';
import { useUser } from '@/hooks/useUser';
import type { TScreenProps } from '@/navigation/types';
import { ChartButton } from '@/screens/clients/ChartButton';

import { AwayHint } from './AwayHint';
import { Composer } from './Composer';
import { useThreadName } from './ThreadAvatar';
import { PhotoChoiceProvider } from './assistant/PhotoChoice';
import { MessageList } from './list/MessageList';

function Conversation({ thread }: { thread: TThread }): ReactElement {
    const { t } = useTranslation();
    const isClient = useUser().role === 'client';
    const name = useThreadName(thread);
    const query = useMessages(thread.id);
    const outbox = useOutbox(thread, query.data);

    const footer = thread.isOpen ? (
        <>
            {isClient && thread.kind === 'provider' && <AwayHint />}
            <Composer thread={thread} outbox={outbox} />
        </>
    ) : (
        <Note title={t('messages.closedTitle')} action={<CallClinicButton />}>
            {t('messages.closedBody')}
        </Note>
    );

    return (
        <PhotoChoiceProvider onPick={outbox.photo.pick}>
            <AppScreen
                title={name}
                headerRight={!isClient && <ChartButton clientId={thread.clientId} />}
                banner={
                    isClient &&
                    thread.isOpen && <Banner tone="info" icon={Info} message={t(`messages.caution.${thread.kind}`)} />
                }
                offlineMessage={t('messages.offline')}
                isScrollable={false}
                hasGutter={!query.data}
                className={query.data && 'pt-0'}
                footer={footer}
                footerVariant="bar"
            >
                <QueryView query={query}>
                    {(messages) => <MessageList thread={thread} messages={messages} paging={query} outbox={outbox} />}
                </QueryView>
            </AppScreen>
        </PhotoChoiceProvider>
    );
}

export function ThreadScreen({ route }: TScreenProps<'Thread'>): ReactElement {
    const { t } = useTranslation();
    const query = useThreads();
    const thread = query.data?.find(({ id }) => id === route.params.id);
    if (thread) return <Conversation key={thread.id} thread={thread} />;

    const gone = <EmptyState icon={MessageCircleOff} title={t('messages.goneTitle')} body={t('messages.goneBody')} />;
    return (
        <AppScreen title={t('messages.title')}>
            <QueryView query={query}>{() => (query.isFetching ? <SkeletonList /> : gone)}</QueryView>
        </AppScreen>
    );
}
