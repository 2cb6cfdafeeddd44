import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ShellProvider, UiProvider } from '@/components/shell';
import { closeCrisisSheet } from '@/stores/crisisStore';
import { toast } from '@/stores/toastStore';

const Stack = createNativeStackNavigator();

interface IRenderOptions {
    isOffline?: boolean;
    /** What `useRoute` gives the screen. */
    params?: object;
}

/** Renders a screen or a part inside the real UI providers, a navigator and an empty query cache. */
export function renderScreen(ui: ReactElement, { isOffline = false, params }: IRenderOptions = {}): RenderResult {
    toast.dismiss();
    closeCrisisSheet();
    // An endless gcTime starts no timer that would outlive the test.
    const queryClient = new QueryClient({
        defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
    });

    function Providers({ children }: { children: ReactNode }): ReactElement {
        return (
            <UiProvider>
                <QueryClientProvider client={queryClient}>
                    <ShellProvider isOffline={isOffline}>
                        <NavigationContainer>
                            <Stack.Navigator screenOptions={{ headerShown: false }}>
                                <Stack.Screen name="Subject" initialParams={params}>
                                    {() => children}
                                </Stack.Screen>
                            </Stack.Navigator>
                        </NavigationContainer>
                    </ShellProvider>
                </QueryClientProvider>
            </UiProvider>
        );
    }

    return render(ui, { wrapper: Providers });
}
