import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, cn, Icon, Text, type TIcon, useAnnouncement, useRoom } from '@/components/ui';

import { Porthole } from './Porthole';

interface IEmptyStateProps {
    icon: TIcon;
    title: string;
    body?: string;
    action?: ReactNode;
    /** A card with the words beside the picture, for one part of a fuller screen. */
    isCompact?: boolean;
    /** It reports what just happened, so a screen reader says it as it appears. */
    isSpoken?: boolean;
    className?: string;
}

export function EmptyState({
    icon,
    title,
    body,
    action,
    isCompact,
    isSpoken,
    className,
}: IEmptyStateProps): ReactElement {
    useAnnouncement(isSpoken ? title : undefined);
    const isBeside = !useRoom().isCramped && isCompact;
    const content = (
        <>
            <Porthole size={isCompact ? 96 : 120}>
                <Icon
                    icon={icon}
                    size={isCompact ? 36 : 44}
                    strokeWidth={1.6}
                    color="accent"
                    className={isCompact ? 'mt-6' : 'mt-7.5'}
                />
            </Porthole>
            <View
                role={isSpoken ? 'alert' : undefined}
                className={cn('gap-1', isBeside ? 'flex-1' : 'w-full max-w-xs')}
            >
                <Text variant="subheading" isHeading className={cn(!isBeside && 'text-center')}>
                    {title}
                </Text>
                {!!body && (
                    <Text
                        variant={isCompact ? 'secondary' : 'body'}
                        tone="muted"
                        className={cn(!isBeside && 'text-center')}
                    >
                        {body}
                    </Text>
                )}
            </View>
        </>
    );

    return isCompact ? (
        <Card className={cn('gap-4', className)}>
            <View className={cn('items-center gap-4', isBeside && 'flex-row')}>{content}</View>
            {action}
        </Card>
    ) : (
        <View className={cn('grow items-center justify-center gap-4 px-4 py-8', className)}>
            {content}
            {action}
        </View>
    );
}
