import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { changeBetween } from '@leeward/core/assessments/scoring';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FirstLine, Icon, Strong, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const DIRECTIONS = {
    lower: { icon: TrendingDown, reliableTone: 'success' },
    same: { icon: Equal, reliableTone: 'foreground' },
    higher: { icon: TrendingUp, reliableTone: 'warning' },
} as const;

function directionOf(points: number): keyof typeof DIRECTIONS {
    if (points === 0) return 'same';
    return points < 0 ? 'lower' : 'higher';
}

/** The newest of `history` against the one before. Only a reliable change is coloured, and it says so in words too. */
export function ChangeLine({ history }: { history: readonly TAssessmentResult[] }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const [result, previous] = history;
    if (!result || !previous) return null;

    const { points, isReliable } = changeBetween(result.instrument, previous.score, result.score);
    const direction = directionOf(points);
    const { icon, reliableTone } = DIRECTIONS[direction];
    const tone = isReliable ? reliableTone : 'foreground';
    const day = format.monthDay(previous.takenAt);

    return (
        <View className="flex-row gap-2">
            <FirstLine>
                <Icon icon={icon} color={tone} />
            </FirstLine>
            <Text variant="secondary" tone="muted" className="flex-1">
                <Strong tone={tone}>{t(`assessments.change.${direction}`, { count: Math.abs(points), day })}</Strong>
                {points !== 0 && `\n${t(isReliable ? 'assessments.change.reliable' : 'assessments.change.slight')}`}
            </Text>
        </View>
    );
}
