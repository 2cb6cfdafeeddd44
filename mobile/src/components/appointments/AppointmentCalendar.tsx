import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';
import type { UseQueryResult } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { QueryView, SkeletonList } from '@/components/feedback';
import { Pane, Panes } from '@/components/shell';
import { Card, cn, Hint, type IDayDescription, SectionLabel, useRoom } from '@/components/ui';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { comingOf } from '@/hooks/appointments/coming';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { firstOfMonth } from '@/i18n/calendarDates';
import type { IFormat } from '@/i18n/format';

import { AppointmentList } from './AppointmentRow';
import { STATUS_LOOKS } from './statusLooks';
import { useSessionWords } from './useSessionWords';

function groupByDate(appointments: readonly TAppointment[], format: IFormat): Map<string, TAppointment[]> {
    const days = new Map<string, TAppointment[]>();
    for (const appointment of appointments) {
        const date = format.dateOf(appointment.startAt);
        days.set(date, [...(days.get(date) ?? []), appointment]);
    }
    return days;
}

interface IAppointmentCalendarProps {
    /** Holds at least the month on show. */
    query: UseQueryResult<TAppointment[]>;
    /** Those of the months on either side, where the query does not hold them. */
    nearby?: readonly TAppointment[];
    /** Gives the month's first day, or nothing while the calendar follows today. */
    onMonthChange?: (month?: string) => void;
    /** Drawn above the month, for an action that applies to the selected day. */
    header?: (selected: string) => ReactElement;
}

/** A month with a dot for each appointment, over the list of the selected day. */
export function AppointmentCalendar({ query, nearby, onMonthChange, header }: IAppointmentCalendarProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const { isCramped } = useRoom();
    const now = useNow();
    const today = format.dateOf(now);
    const [selected = today, setSelected] = useState<string>();
    const days = useMemo(
        () => new Map([...groupByDate(nearby ?? [], format), ...groupByDate(query.data ?? [], format)]),
        [nearby, query.data, format],
    );
    const listed = days.get(selected);
    const next = comingOf(query.data ?? [], now).find(({ startAt }) => format.dateOf(startAt) > selected);

    const describeDay = (date: string): IDayDescription => {
        // Only a few dots fit, and a session that still stands must not lose its place to cancelled ones.
        const appointments = [...(days.get(date) ?? [])].sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)));
        return {
            dots: appointments.map(({ status }) => STATUS_LOOKS[status].dot),
            note: [...new Set(appointments.map(({ status }) => status))].map(words.status).join(', '),
        };
    };

    const select = useLatestCallback((date?: string): void => {
        setSelected(date);
        onMonthChange?.(date && firstOfMonth(date));
    });
    const turnTo = (month: string): void => select(month === firstOfMonth(today) ? undefined : month);

    const emptyDay = (
        <>
            <Card>
                <Hint icon={CalendarDays}>{t('appointments.emptyDay')}</Hint>
            </Card>
            {next && <SectionLabel>{t('appointments.nextAfter')}</SectionLabel>}
            {next && <AppointmentList appointments={[next]} hasDate />}
        </>
    );

    return (
        <>
            {header?.(selected)}
            <Panes>
                <Pane>
                    {/* Only from edge to edge do seven days of a small phone each fit a thumb. */}
                    <Card className={cn(isCramped && '-mx-4 rounded-none')}>
                        <MonthCalendar
                            today={today}
                            selected={selected}
                            onSelect={select}
                            onMonthChange={turnTo}
                            describeDay={describeDay}
                        />
                    </Card>
                </Pane>
                <Pane>
                    <SectionLabel>{format.longDay(selected)}</SectionLabel>
                    <QueryView query={query} isCompact skeleton={<SkeletonList rows={2} />}>
                        {() => (listed ? <AppointmentList appointments={listed} /> : emptyDay)}
                    </QueryView>
                </Pane>
            </Panes>
        </>
    );
}
