import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { CalendarContext, CalendarDay, type ICalendarDays } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The library lays out the weeks. Its header and cells give way to ours, which follow the theme and the language.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };
const NoHeader = (): null => null;

const Weeks = memo(function Weeks({ month }: { month: string }): ReactElement {
    return (
        <Calendar
            key={month}
            current={month}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={CalendarDay}
            theme={GRID_THEME}
            style={GRID_STYLE}
        />
    );
});

const SUNDAY_TO_SATURDAY = Array.from({ length: 7 }, (_, weekday) => Date.UTC(2023, 0, 1 + weekday));

function firstOfMonth(day: string, monthsLater = 0): string {
    const date = new Date(day);
    date.setUTCMonth(date.getUTCMonth() + monthsLater, 1);
    return date.toISOString().slice(0, 10);
}

function dateNames(language: string): Record<'month' | 'weekday' | 'day', Intl.DateTimeFormat> {
    const format = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
        new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return {
        month: format({ month: 'long', year: 'numeric' }),
        weekday: format({ weekday: 'short' }),
        day: format({ weekday: 'long', month: 'long', day: 'numeric' }),
    };
}

const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

interface IMonthCalendarProps extends ICalendarDays {
    onMonthChange?: (firstOfMonth: string) => void;
    className?: string;
}

export function MonthCalendar({ onMonthChange, className, ...days }: IMonthCalendarProps): ReactElement {
    const { t, i18n } = useTranslation();
    const names = useMemo(() => dateNames(i18n.language), [i18n.language]);

    // The page that the user turned to stays open until another day is selected.
    const anchor = days.selected ?? days.today;
    const [page, setPage] = useState({ anchor, month: firstOfMonth(anchor) });
    if (page.anchor !== anchor) setPage({ anchor, month: firstOfMonth(anchor) });
    const { month } = page;

    const turn = (months: number): void => {
        const next = firstOfMonth(month, months);
        setPage({ anchor, month: next });
        AccessibilityInfo.announceForAccessibility(names.month.format(new Date(next)));
        onMonthChange?.(next);
    };

    return (
        <View className={className}>
            <View className="-mt-2 -mr-2 flex-row items-center gap-1 pl-1">
                <Text variant="subheading" isHeading aria-live="polite" className="flex-1">
                    {capitalize(names.month.format(new Date(month)))}
                </Text>
                <IconButton
                    icon={ChevronLeft}
                    color="accent"
                    label={t('common.previousMonth')}
                    isDisabled={!!days.minDate && month <= days.minDate}
                    onPress={() => turn(-1)}
                />
                <IconButton
                    icon={ChevronRight}
                    color="accent"
                    label={t('common.nextMonth')}
                    isDisabled={!!days.maxDate && firstOfMonth(month, 1) > days.maxDate}
                    onPress={() => turn(1)}
                />
            </View>
            <View className="-mx-2 -mb-2">
                <View aria-hidden className="flex-row py-1.5">
                    {SUNDAY_TO_SATURDAY.map((weekday) => (
                        <Text
                            key={weekday}
                            variant="micro"
                            weight="medium"
                            tone="muted"
                            maxFontSizeMultiplier={1.4}
                            className="flex-1 text-center"
                        >
                            {capitalize(names.weekday.format(weekday))}
                        </Text>
                    ))}
                </View>
                <CalendarContext value={{ ...days, spokenDate: names.day }}>
                    <Weeks month={month} />
                </CalendarContext>
            </View>
        </View>
    );
}
