import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

import { FIRST_DRAWN, type IBottomUpListProps } from './bottomUpListProps';

export function BottomUpList<TItem extends { id: string }>({
    items,
    renderItem,
    top,
    bottom,
    onTopReached,
    ref,
}: IBottomUpListProps<TItem>): ReactElement {
    const list = useRef<FlatList<TItem>>(null);
    useImperativeHandle(ref, () => ({
        scrollToBottom: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    }));

    return (
        <FlatList
            ref={list}
            inverted
            data={items}
            keyExtractor={({ id }) => id}
            initialNumToRender={FIRST_DRAWN}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            onEndReached={onTopReached}
            contentContainerClassName="grow justify-end px-4"
            ListFooterComponent={top}
            ListHeaderComponent={bottom}
            renderItem={({ item, index }) => renderItem(item, index)}
        />
    );
}
