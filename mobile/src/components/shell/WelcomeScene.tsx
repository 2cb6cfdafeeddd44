import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn, useRoom } from '@/components/ui';

import { Header } from './Header';
import { Sailboat } from './Sailboat';
import { Waves } from './Waves';

// On a short phone the picture gives way, so that the form under it shows without scrolling.
const SHORTEST_FOR_FULL_SCENE = 740;

export function WelcomeScene(): ReactElement {
    const { top } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isShort = useWindowDimensions().height / useRoom().fontScale < SHORTEST_FOR_FULL_SCENE;

    return (
        <View className="mb-3 overflow-hidden bg-hero" style={{ paddingTop: top }}>
            {isFocused && <StatusBar style="light" />}
            <Header isOnHero />
            <View
                className={cn('mb-19 w-full max-w-sm items-center justify-end self-center', isShort ? 'h-28' : 'h-56')}
            >
                <View
                    className={cn('absolute top-[26%] right-[17%] rounded-full bg-sun', isShort ? 'size-8' : 'size-13')}
                />
                <View className="absolute top-[37%] left-[10%] h-2 w-16 rounded-full bg-hero-muted/15" />
                <View className="absolute top-[47%] left-[16%] h-2 w-15 rounded-full bg-hero-muted/15" />
                <View className="absolute top-[72%] right-[12%] h-2 w-15 rounded-full bg-hero-muted/15" />
                <Sailboat width={isShort ? 88 : 154} />
            </View>
            <Waves height={90} />
            <Waves height={58} color="hero-surf" crest="swell" />
            <Waves height={20} color="background" crest="shore" className="-bottom-px" />
        </View>
    );
}
