import { LOUDEST } from '@leeward/core/video/policy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Text } from '@/components/ui';

const STEPS = Array.from({ length: LOUDEST }, (_, step) => step);

export function MicrophoneLevel({ level, isMuted }: { level: number; isMuted: boolean }): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-3 rounded-note bg-night/80 px-3 py-2">
            <Text variant="caption" tone="hero-foreground" maxFontSizeMultiplier={1.4} className="flex-1">
                {t(isMuted ? 'video.lobby.muted' : 'video.lobby.speak')}
            </Text>
            <View
                accessible
                role="meter"
                aria-label={t('video.lobby.level')}
                aria-valuemin={0}
                aria-valuemax={LOUDEST}
                aria-valuenow={level}
                className="flex-row gap-0.75"
            >
                {STEPS.map((step) => (
                    <View
                        key={step}
                        className={cn('h-4 w-1 rounded-full', step < level ? 'bg-success' : 'bg-hero-foreground/25')}
                    />
                ))}
            </View>
        </View>
    );
}
