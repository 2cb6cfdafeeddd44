import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { EmptyState, QueryView } from '@/components/feedback';
import { ScreenTitle } from '@/components/shell';
import { Button } from '@/components/ui';
import { useJournalEntries, useJournalSync } from '@/hooks/journal/useJournal';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { DiskFullNote } from './DiskFullNote';
import { DraftRows } from './DraftRows';
import { EntryBrowser } from './EntryBrowser';

export function JournalScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { entries } = useJournalEntries();
    const { failureCount, refetch } = useJournalSync();

    return (
        <AppScreen isScrollable={false} offlineMessage={t('journal.offline')}>
            <ScreenTitle
                title={t('journal.title')}
                action={
                    <Button
                        size="sm"
                        icon={Plus}
                        label={t('journal.newEntry')}
                        onPress={() => navigation.navigate('NewEntry')}
                    />
                }
            />
            <DiskFullNote />
            {!entries?.length && <DraftRows />}
            <QueryView
                query={{ data: entries, isError: failureCount > 0, refetch }}
                isEmpty={({ length }) => length === 0}
                empty={<EmptyState icon={NotebookPen} title={t('journal.emptyTitle')} body={t('journal.emptyBody')} />}
            >
                {(all) => <EntryBrowser entries={all} />}
            </QueryView>
        </AppScreen>
    );
}
