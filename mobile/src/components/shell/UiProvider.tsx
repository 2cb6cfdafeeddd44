import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastViewport } from '@/components/feedback';
import { KitProvider } from '@/components/ui';
import { KeyboardProvider } from '@/native/keyboard';

import { CrisisSheet } from './CrisisSheet';

const TOASTS = <ToastViewport />;

/** Everything that the parts need around them. It needs no session and no network, so neither does crisis help. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <KitProvider topmost={TOASTS}>
                        <StatusBar style="auto" />
                        <View className="flex-1 bg-background">{children}</View>
                        <CrisisSheet />
                    </KitProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
