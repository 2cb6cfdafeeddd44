import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { cn } from './cn';

/** Round where one answer is chosen, square where several can be. */
export function CheckMark({ isChecked, isSquare }: { isChecked: boolean; isSquare?: boolean }): ReactElement {
    return (
        <View
            className={cn(
                'size-5.5 items-center justify-center',
                isSquare ? 'rounded-md' : 'rounded-full',
                isChecked ? 'bg-accent' : 'border border-field-border bg-field',
            )}
        >
            {isChecked && <Icon icon={Check} size={14} color="accent-foreground" strokeWidth={3} />}
        </View>
    );
}
