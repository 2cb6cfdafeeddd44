import { MAX_NOTE_LENGTH } from '@leeward/core/scheduling/policy';
import type { TAppointment, TProposal } from '@leeward/core/scheduling/schemas';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProviderRow, TimeChange, useSessionWords } from '@/components/appointments';
import { DictationField } from '@/components/dictation';
import { FailureNote } from '@/components/feedback';
import { Button, type IButtonProps, Sheet } from '@/components/ui';
import { useAnswerProposal } from '@/hooks/appointments/useProposals';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

import { ClosedProposal } from './ClosedProposal';
import { ExpiryNote } from './ExpiryNote';
import { ShortNoticeNote } from './ShortNoticeNote';

export interface IOffer extends TProposal {
    /** The time that it would replace. */
    startAt: string;
}

interface IProposalSheetProps {
    appointment: TAppointment;
    offer: IOffer;
    isPending: boolean;
    isOpen: boolean;
    onClose: () => void;
}

export function ProposalSheet({ appointment, offer, isPending, isOpen, onClose }: IProposalSheetProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const isOffline = useIsOffline();
    const answering = useAnswerProposal();
    const [clientNote, setClientNote] = useState('');
    const { provider, type, durationMin } = appointment;
    const name = words.firstName(provider);

    const answerButton = (answer: 'accept' | 'decline', resultingStart: string): IButtonProps => ({
        label: t(`proposals.${answer}`),
        isBusy: answering.isPending && answering.variables?.answer === answer,
        isDisabled: isOffline,
        onPress: () =>
            answering.mutate(
                { id: offer.id, answer, clientNote },
                {
                    onSuccess() {
                        toast.success(t(`proposals.${answer}Done`, { when: format.dayAndTime(resultingStart) }));
                        onClose();
                    },
                },
            ),
    });

    return (
        <Sheet
            title={t('proposals.title', { name })}
            isOpen={isOpen}
            onClose={onClose}
            isDismissable={!answering.isPending}
        >
            {isPending || answering.isPending ? (
                <>
                    <ProviderRow
                        provider={provider}
                        subtitle={`${words.typeAndLength(type)} · ${format.zoneName(offer.proposedStartAt)}`}
                    />
                    <TimeChange
                        variant="proposed"
                        from={offer.startAt}
                        to={offer.proposedStartAt}
                        durationMin={durationMin}
                    />
                    <DictationField
                        isOptional
                        label={t('proposals.noteTo', { name })}
                        value={clientNote}
                        onChangeText={setClientNote}
                        maxLength={MAX_NOTE_LENGTH}
                        editable={!answering.isPending}
                    />
                    <ExpiryNote expiresAt={offer.expiresAt}>{t('proposals.ifDeclined')}</ExpiryNote>
                    <ShortNoticeNote appointment={appointment} proposedStartAt={offer.proposedStartAt} />
                    <FailureNote error={answering.error} />
                    <View className="flex-row flex-wrap gap-3">
                        <Button
                            {...answerButton('decline', offer.startAt)}
                            variant="outline"
                            className="grow basis-32"
                        />
                        <Button
                            {...answerButton('accept', offer.proposedStartAt)}
                            icon={Check}
                            className="grow basis-32"
                        />
                    </View>
                </>
            ) : (
                <ClosedProposal appointment={appointment} expiresAt={offer.expiresAt} onDone={onClose} />
            )}
        </Sheet>
    );
}
