import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/components/ui';

import { useIsBesideRail } from './rail';

/** Holds two of `Pane`: side by side in a wide window, and otherwise one under the other. */
export function Panes({ children }: { children: ReactNode }): ReactElement {
    return <View className={useIsBesideRail() ? 'flex-row gap-6' : 'gap-3'}>{children}</View>;
}

export function Pane({ children }: { children: ReactNode }): ReactElement {
    return <View className={cn('gap-3', useIsBesideRail() && 'flex-1')}>{children}</View>;
}
