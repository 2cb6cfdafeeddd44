import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import type { IShownEntry } from '@/hooks/journal/useJournal';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';

import { EntryList } from './EntryList';
import { ActiveFilters, FilterSheet } from './Filters';

export function EntryBrowser({ entries }: { entries: IShownEntry[] }): ReactElement {
    const { t } = useTranslation();
    const filter = useJournalFilter(entries);
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            <View className="flex-row items-center gap-2">
                <TextField
                    label={t('journal.list.search')}
                    isLabelHidden
                    placeholder={t('journal.list.search')}
                    icon={Search}
                    enterKeyHint="search"
                    autoComplete="off"
                    autoCorrect={false}
                    value={filter.search}
                    onChangeText={(search) => filter.change({ search })}
                    className="flex-1"
                />
                <IconButton
                    icon={ListFilter}
                    tone="accent"
                    label={t('journal.filter.title')}
                    onPress={() => setIsChoosing(true)}
                />
            </View>
            <ActiveFilters filter={filter} />
            <EntryList entries={filter.found} isFiltered={filter.isActive} />
            <FilterSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} filter={filter} entries={entries} />
        </>
    );
}
