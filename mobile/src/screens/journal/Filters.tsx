import { MOODS } from '@leeward/core/journal/schemas';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Pill, SectionLabel, Sheet, toggled } from '@/components/ui';
import { MOOD_EMOJI } from '@/constants/moods';
import type { IShownEntry } from '@/hooks/journal/useJournal';
import { type IJournalFiltering, useTagsIn } from '@/hooks/journal/useJournalFilter';

/** Rarer tags are found by searching. */
const TAGS_OFFERED = 30;

interface IFilterSheetProps {
    isOpen: boolean;
    onClose: () => void;
    filter: IJournalFiltering;
    entries: IShownEntry[];
}

export function FilterSheet({
    isOpen,
    onClose,
    filter: { moods, tags, change },
    entries,
}: IFilterSheetProps): ReactElement {
    const { t } = useTranslation();
    const offered = useTagsIn(entries).slice(0, TAGS_OFFERED);

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('journal.filter.title')}>
            <SectionLabel>{t('journal.filter.mood')}</SectionLabel>
            <View className="flex-row flex-wrap gap-2">
                {MOODS.map((mood) => (
                    <Pill
                        key={mood}
                        label={`${MOOD_EMOJI[mood]} ${t(`journal.moods.level${mood}`)}`}
                        isSelected={moods.includes(mood)}
                        onPress={() => change({ moods: toggled(moods, mood) })}
                    />
                ))}
            </View>
            {offered.length > 0 && <SectionLabel>{t('journal.filter.tags')}</SectionLabel>}
            <View className="flex-row flex-wrap gap-2">
                {offered.map((tag) => (
                    <Pill
                        key={tag}
                        label={tag}
                        isSelected={tags.includes(tag)}
                        onPress={() => change({ tags: toggled(tags, tag) })}
                    />
                ))}
            </View>
            <Button label={t('common.done')} onPress={onClose} className="mt-2" />
            <Button variant="ghost" label={t('journal.filter.clear')} onPress={() => change({ moods: [], tags: [] })} />
        </Sheet>
    );
}

export function ActiveFilters({ filter: { moods, tags, change } }: { filter: IJournalFiltering }): ReactElement | null {
    const { t } = useTranslation();
    const active = [
        ...moods.map((mood) => ({ name: t(`journal.moods.level${mood}`), without: { moods: toggled(moods, mood) } })),
        ...tags.map((tag) => ({ name: tag, without: { tags: toggled(tags, tag) } })),
    ];
    if (active.length === 0) return null;

    return (
        <View className="flex-row flex-wrap gap-2">
            {active.map(({ name, without }) => (
                <Pill
                    key={name}
                    variant="soft"
                    label={name}
                    trailingIcon={X}
                    accessibilityLabel={t('journal.filter.remove', { name })}
                    onPress={() => change(without)}
                />
            ))}
        </View>
    );
}
