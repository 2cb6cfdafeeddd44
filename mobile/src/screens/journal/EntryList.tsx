import { DAY, DAYS_PER_WEEK } from '@leeward/core/time/units';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/feedback';
import { SectionLabel, Text, useAnnouncement } from '@/components/ui';
import { type IShownEntry, useHasUnreadEntries } from '@/hooks/journal/useJournal';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

import { DraftRows } from './DraftRows';
import { EntryCard } from './EntryCard';
import { MoodTrend } from './MoodTrend';

interface IEntryListProps {
    entries: IShownEntry[];
    isFiltered: boolean;
}

export const EntryList = memo(function EntryList({ entries, isFiltered }: IEntryListProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const hasUnread = useHasUnreadEntries();
    const tally = hasUnread ? t('journal.list.stillReading') : t('journal.list.found', { count: entries.length });
    useAnnouncement(isFiltered ? tally : undefined);

    const periodOf = ({ createdAt }: IShownEntry): string =>
        now - Date.parse(createdAt) < DAYS_PER_WEEK * DAY ? t('journal.list.pastWeek') : format.monthTitle(createdAt);

    return (
        <FlatList
            data={entries}
            keyExtractor={({ id }) => id}
            initialNumToRender={4}
            maxToRenderPerBatch={4}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerClassName="grow pb-4"
            ListHeaderComponent={
                isFiltered ? (
                    <Text role="status" variant="secondary" tone="muted" className="px-1">
                        {tally}
                    </Text>
                ) : (
                    <View className="gap-3">
                        <DraftRows />
                        <MoodTrend entries={entries} />
                    </View>
                )
            }
            ListEmptyComponent={
                hasUnread ? null : (
                    <EmptyState
                        icon={Search}
                        title={t('journal.list.noMatchTitle')}
                        body={t('journal.list.noMatchBody')}
                    />
                )
            }
            renderItem={({ item, index }) => {
                const previous = entries[index - 1];
                const period = periodOf(item);
                return (
                    <View className="gap-2 pt-3">
                        {(!previous || periodOf(previous) !== period) && <SectionLabel>{period}</SectionLabel>}
                        <EntryCard entry={item} now={now} />
                    </View>
                );
            }}
        />
    );
});
