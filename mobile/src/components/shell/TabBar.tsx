import {
    TabBarLayoutCallbackContext,
    type BottomTabBarProps,
    type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { memo, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, cn, COLUMN, Text, type TIcon, Touchable, useColor, useRoom } from '@/components/ui';

import { Brand } from './Brand';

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
    isInRail: boolean;
}

const Tab = memo(function Tab({
    navigation,
    route,
    label,
    icon,
    count,
    isSelected,
    isInRail,
}: ITabProps): ReactElement {
    const { t } = useTranslation();
    const tone = isSelected ? 'accent' : 'muted';
    const color = useColor(tone);
    const open = (): void => {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };

    const tab = {
        role: 'tab',
        'aria-selected': isSelected,
        'aria-label': count > 0 ? t('common.tabWithBadge', { label, count }) : label,
        onPress: open,
    } as const;
    const glyph = icon?.({ focused: isSelected, color, size: ICON_SIZE });

    if (isInRail) {
        return (
            <Touchable
                {...tab}
                className={cn('min-h-12 flex-row items-center gap-3 rounded-full px-4', isSelected && 'bg-accent-soft')}
            >
                <View aria-hidden>{glyph}</View>
                <Text tone={tone} weight={isSelected ? 'semibold' : 'medium'} className="grow">
                    {label}
                </Text>
                <Badge count={count} />
            </Touchable>
        );
    }
    return (
        <Touchable {...tab} className="flex-1 items-center pb-2 web:-outline-offset-2">
            <View className={cn('h-1 w-8 rounded-full', isSelected && 'bg-accent')} />
            <View aria-hidden className="mt-1.5 mb-1">
                {glyph}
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

/** Along the bottom, or in a wide window a rail at the side. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
    const reportLayout = use(TabBarLayoutCallbackContext);
    const isRail = useRoom().isWide;

    return (
        <View
            role="navigation"
            onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
            className={cn('border-separator bg-surface', isRail ? 'min-w-58 border-r' : 'border-t')}
            style={isRail ? { paddingTop: insets.top, paddingLeft: insets.left } : { paddingBottom: insets.bottom }}
        >
            {isRail && <Brand className="min-h-19 px-6" />}
            <View role="tablist" className={isRail ? 'gap-1 px-3' : cn(COLUMN, 'flex-row px-1')}>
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
                            isInRail={isRail}
                        />
                    );
                })}
            </View>
        </View>
    );
}
