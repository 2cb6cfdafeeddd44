import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Text, useRoom } from '@/components/ui';

export function Bubble({ text, isOwn }: { text: string; isOwn?: boolean }): ReactElement {
    const { t } = useTranslation();
    // Otherwise only its side and its colour say who wrote it.
    const spoken =
        isOwn && ({ accessible: true, role: 'article', 'aria-label': t('messages.youSaid', { said: text }) } as const);

    return (
        <View
            {...spoken}
            className={cn(
                'rounded-panel px-3.5 py-2.5',
                useRoom().isCramped ? 'max-w-[94%]' : 'max-w-[84%]',
                isOwn ? 'self-end rounded-br-md bg-accent' : 'self-start rounded-bl-md bg-surface',
            )}
        >
            <Text selectable tone={isOwn ? 'accent-foreground' : 'foreground'}>
                {text}
            </Text>
        </View>
    );
}
