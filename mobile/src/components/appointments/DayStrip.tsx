import type { TSlots } from '@leeward/core/scheduling/schemas';
import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { cn, reachedByArrowsOnly, selectedState, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { capitalized } from '@/i18n/format';

/** A day's width and the gap after it. */
const PITCH = 60;
/** As many as the narrowest phone shows whole. */
const DAYS_IN_VIEW = 5;

interface IDayProps {
    date: string;
    count: number;
    isSelected: boolean;
    isTabStop: boolean;
    onSelect: (date: string) => void;
}

const Day = memo(function Day({ date, count, isSelected, isTabStop, onSelect }: IDayProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const isFree = count > 0;
    const ink = isSelected ? 'accent-foreground' : undefined;
    const weekday = capitalized(format.weekday(date, 'short'));
    const day = format.dayOfMonth(date);

    return (
        <Touchable
            aria-label={`${weekday} ${day} ${format.monthTitle(date)}, ${t('appointments.picker.times', { count })}`}
            {...selectedState(isSelected)}
            {...(!isTabStop && reachedByArrowsOnly)}
            disabled={!isFree}
            onPress={() => onSelect(date)}
            className={cn(
                'w-13 items-center rounded-panel border py-2.5',
                isFree ? 'border-field-border bg-surface' : 'border-transparent bg-surface-secondary/70',
                isSelected && 'border-accent bg-accent',
            )}
        >
            <Text variant="micro" weight="medium" tone={ink ?? 'muted'} maxFontSizeMultiplier={1.4}>
                {weekday}
            </Text>
            <Text
                variant="subheading"
                weight={isFree ? 'semibold' : 'regular'}
                tone={ink ?? (isFree ? 'foreground' : 'muted')}
                maxFontSizeMultiplier={1.4}
            >
                {day}
            </Text>
            <View
                className={cn(
                    'mt-1 size-1.5 rounded-full',
                    isFree && (isSelected ? 'bg-accent-foreground' : 'bg-accent'),
                )}
            />
        </Touchable>
    );
});

interface IDayStripProps {
    days: TSlots['days'];
    selected: string;
    onSelect: (date: string) => void;
    /** Beside the name of the month. */
    accessory: ReactNode;
}

export function DayStrip({ days, selected, onSelect, accessory }: IDayStripProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const strip = useRef<ScrollView>(null);
    const view = useRef({ left: 0, width: DAYS_IN_VIEW * PITCH });
    const position = days.findIndex(({ date }) => date === selected) * PITCH;
    const freeDates = days.filter(({ count }) => count > 0).map(({ date }) => date);
    const tabStop = freeDates.includes(selected) ? selected : freeDates[0];

    // The heading names the selected day's month, until that day is scrolled out of view.
    const [scrolledTo, setScrolledTo] = useState<{ from: string; month: string }>();
    const month = scrolledTo?.from === selected ? scrolledTo.month : format.monthTitle(selected);

    const follow = (left: number, width: number): void => {
        view.current = { left, width };
        const middle = days[Math.floor((left + width / 2) / PITCH)]?.date ?? selected;
        const shown = format.monthTitle(isInView(position, view.current) ? selected : middle);
        if (shown !== month) setScrolledTo({ from: selected, month: shown });
    };

    useEffect(() => {
        if (!isInView(position, view.current)) strip.current?.scrollTo({ x: position - 2 * PITCH, animated: false });
    }, [position]);

    return (
        <>
            <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2 pl-1">
                <Text variant="subheading" isHeading>
                    {month}
                </Text>
                {accessory}
            </View>
            <View role="toolbar" aria-label={t('appointments.picker.pickDay')} className="-mx-4">
                <ScrollView
                    ref={strip}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={100}
                    onScroll={({ nativeEvent }) =>
                        follow(nativeEvent.contentOffset.x, nativeEvent.layoutMeasurement.width)
                    }
                    onLayout={({ nativeEvent }) => (view.current.width = nativeEvent.layout.width)}
                    contentContainerClassName="gap-2 px-4 py-0.5"
                >
                    {days.map((day) => (
                        <Day
                            key={day.date}
                            {...day}
                            isSelected={day.date === selected}
                            isTabStop={day.date === tabStop}
                            onSelect={onSelect}
                        />
                    ))}
                </ScrollView>
            </View>
        </>
    );
}

function isInView(position: number, { left, width }: { left: number; width: number }): boolean {
    return position >= left && position + PITCH <= left + width;
}
