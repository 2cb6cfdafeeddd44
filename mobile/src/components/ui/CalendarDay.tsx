import { createContext, memo, type ReactElement, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { shallow } from 'zustand/shallow';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { cn } from './cn';
import { type TTextTone } from './colors';
import { selectedState } from './selectedState';

const MOST_DOTS = 3;

/** They differ in shape too, for those who cannot tell the colours apart. */
const DOTS = {
    plain: 'bg-accent',
    waiting: 'rotate-45 rounded-none bg-warning',
    done: 'rounded-none bg-success',
    cancelled: 'border border-muted',
    missed: 'h-0.5 bg-danger',
};

export type TDot = keyof typeof DOTS;

export interface IDayDescription {
    dots?: readonly TDot[];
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

export interface IDrawnDays extends ICalendarDays {
    spokenDate: (date: string) => string;
    spokenToday: string;
}

export const CalendarContext = createContext<IDrawnDays | null>(null);

interface ICellProps extends Pick<IDrawnDays, 'today' | 'onSelect' | 'spokenDate' | 'spokenToday'> {
    day: string;
    dots: readonly TDot[];
    note: string | undefined;
    isOff: boolean;
    isSelected: boolean;
}

const looksTheSame = ({ dots, ...before }: ICellProps, { dots: newDots, ...after }: ICellProps): boolean =>
    shallow(dots, newDots) && shallow(before, after);

/** Memoised, so that choosing a day draws two cells and not the month. */
const Cell = memo(function Cell({
    day,
    today,
    dots,
    note,
    isOff,
    isSelected,
    spokenDate,
    spokenToday,
    onSelect,
}: ICellProps): ReactElement {
    const isToday = day === today;
    const label = [isToday && spokenToday, spokenDate(day), note].filter(Boolean).join(', ');

    let tone: TTextTone = isOff || day < today ? 'muted' : 'foreground';
    if (isToday) tone = 'accent';
    if (isSelected) tone = 'accent-foreground';

    return (
        <Touchable
            aria-label={label}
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
                    {Number(day.slice(-2))}
                </Text>
            </View>
            <View className="h-1.5 flex-row items-center gap-0.75">
                {dots.slice(0, MOST_DOTS).map((dot, index) => (
                    <View key={index} className={cn('size-1.5 rounded-full', DOTS[dot])} />
                ))}
            </View>
        </Touchable>
    );
}, looksTheSame);

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
    const calendar = use(CalendarContext);
    if (!date || !calendar) return null;

    const day = date.dateString;
    const { selected, minDate = day, maxDate = day, describeDay, ...month } = calendar;
    const { dots = [], note, isDisabled = false } = describeDay?.(day) ?? {};
    const isOff = isDisabled || day < minDate || day > maxDate;
    return <Cell {...month} {...{ day, dots, note, isOff }} isSelected={day === selected} />;
}
