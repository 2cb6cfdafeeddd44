import type { TInstrument } from '@leeward/core/assessments/instruments';
import { isCrisisAnswer } from '@leeward/core/assessments/scoring';
import Eye from 'lucide-react-native/icons/eye';
import type { ComponentRef, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionWords } from '@/components/appointments';
import { DeliveryNote } from '@/components/safety/DeliveryNote';
import { ChoiceCard, ChoiceGroup, cn, Hint, StepProgress, Text, useAnnouncement, useRoom } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { useWording } from './useWording';

/** A longer question is set smaller, to keep its answers in sight. */
const LONGEST_TITLE = 60;

/** A keyboard or a browser's screen reader starts each screen at the question. */
const takeFocus = (view: ComponentRef<typeof View> | null): void => view?.focus();

interface IQuestionProps {
    instrument: TInstrument;
    item: number;
    chosen: number | undefined;
    onChoose: (answer: number) => void;
    isDisabled: boolean;
}

export function Question({ instrument, item, chosen, onChoose, isDisabled }: IQuestionProps): ReactElement {
    const { t } = useTranslation();
    const { provider, bookingBlock } = useUser();
    const { firstName } = useSessionWords();
    const { code, stem, items, answers } = useWording()(instrument);
    const question = items[item] ?? '';
    const { isShort } = useRoom();
    const size = question.length > LONGEST_TITLE ? 'heading' : 'title';
    const place = t('assessments.place', { number: item + 1, total: items.length });
    const withoutProvider = t(bookingBlock === 'discharged' ? 'assessments.seenByNoOne' : 'assessments.seenByTeam');
    useAnnouncement(`${place}. ${question}`);

    return (
        <>
            <StepProgress step={item + 1} total={items.length} label={place} detail={code} />
            <View ref={takeFocus} tabIndex={-1} className={cn('web:outline-none', isShort ? 'gap-1' : 'my-4 gap-2.5')}>
                <Text variant={isShort ? 'secondary' : 'body'} tone="muted">
                    {stem}
                </Text>
                <Text isHeading variant={isShort ? 'subheading' : size} aria-level={2}>
                    {question}
                </Text>
            </View>
            <ChoiceGroup label={question}>
                {answers.map((title, answer) => (
                    <ChoiceCard
                        key={title}
                        title={title}
                        isSelected={answer === chosen}
                        isDisabled={isDisabled}
                        onPress={() => onChoose(answer)}
                    />
                ))}
            </ChoiceGroup>
            {isCrisisAnswer(instrument, item, chosen ?? 0) ? (
                <DeliveryNote />
            ) : (
                <Hint icon={Eye} isCentered className="mt-auto -mb-3">
                    {provider ? t('assessments.seenBy', { name: firstName(provider) }) : withoutProvider}
                </Hint>
            )}
        </>
    );
}
