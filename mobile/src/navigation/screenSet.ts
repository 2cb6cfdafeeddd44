import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { TTextKey } from '@/i18n/types';

import type { IStackParams, ITabParams, TScreenProps, TTabProps } from './types';

interface IEntry<TProps> {
    component: ComponentType<TProps>;
    /** Under /app/ on the web, and under leeward://app/ on a phone. */
    path: string;
    /** Names the browser's tab, and the tab in the tab bar. */
    title: TTextKey;
}

export interface IStackEntry<TProps = object> extends IEntry<TProps> {
    options?: NativeStackNavigationOptions;
}

export interface ITabEntry<TProps = object> extends IEntry<TProps> {
    icon: LucideIcon;
    useBadge?: () => number;
}

/** All that one kind of user can open. They start on the first tab or, with no tabs, on the first screen. */
export interface IScreenSet {
    tabs: { [TName in keyof ITabParams]?: ITabEntry<TTabProps<TName>> };
    stack: { [TName in keyof IStackParams]?: IStackEntry<TScreenProps<TName>> };
}

// Each component was checked against its own route where it was listed. The navigators treat them all alike.
export function tabsOf({ tabs }: IScreenSet): [string, ITabEntry][] {
    return Object.entries(tabs as Record<string, ITabEntry>);
}

export function stackOf({ stack }: IScreenSet): [string, IStackEntry][] {
    return Object.entries(stack as Record<string, IStackEntry>);
}
