import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/native/keyboard';

import { Backdrop } from './Backdrop';
import { Card } from './Card';
import type { TIcon } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { InSheetContext } from './Sheet';
import { Text } from './Text';
import type { TTone } from './colors';
import { useRoom } from './room';

const styles = StyleSheet.create({
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

interface IDialogProps {
    isOpen: boolean;
    onClose: () => void;
    title: string;
    body?: ReactNode;
    icon?: TIcon;
    tone?: TTone;
    children?: ReactNode;
    /** Buttons, the safe one first. */
    actions: ReactNode;
}

export function Dialog({
    isOpen,
    onClose,
    title,
    body,
    icon,
    tone,
    children,
    actions,
}: IDialogProps): ReactElement | null {
    const { top, bottom } = useSafeAreaInsets();
    const { isCramped, isShort } = useRoom();
    if (!isOpen) return null;

    return (
        <Overlay label={title} onClose={() => onClose()}>
            <Backdrop isShown onPress={onClose} />
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={[styles.stage, { marginTop: top, marginBottom: bottom, paddingHorizontal: isCramped ? 12 : 24 }]}
            >
                <Card className="my-4 w-full max-w-sm shrink rounded-sheet p-0">
                    <ScrollView
                        contentContainerClassName="gap-4 p-6"
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                    >
                        {icon && !isShort && <IconTile icon={icon} tone={tone} size="lg" isRound />}
                        <View className="gap-2">
                            <Text variant="heading">{title}</Text>
                            {!!body && <Text tone="muted">{body}</Text>}
                        </View>
                        <InSheetContext value={false}>{children}</InSheetContext>
                        <View className="gap-2">{actions}</View>
                    </ScrollView>
                </Card>
            </KeyboardAvoidingView>
        </Overlay>
    );
}
