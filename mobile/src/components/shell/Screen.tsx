import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner, OfflineContext } from '@/components/feedback';
import { cn, COLUMN, useRoom } from '@/components/ui';
import { focusScreen } from '@/native/focusScreen';
import { KeyboardAvoidingView } from '@/native/keyboard';

import { ScreenScroll } from './ScreenScroll';
import { SPREAD, useIsBesideRail } from './rail';

const styles = StyleSheet.create({ fill: { flex: 1 } });

interface IScreenProps {
    children?: ReactNode;
    header?: ReactNode;
    /** A picture that runs under the status bar, in place of the header. */
    hero?: ReactNode;
    banner?: ReactNode;
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    footerVariant?: 'plain' | 'bar';
    /** False for a screen that brings its own list. */
    isScrollable?: boolean;
    hasGutter?: boolean;
    /** Pull to refresh. The spinner shows until the returned promise settles. */
    onRefresh?: () => unknown;
    /** What being offline means on this screen. */
    offlineMessage?: string;
    className?: string;
}

export function Screen({
    children,
    header,
    hero,
    banner,
    footer,
    footerVariant = 'plain',
    isScrollable = true,
    hasGutter = true,
    onRefresh,
    offlineMessage,
    className,
}: IScreenProps): ReactElement {
    // One screen can replace another with no navigation, as the steps of the intake do.
    useEffect(focusScreen, []);
    const insets = useSafeAreaInsets();
    const isOffline = use(OfflineContext);
    const { isWide } = useRoom();
    const isBesideRail = useIsBesideRail();
    const tabBarHeight = isBesideRail ? undefined : use(TabBarLayoutContext)?.height;
    // A tab bar keeps clear of the home bar itself.
    const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
    const homeBarRoom = <View style={{ height: bottomInset }} />;

    const banners = (
        <>
            {isOffline && <OfflineBanner message={offlineMessage} />}
            {banner}
        </>
    );
    const body = (
        <>
            {hero}
            {!!hero && banners}
            <View
                className={cn(
                    COLUMN,
                    'gap-3 pt-2',
                    isScrollable ? 'grow pb-4' : 'flex-1',
                    hasGutter && 'px-4',
                    isBesideRail ? SPREAD : isWide && 'pt-6',
                    className,
                )}
            >
                {children}
            </View>
            {!footer && homeBarRoom}
        </>
    );
    const pinned = !!footer && (
        <View className={footerVariant === 'bar' ? 'border-t border-separator bg-surface' : 'bg-background'}>
            <View className={cn(COLUMN, 'gap-2.5 px-4 py-3')}>{footer}</View>
            {homeBarRoom}
        </View>
    );

    return (
        <View
            role="main"
            className="flex-1 bg-background"
            style={{ paddingTop: hero ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
            {header}
            {!hero && banners}
            {isScrollable ? (
                <ScreenScroll footer={pinned} footerLift={tabBarHeight ?? insets.bottom} onRefresh={onRefresh}>
                    {body}
                </ScreenScroll>
            ) : (
                <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
                    {body}
                    {pinned}
                </KeyboardAvoidingView>
            )}
        </View>
    );
}
