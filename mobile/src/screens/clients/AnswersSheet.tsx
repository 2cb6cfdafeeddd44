import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerList, ScoreSummary, useWording } from '@/components/assessments';
import { Hint, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

interface IAnswersSheetProps {
    resultId: string;
    results: readonly TAssessmentResult[];
    isOpen: boolean;
    onClose: () => void;
}

export function AnswersSheet({ resultId, results, ...sheet }: IAnswersSheetProps): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const wordingOf = useWording();
    const result = results.find(({ id }) => id === resultId);
    if (!result) return null;

    return (
        <Sheet {...sheet} title={`${wordingOf(result.instrument).code} · ${format.shortDay(result.takenAt)}`}>
            <ScoreSummary result={result} results={results} />
            <Hint>{t('assessments.meaning')}</Hint>
            <AnswerList result={result} variant="panel" />
        </Sheet>
    );
}
