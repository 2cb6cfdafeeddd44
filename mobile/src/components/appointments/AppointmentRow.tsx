import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, Text, useRoom } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { capitalized } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { DateTile } from './DateTile';
import { StatusChip } from './StatusChip';
import { useSessionWords } from './useSessionWords';

const CLOCK_WIDTH = 48;

function StartTime({ startAt }: { startAt: string }): ReactElement {
    const [clock, ...period] = useFormat().time(startAt).split(/\s/);
    return (
        <View style={{ minWidth: CLOCK_WIDTH * useRoom().fontScale }}>
            <Text weight="semibold">{clock}</Text>
            <Text variant="secondary" tone="muted">
                {period.join(' ')}
            </Text>
        </View>
    );
}

interface IAppointmentRowProps {
    appointment: TAppointment;
    /** For a list that spans several days. */
    hasDate?: boolean;
}

const AppointmentRow = memo(function AppointmentRow({ appointment, hasDate }: IAppointmentRowProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const navigation = useAppNavigation();
    const { isCramped } = useRoom();
    const { id, type, startAt, status, client, provider } = appointment;
    const open = (): void => navigation.navigate('Appointment', { id });

    const [subject, detail] =
        useUser().role === 'client'
            ? [
                  words.type(type),
                  t('appointments.lengthWith', { length: words.length(type), name: words.firstName(provider) }),
              ]
            : [client.displayName, words.type(type)];

    if (hasDate) {
        return (
            <ListRow
                stamp={<DateTile when={startAt} isSoft />}
                title={`${capitalized(format.weekday(startAt))}, ${format.time(startAt)}`}
                subtitle={`${subject} · ${detail}`}
                onPress={open}
                className="py-3"
            >
                {status !== 'scheduled' && <StatusChip status={status} />}
            </ListRow>
        );
    }
    const title = (
        <>
            {subject}
            <Text variant="secondary" weight="regular" tone="muted">{` · ${detail}`}</Text>
        </>
    );
    return (
        <ListRow
            stamp={<StartTime startAt={startAt} />}
            {...(isCramped ? { title: subject, subtitle: detail } : { title })}
            onPress={open}
            className="py-3"
        >
            <StatusChip status={status} />
        </ListRow>
    );
});

interface IAppointmentListProps extends Pick<IAppointmentRowProps, 'hasDate'> {
    appointments: readonly TAppointment[];
}

/** A row holds no state, so rows go by their place: another day's list then reuses them instead of making its own. */
export function AppointmentList({ appointments, hasDate }: IAppointmentListProps): ReactElement {
    return (
        <RowGroup>
            {appointments.map((appointment, place) => (
                <AppointmentRow key={place} appointment={appointment} hasDate={hasDate} />
            ))}
        </RowGroup>
    );
}
