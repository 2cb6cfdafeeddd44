import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to a screen that has steps of its own. Without `onBack`, it does what it always does. */
export function useBackButton(onBack: (() => void) | undefined): void {
    useFocusEffect(
        useCallback(() => {
            if (!onBack) return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
}
