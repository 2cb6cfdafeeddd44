import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Text } from '@/components/ui';
import { useJournalDrafts } from '@/hooks/journal/useJournal';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { openingOf } from './openingOf';

export function DraftRows(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const drafts = useJournalDrafts();
    if (!drafts?.length) return null;

    return (
        <RowGroup tone="accent">
            {drafts.map(({ base, content }) => (
                <ListRow
                    key={base?.id ?? 'new'}
                    icon={PencilLine}
                    title={t('journal.list.draft')}
                    onPress={() =>
                        base ? navigation.navigate('JournalEntry', { id: base.id }) : navigation.navigate('NewEntry')
                    }
                >
                    <Text variant="secondary" tone="muted" numberOfLines={1}>
                        {openingOf(content.title || content.body)}
                    </Text>
                </ListRow>
            ))}
        </RowGroup>
    );
}
