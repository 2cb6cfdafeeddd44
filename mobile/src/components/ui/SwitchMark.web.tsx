import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from './cn';

/** Drawn, because react-native-web's switch would be a second control inside the row. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
    return (
        <View className={cn('h-7 w-12 rounded-full p-0.5', isOn ? 'bg-accent' : 'bg-field-border')}>
            <View className={cn('size-6 rounded-full bg-hero-foreground', isOn && 'self-end')} />
        </View>
    );
}
