import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn, Icon, Text } from '@/components/ui';

interface INameTagProps {
    label: string;
    isMuted?: boolean;
    className?: string;
}

/** Brings its own dark ground, so that it reads on any picture. */
export function NameTag({ label, isMuted, className }: INameTagProps): ReactElement {
    return (
        <View className={cn('shrink flex-row items-center gap-1.5 rounded-note bg-night/80 px-2.5 py-1', className)}>
            {isMuted && <Icon icon={MicOff} size={14} color="sun" />}
            <Text
                variant="caption"
                weight="semibold"
                tone="hero-foreground"
                maxFontSizeMultiplier={1.4}
                className="shrink"
            >
                {label}
            </Text>
        </View>
    );
}
