import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn, Text, Touchable, useRoom } from '@/components/ui';

import { Sailboat } from './Sailboat';
import { Waves } from './Waves';

interface IHeroProps {
    label: string;
    accessory?: ReactNode;
    /** Has the whole width, above the boat. */
    headline: ReactNode;
    children: ReactNode;
    /** Makes a button of the headline and the words under it. */
    onPress?: () => void;
    /** Sits on the water, which deepens to hold it. */
    action?: ReactNode;
}

/** The one thing that matters most on a screen. */
export function Hero({ label, accessory, headline, children, onPress, action }: IHeroProps): ReactElement {
    const hasBoat = !useRoom().hasLargeText;
    const words = (
        <View className="gap-0.5">
            {headline}
            <View className={cn('gap-0.5', hasBoat && 'min-h-12 pr-16')}>{children}</View>
        </View>
    );

    return (
        <View className="overflow-hidden rounded-card bg-hero">
            <View className="gap-1.5 px-5 pt-4 pb-7">
                <View className="min-h-6.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                    <Text variant="label" tone="hero-muted" className="shrink">
                        {label}
                    </Text>
                    {accessory}
                </View>
                {hasBoat && <Sailboat width={62} className="absolute right-5 bottom-2" />}
                <Waves height={22} className="-bottom-px" />
                {onPress ? <Touchable onPress={() => onPress()}>{words}</Touchable> : words}
            </View>
            <View className="gap-2 bg-hero-wave px-5 pt-2 pb-4">
                <Waves height={action ? 46 : 28} color="hero-surf" crest="swell" className="opacity-20" />
                {action}
            </View>
        </View>
    );
}
