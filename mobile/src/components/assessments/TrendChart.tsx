import type { TBand, TInstrument } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import { useUniwind } from 'uniwind';

import { useColor, useRoom } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { layOutTrend, MARGIN } from './trendLayout';
import { useWording } from './useWording';

const FONT_SIZE = 12;
const MOST_ZOOM = 1.35;
const BAND_GAP = 2;

const TINTS: Record<TBand, { color: 'accent' | 'sun'; light: number; dark: number }> = {
    minimal: { color: 'accent', light: 0.1, dark: 0.1 },
    mild: { color: 'accent', light: 0.05, dark: 0.05 },
    moderate: { color: 'sun', light: 0.17, dark: 0.04 },
    'moderately severe': { color: 'sun', light: 0.32, dark: 0.08 },
    severe: { color: 'sun', light: 0.48, dark: 0.12 },
};

interface ILabelProps extends Pick<TextProps, 'textAnchor' | 'children'> {
    x: number;
    /** The middle of the text. */
    y: number;
    isStrong?: boolean;
}

function Label({ x, y, isStrong, ...text }: ILabelProps): ReactElement {
    return (
        <SvgText
            transform={`translate(${x} ${y + FONT_SIZE / 3})`}
            fontSize={FONT_SIZE}
            fontWeight={isStrong ? '600' : '400'}
            fill={useColor(isStrong ? 'foreground' : 'muted')}
            textAnchor="middle"
            {...text}
        />
    );
}

interface ITrendChartProps {
    instrument: TInstrument;
    /** Oldest first. */
    results: readonly TAssessmentResult[];
    height: number;
}

export function TrendChart({ instrument, results, height }: ITrendChartProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { label } = useWording()(instrument);
    const scheme = useUniwind().theme === 'dark' ? 'dark' : 'light';
    const colors = { accent: useColor('accent'), sun: useColor('sun'), surface: useColor('surface') };
    // A drawing ignores the user's text size, so the whole of it is enlarged.
    const zoom = Math.min(useRoom().fontScale, MOST_ZOOM);
    const [frameWidth, setFrameWidth] = useState(0);
    const width = Math.max(frameWidth / zoom, MARGIN.left);
    const { bands, ticks, points } = layOutTrend(instrument, results, { width, height });
    const scores = results
        .map(({ takenAt, score, band }) => `${format.monthDay(takenAt)}: ${score}, ${t(`assessments.bands.${band}`)}`)
        .join('. ');

    return (
        <View
            accessible
            role="img"
            aria-label={t('assessments.chart', { label, scores })}
            onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
            className="web:font-sans"
        >
            <Svg
                width="100%"
                height={height * zoom}
                viewBox={`0 0 ${width} ${height}`}
                aria-hidden
                opacity={width > MARGIN.left ? 1 : 0}
            >
                {bands.map(({ band, top, height: bandHeight }) => (
                    <G key={band}>
                        <Rect
                            transform={`translate(${MARGIN.left} ${top + BAND_GAP / 2})`}
                            width={width - MARGIN.left}
                            height={bandHeight - BAND_GAP}
                            rx={6}
                            fill={colors[TINTS[band].color]}
                            fillOpacity={TINTS[band][scheme]}
                        />
                        <Label x={width - 8} y={top + bandHeight / 2} textAnchor="end">
                            {t(band === 'moderately severe' ? 'assessments.shortBand' : `assessments.bands.${band}`)}
                        </Label>
                    </G>
                ))}
                {ticks.map(({ score, y }) => (
                    <Label key={score} x={MARGIN.left - 7} y={y} textAnchor="end">
                        {score}
                    </Label>
                ))}
                <Polyline
                    points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
                {points.map(({ result, x, y, isLatest, hasDate }) => (
                    <G key={result.id}>
                        {isLatest && <Circle cx={x} cy={y} r={11} fill={colors.accent} fillOpacity={0.2} />}
                        <Circle
                            cx={x}
                            cy={y}
                            r={4.5}
                            fill={isLatest ? colors.accent : colors.surface}
                            stroke={colors.accent}
                            strokeWidth={2.5}
                        />
                        <Label x={x} y={y - (isLatest ? 18 : 15)} isStrong>
                            {result.score}
                        </Label>
                        {hasDate && (
                            <Label x={x} y={height - 9} isStrong={isLatest}>
                                {format.monthDay(result.takenAt)}
                            </Label>
                        )}
                    </G>
                ))}
            </Svg>
        </View>
    );
}
