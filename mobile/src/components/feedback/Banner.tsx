import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn, COLUMN, Icon, Strong, Text, type TIcon, useAnnouncement, useRoom } from '@/components/ui';

import { useOutage } from './useOutage';

interface IBannerProps {
    icon: TIcon;
    /** `sun` reports on the connection and is spoken. `info` is a standing remark. */
    tone?: 'sun' | 'info';
    title?: string;
    message?: string;
    action?: ReactNode;
    /** A rounded card instead of a strip from edge to edge. */
    isFloating?: boolean;
    className?: string;
}

export function Banner({
    icon,
    tone = 'sun',
    title,
    message,
    action,
    isFloating,
    className,
}: IBannerProps): ReactElement {
    const { hasLargeText } = useRoom();
    const isSun = tone === 'sun';
    const ink = isSun ? 'sun-foreground' : 'foreground';
    useAnnouncement(isSun ? [title, message].join(' ') : undefined);

    return (
        <View
            role={isSun ? 'alert' : undefined}
            className={cn(isSun ? 'bg-sun' : 'bg-accent-soft', isFloating && 'rounded-note', className)}
        >
            <View className={cn(COLUMN, 'flex-row items-center gap-2.5 px-4')}>
                <Icon icon={icon} size={18} color={isSun ? ink : 'accent'} />
                <Text variant="secondary" tone={ink} maxFontSizeMultiplier={1.4} className="flex-1 py-2.5">
                    {!!title && <Strong tone={ink}>{title}</Strong>}
                    {!!title && !!message && (isFloating ? '\n' : ' ')}
                    {message}
                </Text>
                {!hasLargeText && action}
            </View>
            {hasLargeText && !!action && <View className="-mt-2 items-end px-4">{action}</View>}
        </View>
    );
}

export function OfflineBanner({ message }: { message?: string }): ReactElement {
    const { icon, title, advice = message } = useOutage();
    return <Banner icon={icon} title={`${title}${advice ? '.' : ''}`} message={advice} />;
}
