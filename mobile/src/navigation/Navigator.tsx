import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigationTheme } from '@/components/shell';
import { focusScreen } from '@/native/focusScreen';

import { Tabs } from './Tabs';
import { linkingOf, stateAt } from './links';
import { type IScreenSet, stackOf, tabsOf } from './screenSet';

const Stack = createNativeStackNavigator();

interface INavigatorProps {
    screens: IScreenSet;
    initialPath?: string;
    /** What is no screen, but needs to navigate. */
    children?: ReactNode;
}

export function Navigator({ screens, initialPath, children }: INavigatorProps): ReactElement {
    const { t } = useTranslation();
    const theme = useNavigationTheme();
    const [linking] = useState(() => linkingOf(screens));
    const [initialState] = useState(() => stateAt(linking, initialPath));
    const titleOf = (options?: { title?: string }): string =>
        [options?.title, t('common.appName')].filter(Boolean).join(' · ');

    return (
        <NavigationContainer
            theme={theme}
            linking={linking}
            initialState={initialState}
            documentTitle={{ formatter: titleOf }}
            onReady={hideSplash}
            onStateChange={focusScreen}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {tabsOf(screens).length > 0 && (
                    <Stack.Screen name="Tabs">{() => <Tabs screens={screens} />}</Stack.Screen>
                )}
                {stackOf(screens).map(([name, { component, title, options }]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{ title: t(title), ...options }}
                    />
                ))}
            </Stack.Navigator>
            {children}
        </NavigationContainer>
    );
}
