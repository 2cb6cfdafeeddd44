import type { TInstrument } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonList } from '@/components/feedback';
import { Header, Screen } from '@/components/shell';
import { Button, Note } from '@/components/ui';
import { type ISitting, useSavedSitting, useSitting } from '@/hooks/assessments/useSitting';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Question } from './Question';
import { useWording } from './useWording';

interface IQuestionnaireProps {
    instrument: TInstrument;
    onDone: (result: TAssessmentResult) => void;
    onClose: () => void;
}

interface ISittingProps extends Omit<IQuestionnaireProps, 'onClose'> {
    saved: ISitting | null;
    header: ReactElement;
}

function Sitting({ instrument, saved, header, onDone }: ISittingProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { items } = useWording()(instrument);
    const { sitting, isSaved, answer, goTo, submission } = useSitting(instrument, saved);
    const { item, answers } = sitting;
    const isLast = item === items.length - 1;
    const cannotSend = isLast && isOffline;

    const footer = (
        <>
            {!isSaved && <Note tone="warning">{t('assessments.notSaved')}</Note>}
            {isLast && submission.error && (
                <Note tone="danger" title={t('assessments.notSent')}>
                    {submission.error.isDefinite ? submission.error.message : t('assessments.tryAgain')}
                </Note>
            )}
            <View className="flex-row gap-3">
                {item > 0 && (
                    <Button
                        label={t('common.back')}
                        variant="outline"
                        isDisabled={submission.isPending}
                        onPress={() => goTo(item - 1)}
                        className="flex-1"
                    />
                )}
                <Button
                    label={t(isLast ? 'assessments.finish' : 'common.next')}
                    isDisabled={answers[item] === undefined || cannotSend}
                    isBusy={submission.isPending}
                    onPress={() => (isLast ? submission.mutate(sitting, { onSuccess: onDone }) : goTo(item + 1))}
                    className="flex-1"
                />
            </View>
        </>
    );

    // Keyed, so that each question starts scrolled to its top and nobody answers one that they have not seen.
    return (
        <Screen key={item} header={header} footer={footer} offlineMessage={t('assessments.offline')}>
            <Question
                instrument={instrument}
                item={item}
                chosen={answers[item]}
                onChoose={answer}
                isDisabled={submission.isPending}
            />
        </Screen>
    );
}

/** A whole screen that runs one questionnaire, from wherever it was left. */
export function Questionnaire({ instrument, onDone, onClose }: IQuestionnaireProps): ReactElement {
    const { t } = useTranslation();
    const saved = useSavedSitting(instrument);
    const header = <Header title={t(`assessments.names.${instrument}`)} onClose={onClose} />;

    return saved === undefined ? (
        <Screen header={header}>
            <SkeletonList />
        </Screen>
    ) : (
        <Sitting key={instrument} instrument={instrument} saved={saved} header={header} onDone={onDone} />
    );
}
