import { useQueryClient } from '@tanstack/react-query';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationOffer } from '@/components/account/NotificationOffer';
import { AppScreen, TimeZoneOffer } from '@/components/app';
import { AppointmentList } from '@/components/appointments';
import { EmptyState, QueryView } from '@/components/feedback';
import { OpenFlags } from '@/components/safety/OpenFlags';
import { Pane, Panes, ScreenTitle } from '@/components/shell';
import { Hint, SectionLabel } from '@/components/ui';
import { OtherCalls } from '@/components/video/OtherCalls';
import { comingOf } from '@/hooks/appointments/coming';
import { useAgenda } from '@/hooks/appointments/useAgenda';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { capitalized } from '@/i18n/format';

import { NeedsYou } from './NeedsYou';
import { NextSession } from './NextSession';

export function TodayScreen(): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const queries = useQueryClient();
    const now = useNow();
    const agenda = useAgenda();
    const { data: appointments = [] } = agenda;

    const today = format.dateOf(now);
    const todays = appointments.filter(({ startAt }) => format.dateOf(startAt) === today);
    const [next] = comingOf(appointments, now);
    const others = todays.filter((appointment) => appointment !== next);
    const count = todays.filter(({ cancelledAt }) => cancelledAt === null).length;
    const day = capitalized(format.shortDay(now));

    return (
        <AppScreen onRefresh={() => queries.invalidateQueries()} offlineMessage={t('appointments.offline')}>
            <ScreenTitle
                title={t('today.title')}
                action={<Hint>{count > 0 ? `${day} · ${t('today.sessions', { count })}` : day}</Hint>}
            />
            <OpenFlags />
            <TimeZoneOffer />
            <OtherCalls appointments={appointments} besides={next} />
            <Panes>
                {next && (
                    <Pane>
                        <NextSession appointment={next} />
                    </Pane>
                )}
                <Pane>
                    <NeedsYou />
                    <QueryView
                        query={agenda}
                        isEmpty={() => todays.length === 0}
                        empty={
                            <EmptyState
                                isCompact={!!next}
                                icon={Sun}
                                title={t('today.emptyTitle')}
                                body={t('today.emptyBody')}
                            />
                        }
                    >
                        {() =>
                            others.length > 0 && (
                                <>
                                    <SectionLabel>
                                        {t(others.length < todays.length ? 'today.restOfAgenda' : 'today.agenda')}
                                    </SectionLabel>
                                    <AppointmentList appointments={others} />
                                </>
                            )
                        }
                    </QueryView>
                    {next && <NotificationOffer />}
                </Pane>
            </Panes>
        </AppScreen>
    );
}
