import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColor } from './colors';
import { SLIDE } from './useSheetPresence';

/** Dims the app behind a sheet or dialog. It takes taps but never the focus: keyboards and screen readers have buttons. */
export function Backdrop({ isShown, onPress }: { isShown: boolean; onPress: () => void }): ReactElement {
    const backgroundColor = useColor('backdrop');
    const opacity = useSharedValue(0);
    const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(() => opacity.set(withTiming(isShown ? 1 : 0, SLIDE)), [isShown, opacity]);

    return (
        <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor }, fade]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onPress()}
        />
    );
}
