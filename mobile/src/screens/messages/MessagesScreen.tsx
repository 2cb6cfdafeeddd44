import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { Pane, Panes, ScreenTitle } from '@/components/shell';
import { Hint, Note, RowGroup, SectionLabel } from '@/components/ui';
import { useThreads } from '@/hooks/messages/useThreads';
import { useNow } from '@/hooks/useNow';

import { AwayHint } from './AwayHint';
import { ThreadRow } from './ThreadRow';

export function MessagesScreen(): ReactElement {
    const { t } = useTranslation();
    const query = useThreads();
    const now = useNow();
    const [provider, assistant] = ['provider', 'assistant'].map((kind) =>
        query.data?.find((thread) => thread.kind === kind),
    );

    return (
        <AppScreen onRefresh={query.refetch} offlineMessage={t('messages.offline')}>
            <ScreenTitle title={t('messages.title')} />
            <QueryView query={query}>
                {() => (
                    <Panes>
                        <Pane>
                            <SectionLabel>{t('messages.yourProvider')}</SectionLabel>
                            <RowGroup>{provider && <ThreadRow thread={provider} now={now} />}</RowGroup>
                            <AwayHint />
                        </Pane>
                        <Pane>
                            <SectionLabel>{t('assistant.section')}</SectionLabel>
                            <RowGroup>{assistant && <ThreadRow thread={assistant} now={now} />}</RowGroup>
                            <Hint icon={Lock}>{t('assistant.private')}</Hint>
                        </Pane>
                    </Panes>
                )}
            </QueryView>
            <Note icon={LifeBuoy} title={t('crisis.notForEmergencies')} className="mt-auto">
                {t('safety.helpNow')}
            </Note>
        </AppScreen>
    );
}
