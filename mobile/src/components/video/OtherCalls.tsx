import type { TAppointment } from '@leeward/core/scheduling/schemas';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { mayHaveCall } from '@/hooks/video/useSession';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useJoinWords } from './useJoinWords';
import { useOtherPerson } from './useOtherPerson';

function CallRow({ appointment }: { appointment: TAppointment }): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { name } = useOtherPerson(appointment);
    const { door, label, presence } = useJoinWords(appointment);
    if (door !== 'open') return null;

    return (
        <RowGroup tone="success">
            <ListRow
                leading={<IconTile icon={Video} tone="accent-solid" />}
                title={presence ?? t('video.stillOpen', { name })}
                subtitle={label}
                onPress={() => navigation.navigate('Video', { id: appointment.id })}
            />
        </RowGroup>
    );
}

interface IOtherCallsProps {
    appointments: TAppointment[];
    /** The one that the screen features, which has its own Join. */
    besides: TAppointment | undefined;
}

/** The way into a call that has run past its end, or to someone who came early for the next. */
export function OtherCalls({ appointments, besides }: IOtherCallsProps): ReactElement[] {
    const now = useNow();
    return appointments
        .filter((appointment) => appointment !== besides && mayHaveCall(appointment, now))
        .map((appointment) => <CallRow key={appointment.id} appointment={appointment} />);
}
