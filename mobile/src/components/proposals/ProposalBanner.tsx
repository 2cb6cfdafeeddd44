import type { TAppointment } from '@leeward/core/scheduling/schemas';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { usePendingProposal } from '@/hooks/appointments/usePendingProposal';
import { useFormat } from '@/hooks/useFormat';
import { capitalized } from '@/i18n/format';

import { type IOffer, ProposalSheet } from './ProposalSheet';

/** Draws nothing unless a proposal is pending. Keep it mounted, so that an open sheet can say what became of one. */
export function ProposalBanner({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const proposal = usePendingProposal(appointment);
    // The sheet keeps the offer that it opened with: another time must never slip in under Accept.
    const [offer, setOffer] = useState<IOffer>();
    const [isOpen, setIsOpen] = useState(false);
    const { startAt } = appointment;

    const question = (to: string): string =>
        format.dateOf(to) === format.dateOf(startAt)
            ? t('proposals.moveTime', {
                  day: capitalized(format.shortDay(to)),
                  from: format.time(startAt),
                  to: format.time(to),
              })
            : t('proposals.moveDay', { from: format.dayInSentence(startAt), to: format.dayInSentence(to) });

    return (
        <>
            {proposal && (
                <RowGroup tone="warning">
                    <ListRow
                        title={t('proposals.title', { name: words.firstName(appointment.provider) })}
                        subtitle={question(proposal.proposedStartAt)}
                        subtitleTone="warning"
                        leading={<IconTile icon={CalendarClock} tone="sun" />}
                        onPress={() => {
                            setOffer({ ...proposal, startAt });
                            setIsOpen(true);
                        }}
                        className="py-3.5"
                    />
                </RowGroup>
            )}
            {offer && (
                <ProposalSheet
                    key={offer.id}
                    appointment={appointment}
                    offer={offer}
                    isPending={proposal?.id === offer.id}
                    isOpen={isOpen}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
