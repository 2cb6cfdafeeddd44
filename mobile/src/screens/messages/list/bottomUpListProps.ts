import type { ReactElement, Ref } from 'react';

/** Enough to fill a screen. */
export const FIRST_DRAWN = 15;

export interface IBottomUpList {
    scrollToBottom: () => void;
}

/** A list that opens at its bottom, and keeps its place when items are added at its top. */
export interface IBottomUpListProps<TItem> {
    /** From the bottom up. */
    items: TItem[];
    renderItem: (item: TItem, index: number) => ReactElement;
    top: ReactElement;
    bottom: ReactElement;
    onTopReached: () => void;
    ref: Ref<IBottomUpList>;
}
