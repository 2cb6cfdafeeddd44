import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { Divider, useColor } from '@/components/ui';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/native/keyboard';

// Keeps a field's error in sight too, not only the field.
const ROOM_UNDER_FIELD = 56;

const styles = StyleSheet.create({ scroll: { flex: 1 }, content: { flexGrow: 1 } });

interface IScreenScrollProps {
    children: ReactNode;
    footer: ReactNode;
    /** The room under the footer that the keyboard covers anyway. */
    footerLift: number;
    onRefresh?: () => unknown;
}

/** A scrolling body that keeps the focused field, and the footer, above the keyboard. */
export function ScreenScroll({ children, footer, footerLift, onRefresh }: IScreenScrollProps): ReactElement {
    const [footerHeight, setFooterHeight] = useState(0);
    const [heights, setHeights] = useState({ window: 0, content: 0 });
    const [isRefreshing, setIsRefreshing] = useState(false);
    const accent = useColor('accent');

    const measure = (part: keyof typeof heights, height: number): void => {
        if (footer) setHeights((known) => ({ ...known, [part]: Math.round(height) }));
    };
    const refresh = (): void => {
        setIsRefreshing(true);
        void Promise.allSettled([onRefresh?.()]).then(() => setIsRefreshing(false));
    };

    return (
        <>
            <KeyboardAwareScrollView
                tabIndex={0}
                style={styles.scroll}
                contentContainerStyle={styles.content}
                bottomOffset={footerHeight + ROOM_UNDER_FIELD}
                keyboardShouldPersistTaps="handled"
                onLayout={({ nativeEvent }) => measure('window', nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => measure('content', height)}
                refreshControl={
                    onRefresh && (
                        <RefreshControl
                            refreshing={isRefreshing}
                            onRefresh={refresh}
                            tintColor={accent}
                            colors={[accent]}
                        />
                    )
                }
            >
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView
                offset={{ opened: footerLift }}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
                {footer}
                {/* Without an edge, content that goes on beneath the footer seems to end at it. */}
                {heights.content > heights.window && <Divider className="absolute inset-x-0 top-0 bg-border" />}
            </KeyboardStickyView>
        </>
    );
}
