import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { EmptyState, QueryView } from '@/components/feedback';
import { useJournalDrafts, useJournalEntries, useJournalSync } from '@/hooks/journal/useJournal';
import { useTagsIn } from '@/hooks/journal/useJournalFilter';
import type { TScreenProps } from '@/navigation/types';

import { EntryEditor, type IOpenedEntry } from './EntryEditor';

export function EntryScreen({ route }: TScreenProps<'NewEntry' | 'JournalEntry'>): ReactElement {
    const { t } = useTranslation();
    const id = route.params?.id;
    const { entries, hasUnread } = useJournalEntries();
    const { failureCount, refetch } = useJournalSync();
    const drafts = useJournalDrafts();
    const knownTags = useTagsIn(entries);

    // Once open, the editor stays, even if a sync then takes the entry away.
    const [opened, setOpened] = useState<IOpenedEntry>();
    if (opened) return <EntryEditor {...opened} knownTags={knownTags} />;

    const entry = entries?.find((each) => each.id === id);
    const draft = drafts?.find(({ base }) => base?.id === id);
    if (drafts && (id === undefined || entry || (draft && !hasUnread))) setOpened({ entry, draft });

    return (
        <AppScreen title={t('journal.entry')}>
            <QueryView query={{ data: hasUnread ? undefined : drafts && entries, isError: failureCount > 0, refetch }}>
                {() => (
                    <EmptyState
                        icon={NotebookPen}
                        title={t('journal.editor.goneTitle')}
                        body={t('journal.editor.goneBody')}
                    />
                )}
            </QueryView>
        </AppScreen>
    );
}
