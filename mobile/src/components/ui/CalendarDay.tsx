import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { cn } from './cn';
import { type TColor, type TTextTone, useColor } from './colors';
import { selectedState } from './selectedState';

const MOST_DOTS = 3;

export interface IDayDescription {
    dots?: readonly TColor[];
    /** Spoken after the date, to say what the dots show. */
    note?: string;
    isDisabled?: boolean;
}

/** Every date is a calendar day, written yyyy-MM-dd. */
export interface ICalendarDays {
    today: string;
    selected?: string | null;
    minDate?: string;
    maxDate?: string;
    onSelect: (date: string) => void;
    describeDay?: (date: string) => IDayDescription | undefined;
}

export const CalendarContext = createContext<(ICalendarDays & { spokenDate: Intl.DateTimeFormat }) | null>(null);

function Dot({ color }: { color: TColor }): ReactElement {
    return <View className="size-1.5 rounded-full" style={{ backgroundColor: useColor(color) }} />;
}

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
    const { t } = useTranslation();
    const calendar = use(CalendarContext);
    if (!date || !calendar) return null;

    const day = date.dateString;
    const { today, selected, minDate = day, maxDate = day, onSelect, describeDay, spokenDate } = calendar;
    const { dots = [], note, isDisabled = false } = describeDay?.(day) ?? {};
    const isOff = isDisabled || day < minDate || day > maxDate;
    const isToday = day === today;
    const isSelected = day === selected;

    let tone: TTextTone = isOff || day < today ? 'muted' : 'foreground';
    if (isToday) tone = 'accent';
    if (isSelected) tone = 'accent-foreground';

    return (
        <Touchable
            aria-label={[isToday && t('common.today'), spokenDate.format(new Date(day)), note]
                .filter(Boolean)
                .join(', ')}
            {...selectedState(isSelected)}
            disabled={isOff}
            onPress={() => onSelect(day)}
            className={cn(
                'h-12 w-full min-w-0 items-center gap-0.5 rounded-tile pt-1',
                isOff && !isToday && 'opacity-50',
            )}
        >
            <View
                className={cn(
                    'size-8.5 items-center justify-center rounded-full',
                    isToday && 'border border-accent',
                    isSelected && 'bg-accent',
                )}
            >
                <Text
                    tone={tone}
                    weight={isSelected || isToday || dots.length > 0 ? 'semibold' : 'regular'}
                    maxFontSizeMultiplier={1.4}
                >
                    {date.day}
                </Text>
            </View>
            <View className="flex-row gap-0.75">
                {dots.slice(0, MOST_DOTS).map((color, index) => (
                    <Dot key={index} color={color} />
                ))}
            </View>
        </Touchable>
    );
}
