import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

import { useRoom } from '@/components/ui';

/** Widens a column to hold two panes. */
export const SPREAD = 'max-w-spread px-8';

/** True for a tab's screen in a wide window, where the tabs stand in a rail at its side. */
export function useIsBesideRail(): boolean {
    return useRoom().isWide && use(TabBarLayoutContext) !== undefined;
}
