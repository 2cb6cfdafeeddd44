import type { TSlots } from '@leeward/core/scheduling/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/feedback';
import { Button, Sheet, Skeleton } from '@/components/ui';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';

import { DayStrip } from './DayStrip';
import { DayTimes } from './DayTimes';

/** The server counts each day's slots, so they are cut from the list without any zone arithmetic. */
function startsOn(date: string, { days, slots }: TSlots): string[] {
    const countOf = (some: TSlots['days']): number => some.reduce((sum, { count }) => sum + count, 0);
    return slots.slice(countOf(days.filter((day) => day.date < date)), countOf(days.filter((day) => day.date <= date)));
}

function PickerSkeleton(): ReactElement {
    const { t } = useTranslation();
    const row = (length: number, className: string): ReactElement => (
        <View className="flex-row gap-2">
            {Array.from({ length }, (_, index) => (
                <Skeleton key={index} className={className} />
            ))}
        </View>
    );
    return (
        <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
            <Skeleton className="mt-3.5 mb-2.5 h-6 w-36" />
            {row(6, 'h-18 flex-1 rounded-panel')}
            <Skeleton className="my-3 h-4 w-56" />
            {row(3, 'h-11 flex-1 rounded-card')}
            {row(3, 'h-11 flex-1 rounded-card')}
        </View>
    );
}

interface IChoiceProps {
    selected?: string | null;
    onPick: (startAt: string) => void;
    /** It opens on the first day with times from this date on, or failing that on the first of all. */
    preferredDate?: string;
}

function FreeTimes({
    slots,
    preferredDate = '',
    ...choice
}: IChoiceProps & { slots: TSlots; isDisabled: boolean }): ReactElement {
    const { t } = useTranslation();
    const today = useFormat().dateOf(useNow());
    const freeDates = slots.days.filter(({ count }) => count > 0).map(({ date }) => date);
    const [date, setDate] = useState(freeDates.find((free) => free >= preferredDate) ?? freeDates[0] ?? today);
    const [isMonthOpen, setIsMonthOpen] = useState(false);

    return (
        <>
            <DayStrip
                days={slots.days}
                selected={date}
                onSelect={setDate}
                accessory={
                    <Button
                        label={t('appointments.picker.month')}
                        icon={CalendarDays}
                        variant="soft"
                        size="sm"
                        onPress={() => setIsMonthOpen(true)}
                    />
                }
            />
            <DayTimes starts={startsOn(date, slots)} {...choice} />
            <Sheet title={t('appointments.picker.pickDay')} isOpen={isMonthOpen} onClose={() => setIsMonthOpen(false)}>
                <MonthCalendar
                    today={today}
                    selected={date}
                    minDate={today}
                    maxDate={freeDates.at(-1)}
                    describeDay={(day) => (freeDates.includes(day) ? { dots: ['plain'] } : { isDisabled: true })}
                    onSelect={(day) => {
                        setDate(day);
                        setIsMonthOpen(false);
                    }}
                    className="min-h-88 pt-2"
                />
            </Sheet>
        </>
    );
}

interface ITimePickerProps extends IChoiceProps {
    /** Every day on offer, so that changing the day asks the server nothing. */
    query: UseQueryResult<TSlots>;
    /** Shown when no day has a time. */
    empty: ReactNode;
}

export function TimePicker({ query, empty, ...choice }: ITimePickerProps): ReactElement {
    const isDisabled = useIsOffline() || query.isPlaceholderData;
    return (
        <QueryView
            query={query}
            skeleton={<PickerSkeleton />}
            isEmpty={({ slots }) => slots.length === 0}
            empty={empty}
            errorMessage={query.error?.message}
        >
            {(slots) => <FreeTimes slots={slots} isDisabled={isDisabled} {...choice} />}
        </QueryView>
    );
}
