import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Divider, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { capitalized, type IFormat } from '@/i18n/format';

import { ProviderRow } from './ProviderRow';
import { StatusChip } from './StatusChip';
import { useSessionWords } from './useSessionWords';

/** "Today, Jan 7" or "Tuesday, Jan 19". A day of an earlier year names its year. */
function dayTitle(format: IFormat, startAt: string, now: number): string {
    if (format.yearOf(startAt) < format.yearOf(now)) return format.fullDate(startAt);

    const isNearby = Math.abs(format.daysFrom(now, startAt)) <= 1;
    return `${isNearby ? format.relativeDay(startAt, now) : format.weekday(startAt)}, ${format.monthDay(startAt).replace(' ', '\u00a0')}`;
}

interface IAppointmentSummaryProps {
    appointment: TAppointment;
    /** Beside the other person's name. */
    accessory?: ReactNode;
    /** The main action. */
    children?: ReactNode;
}

export function AppointmentSummary({ appointment, accessory, children }: IAppointmentSummaryProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const now = useNow();
    const { role } = useUser();
    const { startAt, durationMin, type, status, client, provider } = appointment;
    const person = { subtitle: t('appointments.videoSession'), trailing: accessory };

    return (
        <Card className="gap-3 pt-5">
            <View className="gap-0.5">
                <StatusChip status={status} />
                <Text variant="title" className="mt-1.5">
                    {capitalized(dayTitle(format, startAt, now))}
                </Text>
                <Text tone="muted">
                    {`${format.timeRange(startAt, durationMin)} ${format.zoneAbbreviation(startAt)} · ${words.type(type)}, ${words.length(type)}`}
                </Text>
            </View>
            <Divider />
            <View className="-my-2.5">
                {role === 'client' ? (
                    <ProviderRow provider={provider} {...person} />
                ) : (
                    <ListRow leading={<Avatar name={client.displayName} />} title={client.displayName} {...person} />
                )}
            </View>
            {children}
        </Card>
    );
}
