import { Fragment, type ReactElement, useDeferredValue, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FIRST_DRAWN, type IBottomUpListProps } from './bottomUpListProps';

// A reversed box is scrolled from its bottom, by negative offsets.
const styles = StyleSheet.create({ fromBottom: { flexDirection: 'column-reverse' } });

/** Not an inverted list, which a browser's screen reader, Tab key and selection would all meet upside down. */
export function BottomUpList<TItem extends { id: string }>({
    items,
    renderItem,
    top,
    bottom,
    onTopReached,
    ref,
}: IBottomUpListProps<TItem>): ReactElement {
    const list = useRef<ScrollView>(null);
    const count = useDeferredValue(Infinity, FIRST_DRAWN);
    useImperativeHandle(ref, () => ({ scrollToBottom: () => list.current?.scrollTo({ y: 0, animated: false }) }));

    return (
        <ScrollView
            ref={list}
            tabIndex={0}
            style={styles.fromBottom}
            contentContainerClassName="grow px-4"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
                const heightAbove = contentSize.height - layoutMeasurement.height + contentOffset.y;
                if (heightAbove < layoutMeasurement.height) onTopReached();
            }}
        >
            {top}
            {items
                .slice(0, count)
                .map((item, index) => <Fragment key={item.id}>{renderItem(item, index)}</Fragment>)
                .reverse()}
            {bottom}
        </ScrollView>
    );
}
