import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Text, useRoom } from '@/components/ui';
import { MOOD_EMOJI } from '@/constants/moods';
import type { IShownEntry } from '@/hooks/journal/useJournal';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { openingOf } from './openingOf';

function SyncChip({ entry }: { entry: IShownEntry }): ReactElement | null {
    const { t } = useTranslation();
    if (entry.refusal) return <Chip tone="danger" icon={CloudAlert} label={t('journal.list.refused')} />;
    if (entry.isPending) return <Chip tone="warning" icon={CloudUpload} label={t('journal.list.pending')} />;
    return entry.isConflict ? <Chip tone="accent" icon={Copy} label={t('journal.list.conflict')} /> : null;
}

export const EntryCard = memo(function EntryCard({ entry, now }: { entry: IShownEntry; now: number }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const { id, title, body, mood, tags, createdAt } = entry;
    const { isCramped } = useRoom();
    const opening = openingOf(body);

    return (
        <Card onPress={() => navigation.navigate('JournalEntry', { id })} className="gap-2">
            <View className="flex-row items-center gap-3">
                <View
                    role="img"
                    aria-label={t(`journal.moods.level${mood}`)}
                    className="size-10 items-center justify-center rounded-full bg-warning-soft"
                >
                    <Text variant="heading" isHeading={false} maxFontSizeMultiplier={1}>
                        {MOOD_EMOJI[mood]}
                    </Text>
                </View>
                <View className="flex-1">
                    <Text weight="semibold" numberOfLines={2}>
                        {title.trim() || t(`journal.moods.level${mood}`)}
                    </Text>
                    <Text variant="secondary" tone="muted">
                        {format.relativeDayAndTime(createdAt, now)}
                    </Text>
                </View>
                {!isCramped && <SyncChip entry={entry} />}
            </View>
            {isCramped && <SyncChip entry={entry} />}
            {!!opening && (
                <Text variant="secondary" numberOfLines={2}>
                    {opening}
                </Text>
            )}
            {tags.length > 0 && (
                <View className="flex-row flex-wrap gap-1.5">
                    {tags.map((tag) => (
                        <Chip key={tag} label={tag} />
                    ))}
                </View>
            )}
        </Card>
    );
});
