import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn, Text } from '@/components/ui';

import { Sailboat } from './Sailboat';
import { Waves } from './Waves';

interface IHeroProps {
    label: string;
    accessory?: ReactNode;
    /** Sits on the water, which deepens to hold it. */
    action?: ReactNode;
    children: ReactNode;
    className?: string;
}

/** The one thing that matters most on a screen. */
export function Hero({ label, accessory, action, children, className }: IHeroProps): ReactElement {
    return (
        <View className={cn('overflow-hidden rounded-card bg-hero', className)}>
            <View className="gap-1.5 px-5 pt-4.5 pb-8">
                <View className="min-h-6.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                    <Text variant="label" tone="hero-muted" className="shrink">
                        {label}
                    </Text>
                    {accessory}
                </View>
                <Sailboat width={62} className="absolute right-5 bottom-2" />
                <Waves height={22} className="-bottom-px" />
                <View className="min-h-14 gap-0.5 pr-16">{children}</View>
            </View>
            <View className="gap-2 bg-hero-wave px-5 pt-3 pb-5">
                <Waves height={action ? 46 : 28} color="hero-surf" crest="swell" className="opacity-20" />
                {action}
            </View>
        </View>
    );
}
