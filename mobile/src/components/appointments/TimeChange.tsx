import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Icon, Panel, Text, useRoom } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { capitalized } from '@/i18n/format';

const LOOKS = {
    current: { frame: 'border-background', label: 'muted', text: 'muted' },
    new: { frame: 'border-accent bg-accent-soft', label: 'accent', text: 'foreground' },
    proposed: { frame: 'border-warning bg-warning-soft', label: 'warning', text: 'foreground' },
} as const;

interface ITimeChangeProps {
    from: string;
    to: string;
    durationMin: number;
    variant: 'new' | 'proposed';
}

export function TimeChange({ from, to, durationMin, variant }: ITimeChangeProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const isStacked = useRoom().isCramped;

    const card = (kind: keyof typeof LOOKS, startAt: string): ReactElement => {
        const { frame, label, text } = LOOKS[kind];
        return (
            <Panel accessible className={cn('border px-3.5', frame, isStacked ? 'py-2' : 'flex-1 py-3.5')}>
                <Text variant="label" tone={label} className={cn(!isStacked && 'mb-1.5')}>
                    {t(`appointments.time.${kind}`)}
                </Text>
                <Text variant="subheading" tone={text}>
                    {capitalized(format.shortDay(startAt))}
                </Text>
                <Text variant="secondary" tone={text}>
                    {format.timeRange(startAt, durationMin)}
                </Text>
            </Panel>
        );
    };

    return (
        <View className={cn(!isStacked && 'flex-row gap-1.5')}>
            {card('current', from)}
            <Icon icon={isStacked ? ArrowDown : ArrowRight} color="muted" className="self-center" />
            {card(variant, to)}
        </View>
    );
}
