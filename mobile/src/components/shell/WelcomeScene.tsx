import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/components/ui';

import { Header } from './Header';
import { Sailboat } from './Sailboat';
import { Waves } from './Waves';

// On a short phone the picture gives way, so that the form under it shows without scrolling.
const SHORTEST_FOR_FULL_SCENE = 740;

export function WelcomeScene(): ReactElement {
    const { top } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isShort = useWindowDimensions().height < SHORTEST_FOR_FULL_SCENE;

    return (
        <View className="overflow-hidden bg-hero" style={{ paddingTop: top }}>
            {isFocused && <StatusBar style="light" />}
            <Header isOnHero />
            <View
                className={cn('w-full max-w-sm items-center justify-end self-center pb-19', isShort ? 'h-44' : 'h-75')}
            >
                <View className="absolute top-[24%] right-[17%] size-13 rounded-full bg-sun" />
                <View className="absolute top-[28%] left-[10%] h-2 w-16 rounded-full bg-hero-muted/15" />
                <View className="absolute top-[35%] left-[16%] h-2 w-15 rounded-full bg-hero-muted/15" />
                <View className="absolute top-[52%] right-[12%] h-2 w-15 rounded-full bg-hero-muted/15" />
                <Sailboat width={isShort ? 88 : 154} />
            </View>
            <Waves height={90} />
            <Waves height={58} color="hero-surf" crest="swell" />
            <Waves height={20} color="background" crest="shore" className="-bottom-px" />
        </View>
    );
}
