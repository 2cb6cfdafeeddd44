import { MOODS } from '@leeward/core/journal/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { Card, Text, useColor } from '@/components/ui';
import type { IShownEntry } from '@/hooks/journal/useJournal';

const FEWEST_POINTS = 3;
const MOST_POINTS = 14;
const WIDTH = 200;
const HEIGHT = 48;
const MARGIN = 5;

export function MoodTrend({ entries }: { entries: IShownEntry[] }): ReactElement | null {
    const { t } = useTranslation();
    const line = useColor('accent');
    const ground = useColor('accent-soft');
    const moods = entries
        .slice(0, MOST_POINTS)
        .map(({ mood }) => mood)
        .reverse();
    if (moods.length < FEWEST_POINTS) return null;

    const points = moods.map((mood, index) => ({
        x: MARGIN + (index / (moods.length - 1)) * (WIDTH - 2 * MARGIN),
        y: MARGIN + ((MOODS.length - mood) / (MOODS.length - 1)) * (HEIGHT - 2 * MARGIN),
    }));
    const path = points.map(({ x, y }) => `${x},${y}`).join(' ');
    const spoken = t('journal.trend.spoken', {
        moods: moods.map((mood) => t(`journal.moods.level${mood}`)).join(', '),
    });

    return (
        <Card className="flex-row items-center gap-4">
            <View className="shrink">
                <Text weight="semibold">{t('journal.trend.title')}</Text>
                <Text variant="secondary" tone="muted">
                    {t('journal.trend.span', { count: moods.length })}
                </Text>
            </View>
            <View accessible role="img" aria-label={spoken} className="min-w-28 flex-1">
                <Svg
                    width="100%"
                    height={HEIGHT}
                    viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
                    preserveAspectRatio="xMaxYMid meet"
                >
                    <Polygon points={`${MARGIN},${HEIGHT} ${path} ${WIDTH - MARGIN},${HEIGHT}`} fill={ground} />
                    <Polyline points={path} fill="none" stroke={line} strokeWidth={2} strokeLinejoin="round" />
                    {points.map(({ x, y }) => (
                        <Circle key={x} cx={x} cy={y} r={3} fill={line} />
                    ))}
                </Svg>
            </View>
        </Card>
    );
}
