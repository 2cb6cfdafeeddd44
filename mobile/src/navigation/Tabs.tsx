import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, tabIcon } from '@/components/shell';
import { useRoom } from '@/components/ui';

import { TabPreparer } from './TabPreparer';
import { type IScreenSet, tabsOf } from './screenSet';

const Tab = createBottomTabNavigator();

interface IBadgeCounterProps {
    tab: BottomTabBarProps['descriptors'][string];
    useBadge: () => number;
}

/** Lives beside the bar, so that a tab counts what is new before it was ever opened. */
function BadgeCounter({ tab: { navigation }, useBadge }: IBadgeCounterProps): null {
    const count = useBadge();
    useEffect(() => navigation.setOptions({ tabBarBadge: count }), [navigation, count]);
    return null;
}

export function Tabs({ screens }: { screens: IScreenSet }): ReactElement {
    const { t } = useTranslation();
    const tabBarPosition = useRoom().isWide ? 'left' : 'bottom';
    const tabs = new Map(tabsOf(screens));
    const [prepared, setPrepared] = useState(0);

    const renderBar = (bar: BottomTabBarProps): ReactElement => (
        <>
            <TabBar {...bar} />
            {Object.values(bar.descriptors).map((tab) => {
                const useBadge = tabs.get(tab.route.name)?.useBadge;
                return useBadge && <BadgeCounter key={tab.route.key} tab={tab} useBadge={useBadge} />;
            })}
            {prepared <= tabs.size && <TabPreparer count={prepared} onChange={setPrepared} />}
        </>
    );

    return (
        <Tab.Navigator tabBar={renderBar} screenOptions={{ headerShown: false, tabBarPosition }}>
            {[...tabs].map(([name, { component, title, icon }], index) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{ title: t(title), tabBarIcon: tabIcon(icon), lazy: index >= prepared }}
                />
            ))}
        </Tab.Navigator>
    );
}
