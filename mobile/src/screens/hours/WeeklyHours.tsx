import { weekdayBlocks, withNextBlock } from '@leeward/core/scheduling/hourEdits';
import type { TBlock, THours } from '@leeward/core/scheduling/hours';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback';
import { Button, IconButton, RowGroup, SectionLabel, Text, Touchable, useRoom } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { capitalized } from '@/i18n/format';

import { type IWeekdayDraft, WeekdaySheet } from './WeekdaySheet';
import { useDraft } from './useDraft';
import { useHoursText } from './useHoursText';
import { WEEK } from './week';

const WEEKDAY_WIDTH = 44;
const MONDAY_TO_FRIDAY: IWeekdayDraft = { weekday: 1, blocks: withNextBlock([]), copyTo: [2, 3, 4, 5] };

interface IWeekdayRowProps {
    weekday: number;
    blocks: TBlock[];
    onEdit: (blocks: TBlock[]) => void;
}

function WeekdayRow({ weekday, blocks, onEdit }: IWeekdayRowProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { spellBlock } = useHoursText();
    const isOffline = useIsOffline();
    const { fontScale } = useRoom();
    const day = format.weekdayName(weekday);

    return (
        <View className="min-h-13 flex-row items-center gap-1 py-1">
            <View style={{ minWidth: WEEKDAY_WIDTH * fontScale }}>
                <Text weight="semibold">{capitalized(format.weekdayName(weekday, 'short'))}</Text>
            </View>
            <View className="flex-1 flex-row flex-wrap gap-x-1.5">
                {blocks.length === 0 && (
                    <Text variant="secondary" tone="muted">
                        {t('hours.unavailable')}
                    </Text>
                )}
                {blocks.map((block) => (
                    <Touchable
                        key={block.startMinute}
                        aria-label={`${day}, ${spellBlock(block)}`}
                        disabled={isOffline}
                        onPress={() => onEdit(blocks)}
                        className="max-w-full justify-center py-0.5"
                    >
                        <View className="rounded-xl bg-accent-soft px-2.5 py-1.75">
                            <Text variant="secondary" weight="semibold" tone="accent">
                                {spellBlock(block)}
                            </Text>
                        </View>
                    </Touchable>
                ))}
            </View>
            <IconButton
                icon={Plus}
                color="accent"
                label={t('hours.addOn', { day })}
                isDisabled={isOffline}
                onPress={() => onEdit(withNextBlock(blocks))}
                className="-mr-2"
            />
        </View>
    );
}

export function WeeklyHours({ hours }: { hours: THours }): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const draft = useDraft(MONDAY_TO_FRIDAY);

    return (
        <>
            {hours.blocks.length === 0 && (
                <EmptyState
                    isCompact
                    icon={Clock}
                    title={t('hours.emptyTitle')}
                    body={t('hours.emptyBody')}
                    action={
                        <Button
                            label={t('hours.setWeek')}
                            isDisabled={isOffline}
                            onPress={() => draft.open(MONDAY_TO_FRIDAY)}
                        />
                    }
                />
            )}
            <SectionLabel>{t('hours.everyWeek')}</SectionLabel>
            <RowGroup>
                {WEEK.map((weekday) => (
                    <WeekdayRow
                        key={weekday}
                        weekday={weekday}
                        blocks={weekdayBlocks(hours, weekday)}
                        onEdit={(blocks) => draft.open({ weekday, blocks, copyTo: [] })}
                    />
                ))}
            </RowGroup>
            <WeekdaySheet draft={draft} />
        </>
    );
}
