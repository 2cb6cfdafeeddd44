import { PROPOSAL_CUTOFF } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { HOUR } from '@leeward/core/time/units';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimePicker } from '@/components/appointments';
import { AppointmentPage } from '@/components/appointments/AppointmentPage';
import { EmptyState } from '@/components/feedback';
import { Avatar, Button, ListRow, RowGroup, Segmented } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { usePickedTime } from '@/hooks/appointments/usePickedTime';
import { type TProposalHours, useProposalTimes } from '@/hooks/appointments/useProposals';
import { useFormat } from '@/hooks/useFormat';
import type { TScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ProposeSheet } from './ProposeSheet';

const HOURS = ['working', 'any'] as const;

interface ITimesProps {
    appointment: TAppointment;
    selected: string | undefined;
    onPick: (startAt: string) => void;
}

function Times({ appointment: { id, client, startAt }, ...choice }: ITimesProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [hours, setHours] = useState<TProposalHours>('working');
    const times = useProposalTimes(id, hours);

    return (
        <>
            <RowGroup>
                <ListRow
                    leading={<Avatar name={client.displayName} />}
                    title={client.displayName}
                    subtitle={t('proposals.moving', { when: format.dayAndTime(startAt) })}
                />
            </RowGroup>
            <Segmented
                label={t('proposals.hoursLabel')}
                options={HOURS.map((value) => ({ value, label: t(`proposals.${value}`) }))}
                value={hours}
                onChange={setHours}
            />
            <TimePicker
                {...choice}
                query={times}
                preferredDate={format.dateOf(startAt)}
                empty={
                    <EmptyState
                        icon={CalendarClock}
                        title={t('proposals.noTimesTitle')}
                        body={t('proposals.noTimesBody')}
                        action={
                            <Button variant="soft" label={t('proposals.showAny')} onPress={() => setHours('any')} />
                        }
                    />
                }
            />
        </>
    );
}

function Propose({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { can } = useAppointmentClock(appointment);
    const { startAt, isOpen, pick, close } = usePickedTime();
    const showAppointment = (): void => navigation.popTo('Appointment', { id: appointment.id });

    return (
        <>
            {can('propose') || isOpen ? (
                <Times appointment={appointment} selected={isOpen ? startAt : undefined} onPick={pick} />
            ) : (
                <EmptyState
                    icon={CalendarClock}
                    title={t('proposals.unavailableTitle')}
                    body={t('proposals.unavailableBody', { hours: PROPOSAL_CUTOFF / HOUR })}
                    action={<Button variant="soft" label={t('proposals.seeAppointment')} onPress={showAppointment} />}
                />
            )}
            {!!startAt && (
                <ProposeSheet
                    appointment={appointment}
                    proposedStartAt={startAt}
                    isOpen={isOpen}
                    onClose={close}
                    onSent={showAppointment}
                />
            )}
        </>
    );
}

export function ProposeTimeScreen({ route }: TScreenProps<'ProposeTime'>): ReactElement {
    return <AppointmentPage id={route.params.id} title="provider.actions.propose" content={Propose} />;
}
