import { historyUpTo } from '@leeward/core/assessments/history';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { maxScoreOf } from '@leeward/core/assessments/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { BandChip } from './BandChip';
import { ChangeLine } from './ChangeLine';

interface IScoreSummaryProps {
    result: TAssessmentResult;
    /** All of the client's, newest first. */
    results: readonly TAssessmentResult[];
}

export function ScoreSummary({ result, results }: IScoreSummaryProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="gap-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="score">
                    {result.score}
                    <Text tone="muted" weight="regular">
                        {` ${t('assessments.outOf', { max: maxScoreOf(result.instrument) })}`}
                    </Text>
                </Text>
                <BandChip band={result.band} />
            </View>
            <ChangeLine history={historyUpTo(results, result)} />
        </View>
    );
}
