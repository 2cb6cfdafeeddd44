import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import type { TLanguage } from '@/i18n';
import { firstOfMonth } from '@/i18n/calendarDates';
import { capitalized, createFormat, type IFormat } from '@/i18n/format';

import { CalendarContext, CalendarDay, type ICalendarDays, type IDrawnDays } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The library lays out the weeks. Its header and cells give way to ours, which follow the theme and the language.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };
const NoHeader = (): null => null;

const Weeks = memo(function Weeks({ month }: { month: string }): ReactElement {
    return (
        <Calendar
            current={month}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={CalendarDay}
            theme={GRID_THEME}
            style={GRID_STYLE}
        />
    );
});

/** Unlike what is not displayed, a browser lays this out when it is measured, and keeps the result. */
const OUT_OF_SIGHT = 'native:hidden web:[content-visibility:hidden]';

interface IPageProps {
    month: string;
    days: IDrawnDays;
    isShown: boolean;
}

const Page = memo(function Page({ month, days, isShown }: IPageProps): ReactElement {
    const grid = useRef<View>(null);
    useEffect(() => {
        if (!isShown) grid.current?.measure(() => undefined);
    });

    return (
        <View aria-hidden={!isShown} className={isShown ? undefined : OUT_OF_SIGHT}>
            <View ref={grid}>
                <CalendarContext value={days}>
                    <Weeks month={month} />
                </CalendarContext>
            </View>
        </View>
    );
});

/** The months on either side are drawn in the background, so that turning the page only has to show one. */
function Pages({ month, days }: Omit<IPageProps, 'isShown'>): ReactElement[] {
    const settledMonth = useDeferredValue<string | null>(month, null);
    const settledDays = useDeferredValue(days);
    const drawn = settledMonth ? [-1, 0, 1].map((offset) => firstOfMonth(settledMonth, offset)) : [];

    return [...new Set([...drawn, month])].map((each) => (
        <Page key={each} month={each} days={each === month ? days : settledDays} isShown={each === month} />
    ));
}

const SUNDAY_TO_SATURDAY = [0, 1, 2, 3, 4, 5, 6];

const Weekdays = memo(function Weekdays({ format }: { format: IFormat }): ReactElement {
    return (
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
                    {capitalized(format.weekdayName(weekday, 'short'))}
                </Text>
            ))}
        </View>
    );
});

interface IMonthCalendarProps extends ICalendarDays {
    onMonthChange?: (firstOfMonth: string) => void;
    className?: string;
}

export function MonthCalendar({ onMonthChange, className, ...days }: IMonthCalendarProps): ReactElement {
    const { t, i18n } = useTranslation();
    const format = useMemo(() => createFormat(i18n.language as TLanguage, 'UTC', t), [i18n.language, t]);

    // The page that the user turned to stays open until another day is selected.
    const anchor = days.selected ?? days.today;
    const [page, setPage] = useState({ anchor, month: firstOfMonth(anchor) });
    if (page.anchor !== anchor) setPage({ anchor, month: firstOfMonth(anchor) });
    const { month } = page;

    const turn = (months: number): void => {
        const next = firstOfMonth(month, months);
        setPage({ anchor, month: next });
        AccessibilityInfo.announceForAccessibility(format.monthTitle(next));
        onMonthChange?.(next);
    };

    return (
        <View className={className}>
            <View className="-mt-2 -mr-2 flex-row items-center gap-1 pl-1">
                <Text variant="subheading" isHeading aria-live="polite" className="flex-1">
                    {format.monthTitle(month)}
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
            <View className="-mx-2.5 -mb-2">
                <Weekdays format={format} />
                <Pages month={month} days={{ ...days, spokenDate: format.longDay, spokenToday: t('common.today') }} />
            </View>
        </View>
    );
}
