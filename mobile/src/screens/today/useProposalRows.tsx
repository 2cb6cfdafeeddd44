import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { IconTile, ListRow, Text } from '@/components/ui';
import { useAgenda } from '@/hooks/appointments/useAgenda';
import { useProposalAnswers } from '@/hooks/appointments/useProposals';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const OUTCOMES = {
    accepted: { icon: CalendarCheck, tone: 'success' },
    declined: { icon: CalendarX, tone: 'neutral' },
    expired: { icon: Hourglass, tone: 'neutral' },
} as const;

/** Proposals that wait for a client, then how the recent ones ended. */
export function useProposalRows(): ReactElement[] {
    const { t } = useTranslation();
    const { dayAndTime } = useFormat();
    const { firstName } = useSessionWords();
    const navigation = useAppNavigation();
    const appointments = useAgenda().data ?? [];
    const answers = useProposalAnswers().data?.items ?? [];

    const waiting = appointments.flatMap(({ id, client, proposal }) =>
        proposal ? (
            <ListRow
                key={proposal.id}
                title={t('proposals.waiting', { name: firstName(client) })}
                subtitle={t('today.youProposed', { when: dayAndTime(proposal.proposedStartAt) })}
                leading={<IconTile icon={CalendarClock} tone="warning" />}
                onPress={() => navigation.navigate('Appointment', { id })}
            />
        ) : (
            []
        ),
    );
    const answered = answers.map(({ appointmentId: id, client, outcome, startAt, clientNote }) => (
        <ListRow
            key={id}
            title={t(`today.answers.${outcome}`, { name: client.displayName })}
            subtitle={t(outcome === 'accepted' ? 'today.movedTo' : 'today.stays', { when: dayAndTime(startAt) })}
            leading={<IconTile {...OUTCOMES[outcome]} />}
            onPress={() => navigation.navigate('Appointment', { id })}
        >
            {!!clientNote && <Text variant="secondary" numberOfLines={2}>{`“${clientNote}”`}</Text>}
        </ListRow>
    ));
    return [...waiting, ...answered];
}
