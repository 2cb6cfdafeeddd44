import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Text } from '@/components/ui';

import { Logo } from './Logo';

export function Brand({ isOnHero, className }: { isOnHero?: boolean; className?: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <View className={cn('flex-row items-center gap-2', className)}>
            <Logo size={28} />
            <Text
                variant="subheading"
                weight="bold"
                tone={isOnHero ? 'hero-foreground' : 'foreground'}
                maxFontSizeMultiplier={1.2}
            >
                {t('common.appName')}
            </Text>
        </View>
    );
}
