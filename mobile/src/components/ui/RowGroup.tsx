import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider, Panel } from './Card';
import { cn } from './cn';
import type { TTone } from './colors';

interface IRowGroupProps {
    children: ReactNode;
    variant?: 'card' | 'panel' | 'plain';
    tone?: TTone;
    className?: string;
}

export function RowGroup({ children, variant = 'card', tone, className }: IRowGroupProps): ReactElement {
    const rows = Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ));
    if (variant === 'plain') return <View className={className}>{rows}</View>;

    const Frame = variant === 'card' ? Card : Panel;
    return (
        <Frame tone={tone} className={cn('px-4 py-0.5', className)}>
            {rows}
        </Frame>
    );
}
