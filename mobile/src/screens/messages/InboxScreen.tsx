import type { TThread } from '@leeward/core/messaging/schemas';
import { matchesSearch } from '@leeward/core/text/search';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { EmptyState, QueryView } from '@/components/feedback';
import { OpenFlags } from '@/components/safety/OpenFlags';
import { ScreenTitle } from '@/components/shell';
import { NoMatches, RowGroup, SectionLabel } from '@/components/ui';
import { useThreads } from '@/hooks/messages/useThreads';
import { useNow } from '@/hooks/useNow';
import { ClientSearch } from '@/screens/clients/ClientSearch';

import { ThreadRow } from './ThreadRow';

const SECTIONS = ['unread', 'read', 'unused'] as const;

function sectionOf({ unreadCount, lastMessage }: TThread): (typeof SECTIONS)[number] {
    if (unreadCount > 0) return 'unread';
    return lastMessage ? 'read' : 'unused';
}

function Inbox({ threads }: { threads: TThread[] }): ReactElement {
    const { t } = useTranslation();
    const now = useNow();
    const [search, setSearch] = useState('');
    const found = threads.filter(({ client }) => matchesSearch(client.displayName, search));
    const sections = SECTIONS.map((name) => ({ name, members: found.filter((thread) => sectionOf(thread) === name) }));

    return (
        <>
            <ClientSearch value={search} onChange={setSearch} />
            {sections
                .filter(({ members }) => members.length > 0)
                .map(({ name, members }) => (
                    <Fragment key={name}>
                        <SectionLabel>{t(`messages.inbox.${name}`)}</SectionLabel>
                        <RowGroup>
                            {members.map((thread) => (
                                <ThreadRow key={thread.id} thread={thread} now={now} />
                            ))}
                        </RowGroup>
                    </Fragment>
                ))}
            {found.length === 0 && <NoMatches />}
        </>
    );
}

export function InboxScreen(): ReactElement {
    const { t } = useTranslation();
    const query = useThreads();
    const empty = (
        <EmptyState icon={MessageCircle} title={t('messages.inbox.emptyTitle')} body={t('messages.inbox.emptyBody')} />
    );

    return (
        <AppScreen onRefresh={query.refetch} offlineMessage={t('messages.offline')}>
            <ScreenTitle title={t('messages.title')} />
            <OpenFlags />
            <QueryView query={query} isEmpty={(threads) => threads.length === 0} empty={empty}>
                {(threads) => <Inbox threads={threads} />}
            </QueryView>
        </AppScreen>
    );
}
