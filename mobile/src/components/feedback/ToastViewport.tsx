import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn, createPile, Icon, Text, useAnnouncement, useRoom } from '@/components/ui';
import { useKeyboardState } from '@/native/keyboard';
import { type IToast, toast, useToastStore } from '@/stores/toastStore';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

// Clear of a tab bar or a footer's buttons.
const BOTTOM_OFFSET = 84;
const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

/** Each open sheet or dialog has a viewport of its own. The last one mounted is on top, and shows the toast. */
const useIsOnTop = createPile();

function Toast({ shown }: { shown: IToast }): ReactElement {
    const isError = shown.kind === 'error';
    useAnnouncement(shown.text);
    useEffect(() => {
        const timer = setTimeout(toast.dismiss, SHORTEST_MS + shown.text.length * READING_MS_PER_CHARACTER);
        return () => clearTimeout(timer);
    }, [shown]);

    return (
        <View
            role={isError ? 'alert' : 'status'}
            className={cn(
                'max-w-md shrink flex-row items-center gap-2.5 rounded-panel px-4 py-3 shadow-lg',
                isError ? 'bg-danger' : 'bg-foreground',
            )}
        >
            <Icon icon={ICONS[shown.kind]} color={isError ? 'danger-foreground' : 'background'} />
            <Text
                variant="secondary"
                weight="semibold"
                className={cn('shrink', isError ? 'text-danger-foreground' : 'text-background')}
            >
                {shown.text}
            </Text>
        </View>
    );
}

export function ToastViewport(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const shown = useToastStore((state) => state.shown);
    const { isWide } = useRoom();
    const isOnTop = useIsOnTop();
    const keyboardHeight = useKeyboardState(({ height }) => height);

    // Old good news should not cover a sheet that opens after it.
    useEffect(() => {
        if (useToastStore.getState().shown?.kind === 'success') toast.dismiss();
    }, []);

    return (
        <View
            aria-live="polite"
            pointerEvents="none"
            className={cn('absolute inset-x-4 z-10 flex-row', !isWide && 'justify-center')}
            style={{ bottom: Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET }}
        >
            {isOnTop && shown && <Toast shown={shown} />}
        </View>
    );
}
