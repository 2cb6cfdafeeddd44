import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { cn } from './cn';
import type { TTextTone } from './colors';
import { useRoom } from './room';

/** A longer value goes under the title, which it would otherwise squeeze. */
const LONGEST_VALUE_BESIDE = { roomy: 18, cramped: 10 };

export interface IListRowProps extends Pick<AccessibilityProps, 'accessibilityLabel' | 'role' | 'aria-checked'> {
    title: ReactNode;
    subtitle?: ReactNode;
    subtitleTone?: TTextTone;
    icon?: TIcon;
    /** A picture, which gives way when the words need its room. */
    leading?: ReactNode;
    /** A date or a time in the picture's place, which always stays. */
    stamp?: ReactNode;
    value?: string;
    /** A button or a chip: beside the words, or under them where it is cramped. */
    aside?: ReactNode;
    /** Something small, which always stays beside the words. */
    trailing?: ReactNode;
    children?: ReactNode;
    onPress?: () => void;
    hasChevron?: boolean;
    isDanger?: boolean;
    isDisabled?: boolean;
    className?: string;
}

export function ListRow({
    title,
    subtitle,
    subtitleTone = 'muted',
    icon,
    leading,
    stamp,
    value,
    aside,
    trailing,
    children,
    onPress,
    hasChevron = onPress !== undefined,
    isDanger,
    isDisabled,
    className,
    ...accessibility
}: IListRowProps): ReactElement {
    const dangerTone = isDanger ? 'danger' : undefined;
    const tone = isDisabled ? 'muted' : dangerTone;
    const classes = cn('min-h-13 flex-row items-center gap-3 py-2.5', className);
    const { isCramped, hasLargeText } = useRoom();
    const hasPicture = !hasLargeText && !(isCramped && trailing);
    const isValueUnder =
        !!value && (hasLargeText || value.length > LONGEST_VALUE_BESIDE[isCramped ? 'cramped' : 'roomy']);
    const words = (
        <View className={isCramped && aside ? 'w-full' : 'flex-1'}>
            <Text tone={tone} weight={subtitle || leading || stamp ? 'semibold' : 'regular'}>
                {title}
            </Text>
            {!!subtitle && (
                <Text variant="secondary" tone={subtitleTone}>
                    {subtitle}
                </Text>
            )}
            {isValueUnder && (
                <Text variant="secondary" tone="muted">
                    {value}
                </Text>
            )}
            {!!children && <View className="mt-1.5 gap-1.5">{children}</View>}
        </View>
    );
    const content = (
        <>
            {icon && !hasLargeText && <Icon icon={icon} color={tone ?? 'accent'} />}
            {hasPicture && leading}
            {stamp}
            {aside ? (
                <View className={cn('flex-1', isCramped ? 'items-start gap-2' : 'flex-row items-center gap-3')}>
                    {words}
                    {aside}
                </View>
            ) : (
                words
            )}
            {!!value && !isValueUnder && (
                <Text tone="muted" className="max-w-[45%] text-right">
                    {value}
                </Text>
            )}
            {trailing}
            {hasChevron && <Icon icon={ChevronRight} color="muted" />}
        </>
    );

    if (!onPress) return <View className={classes}>{content}</View>;
    return (
        <Touchable disabled={isDisabled} onPress={() => onPress()} className={classes} {...accessibility}>
            {content}
        </Touchable>
    );
}
