import { historyUpTo, latestOf } from '@leeward/core/assessments/history';
import { INSTRUMENTS } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text, useRoom } from '@/components/ui';

import { BandChip } from './BandChip';
import { ChangeLine } from './ChangeLine';
import { TrendChart } from './TrendChart';
import { useWording } from './useWording';

const MOST_POINTS = { roomy: 9, cramped: 6, largeText: 4 };
const HEIGHTS = { PHQ9: 216, GAD7: 184 };

interface ITrendCardProps {
    title: string;
    /** The trend ends with this one. */
    result: TAssessmentResult;
    /** All of the client's, newest first. */
    results: readonly TAssessmentResult[];
    accessory?: ReactNode;
    children?: ReactNode;
}

export function TrendCard({ title, result, results, accessory, children }: ITrendCardProps): ReactElement {
    const { isCramped, hasLargeText } = useRoom();
    const count = hasLargeText ? MOST_POINTS.largeText : MOST_POINTS[isCramped ? 'cramped' : 'roomy'];
    const shown = historyUpTo(results, result).slice(0, count).reverse();
    return (
        <Card>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="subheading" isHeading>
                    {title}
                </Text>
                {accessory}
            </View>
            <View className="gap-3">
                <TrendChart instrument={result.instrument} results={shown} height={HEIGHTS[result.instrument]} />
                {children}
            </View>
        </Card>
    );
}

/** A card for each questionnaire that has a result. */
export function Trends({ results }: Pick<ITrendCardProps, 'results'>): ReactNode {
    const wordingOf = useWording();
    return INSTRUMENTS.flatMap((instrument) => latestOf(results, instrument) ?? []).map((latest) => (
        <TrendCard
            key={latest.instrument}
            title={wordingOf(latest.instrument).label}
            result={latest}
            results={results}
            accessory={<BandChip band={latest.band} score={latest.score} />}
        >
            <ChangeLine history={historyUpTo(results, latest)} />
        </TrendCard>
    ));
}
