import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { cn, COLUMN } from './cn';
import { useRoom } from './room';
import { useSheetLimit } from './useSheetLimit';
import { SLIDE, useSheetPresence } from './useSheetPresence';

const MARGIN = 16;
const FLOATING_MARGIN = 64;
const TALL = ['90%'];

export const InSheetContext = createContext(false);

interface ISheetProps {
    isOpen: boolean;
    onClose: () => void;
    title: string;
    children: ReactNode;
    /** False while the sheet must stay, as during a payment. */
    isDismissable?: boolean;
    /** Keeps one height instead of fitting the content, for a list that a search shortens. */
    isTall?: boolean;
}

// The library's own ground and handle call themselves sliders.
function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
    const corners = useRoom().isWide ? 'rounded-sheet' : 'rounded-t-sheet';
    return <View style={style} className={cn('pointer-events-none bg-surface', corners)} />;
}

function Handle(): ReactElement {
    return (
        <View className="h-5 items-center pt-2">
            <View className="h-1.25 w-10 rounded-full bg-field-border/50" />
        </View>
    );
}

/** Once closed it no longer updates, so it slides away as it was, even if its owner has already dropped the data. */
const Content = memo(
    function Content({ title, onClose, isDismissable, children }: ISheetProps): ReactElement {
        const { t } = useTranslation();
        const { bottom } = useSafeAreaInsets();
        return (
            <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
                <View>
                    <View className="mx-4 flex-row items-center gap-3 bg-surface pb-2 pl-1">
                        <Text variant="heading" maxFontSizeMultiplier={1.3} className="flex-1">
                            {title}
                        </Text>
                        <IconButton
                            icon={X}
                            tone="neutral"
                            label={t('common.close')}
                            isDisabled={!isDismissable}
                            onPress={onClose}
                            className="web:-outline-offset-2"
                        />
                    </View>
                </View>
                <View className="gap-3 px-4 pt-1" style={{ paddingBottom: bottom + MARGIN }}>
                    <InSheetContext value>{children}</InSheetContext>
                </View>
            </BottomSheetScrollView>
        );
    },
    (_, next) => !next.isOpen,
);

export function Sheet({
    isOpen,
    onClose,
    title,
    children,
    isDismissable = true,
    isTall,
}: ISheetProps): ReactElement | null {
    const { top } = useSafeAreaInsets();
    const { isWide } = useRoom();
    const topInset = top + (isWide ? FLOATING_MARGIN : MARGIN);
    const bottomInset = isWide ? FLOATING_MARGIN : 0;
    const { tallest, onFrameLayout } = useSheetLimit(topInset + bottomInset);
    const requestClose = (): void => {
        if (isOpen && isDismissable) onClose();
    };
    const { sheetRef, isPresent, onSlidAway } = useSheetPresence(isOpen, requestClose);
    if (!isPresent) return null;

    return (
        <Overlay label={title} onClose={requestClose} isLeaving={!isOpen}>
            <Backdrop isShown={isOpen} onPress={requestClose} />
            {/* Without the clip, a browser scrolls the frame to reach a control that is still sliding in. */}
            <View
                className={cn(COLUMN, 'flex-1 web:*:overflow-clip!', isWide && 'web:*:rounded-b-sheet')}
                pointerEvents={isOpen ? 'box-none' : 'none'}
                onLayout={onFrameLayout}
            >
                <BottomSheet
                    ref={sheetRef}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    detached={isWide}
                    topInset={topInset}
                    bottomInset={bottomInset}
                    maxDynamicContentSize={tallest}
                    snapPoints={isTall ? TALL : undefined}
                    enableDynamicSizing={!isTall}
                    enablePanDownToClose={isDismissable}
                    keyboardBlurBehavior="restore"
                    animationConfigs={SLIDE}
                    backgroundComponent={Ground}
                    handleComponent={Handle}
                    onClose={onSlidAway}
                >
                    <Content isOpen={isOpen} title={title} isDismissable={isDismissable} onClose={requestClose}>
                        {children}
                    </Content>
                </BottomSheet>
            </View>
        </Overlay>
    );
}
