import {
    TabBarLayoutCallbackContext,
    type BottomTabBarProps,
    type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { memo, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, cn, COLUMN, Text, type TIcon, Touchable, useColor } from '@/components/ui';

const ICON_SIZE = 22;

export function tabIcon(Glyph: TIcon): BottomTabNavigationOptions['tabBarIcon'] {
    return function TabIcon({ focused, color, size }) {
        return <Glyph color={color} size={size} strokeWidth={focused ? 2.25 : 1.9} />;
    };
}

interface ITabProps extends Pick<BottomTabBarProps, 'navigation'> {
    route: BottomTabBarProps['state']['routes'][number];
    label: string;
    icon: BottomTabNavigationOptions['tabBarIcon'];
    count: number;
    isSelected: boolean;
}

const Tab = memo(function Tab({ navigation, route, label, icon, count, isSelected }: ITabProps): ReactElement {
    const { t } = useTranslation();
    const tone = isSelected ? 'accent' : 'muted';
    const color = useColor(tone);
    const open = (): void => {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };

    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.tabWithBadge', { label, count }) : label}
            onPress={open}
            className="flex-1 items-center pb-2 web:-outline-offset-2"
        >
            <View className={cn('h-1 w-8 rounded-full', isSelected && 'bg-accent')} />
            <View aria-hidden className="mt-1.5 mb-1">
                {icon?.({ focused: isSelected, color, size: ICON_SIZE })}
            </View>
            <Text
                variant="micro"
                tone={tone}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {label}
            </Text>
            <Badge
                count={count}
                className="absolute top-0.5 left-1/2 ml-1 min-h-5.5 min-w-5.5 border-2 border-surface"
            />
        </Touchable>
    );
});

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
    const reportLayout = use(TabBarLayoutCallbackContext);
    return (
        <View
            role="navigation"
            onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
            className="border-t border-separator bg-surface"
            style={{ paddingBottom: insets.bottom }}
        >
            <View role="tablist" className={cn(COLUMN, 'flex-row px-1')}>
                {state.routes.map((route, index) => {
                    const options = descriptors[route.key]?.options;
                    return (
                        <Tab
                            key={route.key}
                            navigation={navigation}
                            route={route}
                            label={options?.title ?? route.name}
                            icon={options?.tabBarIcon}
                            count={Number(options?.tabBarBadge ?? 0)}
                            isSelected={index === state.index}
                        />
                    );
                })}
            </View>
        </View>
    );
}
