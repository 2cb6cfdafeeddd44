import {
    dateRanges,
    dayCount,
    type IDateHours,
    withoutDates,
    withoutPastDates,
} from '@leeward/core/scheduling/hourEdits';
import type { THours } from '@leeward/core/scheduling/hours';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, IconTile, ListRow, Note, RowGroup, SectionLabel } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { capitalized } from '@/i18n/format';

import { DatesSheet, type IDatesDraft } from './DatesSheet';
import { useDraft } from './useDraft';
import { useHoursText } from './useHoursText';
import { useSaveHours } from './useSaveHours';

function DatesRow({ dates, onEdit }: { dates: IDateHours; onEdit: () => void }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { spellBlock } = useHoursText();
    const isOffline = useIsOffline();
    const { save, isSaving, failure } = useSaveHours();
    const { from, to, blocks } = dates;
    const isOff = blocks.length === 0;
    const title = capitalized(from === to ? format.longDay(from) : `${format.shortDay(from)} – ${format.shortDay(to)}`);

    return (
        <View>
            <View className="flex-row items-center">
                <ListRow
                    title={title}
                    subtitle={
                        isOff ? t('hours.dates.daysOff', { count: dayCount(dates) }) : blocks.map(spellBlock).join(', ')
                    }
                    leading={
                        <IconTile icon={isOff ? CalendarOff : CalendarClock} tone={isOff ? 'warning' : 'accent'} />
                    }
                    hasChevron={false}
                    isDisabled={isOffline || isSaving}
                    onPress={onEdit}
                    className="flex-1"
                />
                <IconButton
                    icon={Trash}
                    color="muted"
                    label={t('hours.remove', { what: title })}
                    isDisabled={isOffline || isSaving}
                    onPress={() => save((hours) => withoutDates(hours, dates))}
                    className="-mr-2"
                />
            </View>
            {!!failure && (
                <Note tone="danger" title={t('hours.notSaved')} className="mb-3">
                    {failure.message}
                </Note>
            )}
        </View>
    );
}

export function DateHours({ hours }: { hours: THours }): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const today = useFormat().dateOf(useNow());
    const todayOff: IDatesDraft = { from: today, to: today, blocks: [] };
    const draft = useDraft(todayOff);
    const ranges = dateRanges(withoutPastDates(hours, today));

    return (
        <>
            <SectionLabel>{t('hours.dates.section')}</SectionLabel>
            {ranges.length > 0 && (
                <RowGroup>
                    {ranges.map((dates) => (
                        <DatesRow
                            key={dates.from}
                            dates={dates}
                            onEdit={() => draft.open({ ...dates, replaces: dates, hasOwnEnd: dates.to !== dates.from })}
                        />
                    ))}
                </RowGroup>
            )}
            <Button
                variant="soft"
                icon={Plus}
                label={t('hours.dates.add')}
                isDisabled={isOffline}
                onPress={() => draft.open(todayOff)}
            />
            <DatesSheet draft={draft} usualHours={hours} today={today} />
        </>
    );
}
