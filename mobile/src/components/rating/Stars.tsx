import { MAX_STARS } from '@leeward/core/scheduling/policy';
import StarGlyph from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';

const MEANINGS = ['poor', 'fair', 'okay', 'good', 'excellent'] as const;

function Star({ isLit, size }: { isLit: boolean; size: number }): ReactElement {
    return (
        <Icon
            icon={StarGlyph}
            size={size}
            strokeWidth={1.4}
            color={isLit ? 'warning' : 'field-border'}
            fill={isLit ? 'sun' : undefined}
        />
    );
}

export function Stars({ value, size = 20 }: { value: number; size?: number }): ReactElement {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="img"
            aria-label={t('rating.outOf', { stars: value, max: MAX_STARS })}
            className="flex-row gap-0.5"
        >
            {MEANINGS.map((meaning, index) => (
                <Star key={meaning} isLit={index < value} size={size} />
            ))}
        </View>
    );
}

interface IStarChoiceProps {
    label: string;
    /** 0 until one is chosen. */
    value: number;
    onChange: (stars: number) => void;
}

export function StarChoice({ label, value, onChange }: IStarChoiceProps): ReactElement {
    const { t } = useTranslation();
    const chosen = MEANINGS[value - 1];
    return (
        <View className="items-center gap-1">
            <View role="radiogroup" aria-label={label} className="w-full max-w-72 flex-row">
                {MEANINGS.map((meaning, index) => (
                    <Touchable
                        key={meaning}
                        role="radio"
                        aria-label={`${t('rating.stars', { count: index + 1 })}, ${t(`rating.meanings.${meaning}`)}`}
                        aria-checked={meaning === chosen}
                        onPress={() => onChange(index + 1)}
                        className="flex-1 items-center rounded-tile py-2"
                    >
                        <Star isLit={index < value} size={42} />
                    </Touchable>
                ))}
            </View>
            <Text weight={chosen && 'semibold'} tone={chosen ? 'foreground' : 'muted'}>
                {t(chosen ? `rating.meanings.${chosen}` : 'rating.choose')}
            </Text>
        </View>
    );
}
