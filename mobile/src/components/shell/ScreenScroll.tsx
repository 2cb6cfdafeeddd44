import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { useColor } from '@/components/ui';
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
    const [isRefreshing, setIsRefreshing] = useState(false);
    const accent = useColor('accent');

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
            </KeyboardStickyView>
        </>
    );
}
