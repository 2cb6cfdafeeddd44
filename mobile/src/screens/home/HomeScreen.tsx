import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppScreen, TimeZoneOffer } from '@/components/app';
import { AppointmentList } from '@/components/appointments';
import { JournalTile } from '@/components/journal/JournalTile';
import { MessagesTile } from '@/components/messages/MessagesTile';
import { DeliveryNote } from '@/components/safety/DeliveryNote';
import { Pane, Panes } from '@/components/shell';
import { cn, SectionLabel, useRoom } from '@/components/ui';
import { OtherCalls } from '@/components/video/OtherCalls';
import { comingOf } from '@/hooks/appointments/coming';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useNow } from '@/hooks/useNow';
import { ProviderIntroduction } from '@/screens/intake/ProviderIntroduction';

import { Greeting } from './Greeting';
import { NextAppointment } from './NextAppointment';
import { ToDo } from './ToDo';
import { UpNext } from './UpNext';

export function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    const { isCramped } = useRoom();
    const now = useNow();
    const appointments = useAppointments();
    const [next, ...later] = comingOf(appointments.data ?? [], now);

    return (
        <AppScreen onRefresh={appointments.refetch} offlineMessage={t('appointments.offline')}>
            <Greeting now={now} />
            <DeliveryNote isHiddenOnceSent />
            <TimeZoneOffer />
            <OtherCalls appointments={appointments.data ?? []} besides={next} />
            <Panes>
                <Pane>
                    <UpNext query={appointments} hero={next && <NextAppointment appointment={next} />} />
                </Pane>
                <Pane>
                    <ToDo appointments={appointments.data ?? []} now={now} />
                    <View className={cn('gap-3', !isCramped && 'flex-row')}>
                        <MessagesTile />
                        <JournalTile />
                    </View>
                    {later.length > 0 && <SectionLabel>{t('home.later')}</SectionLabel>}
                    {later.length > 0 && <AppointmentList appointments={later} hasDate />}
                </Pane>
            </Panes>
            <ProviderIntroduction />
        </AppScreen>
    );
}
