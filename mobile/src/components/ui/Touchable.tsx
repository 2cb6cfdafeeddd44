import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { cn } from './cn';
import { keyProps } from './keys';

interface ITouchableProps extends PressableProps {
    ref?: Ref<View>;
}

/** The base of every control: a role, a target that fits a thumb, and a pressed state. */
export function Touchable({ role = 'button', className, ...props }: ITouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            className={cn('min-h-11 min-w-11', !props.disabled && 'active:opacity-60', className)}
            {...keyProps}
            {...props}
        />
    );
}
