import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FirstLine } from './FirstLine';
import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { cn } from './cn';
import { TONES } from './colors';
import { useRoom } from './room';
import { useAnnouncement } from './useAnnouncement';

const NOTES = {
    success: { ...TONES.success, icon: ShieldCheck },
    warning: { ...TONES.warning, icon: TriangleAlert },
    danger: { ...TONES.danger, icon: CircleAlert },
    info: { ...TONES.accent, icon: Info },
    plain: { ground: 'px-1 py-0', ink: 'muted', icon: Info },
} as const;

interface INoteProps {
    tone?: keyof typeof NOTES;
    title?: string;
    children?: ReactNode;
    icon?: TIcon;
    action?: ReactNode;
    className?: string;
}

/** A danger note reports a failure, so it is spoken as it appears. */
export function Note({ tone = 'info', title, children, icon, action, className }: INoteProps): ReactElement {
    const { isCramped } = useRoom();
    const look = NOTES[tone];
    const isAlert = tone === 'danger';
    useAnnouncement(isAlert ? [title, children].filter((part) => typeof part === 'string').join(' ') : undefined);

    return (
        <View
            role={isAlert ? 'alert' : undefined}
            className={cn('gap-2 rounded-note px-3.5 py-3', look.ground, className)}
        >
            <View className="flex-row gap-2.5">
                <FirstLine>
                    <Icon icon={icon ?? look.icon} color={look.ink} />
                </FirstLine>
                <View className="flex-1">
                    {!!title && (
                        <Text variant="secondary" weight="semibold">
                            {title}
                        </Text>
                    )}
                    {!!children && (
                        <Text variant="secondary" tone={tone === 'plain' ? 'muted' : 'foreground'}>
                            {children}
                        </Text>
                    )}
                </View>
            </View>
            {!!action && <View className={cn('flex-row flex-wrap gap-2', !isCramped && 'ml-7.5')}>{action}</View>}
        </View>
    );
}
