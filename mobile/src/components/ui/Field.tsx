import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FirstLine } from './FirstLine';
import { Icon } from './Icon';
import { Text } from './Text';
import { cn } from './cn';
import { useAnnouncement } from './useAnnouncement';

export interface IFieldProps {
    label?: string;
    isOptional?: boolean;
    labelAccessory?: ReactNode;
    hint?: string;
    error?: string;
    className?: string;
}

interface IFrameProps extends IFieldProps {
    children: ReactNode;
    /** The id by which the input refers to its hint and error. */
    notesId?: string;
}

/** The label above any input, and its error and hint below. */
export function Field({
    label,
    isOptional,
    labelAccessory,
    hint,
    error,
    className,
    children,
    notesId,
}: IFrameProps): ReactElement {
    const { t } = useTranslation();
    useAnnouncement(error);

    return (
        <View className={cn('gap-1.5', className)}>
            {!!label && (
                <View className="flex-row flex-wrap items-center gap-x-1.5">
                    <Text variant="secondary" weight="semibold" className="shrink">
                        {label}
                    </Text>
                    {isOptional && (
                        <Text variant="secondary" tone="muted">
                            {t('common.optional')}
                        </Text>
                    )}
                    {!!labelAccessory && <View className="ml-auto shrink">{labelAccessory}</View>}
                </View>
            )}
            {children}
            {(!!error || !!hint) && (
                <View id={notesId} className="flex-row gap-1.5">
                    {!!error && (
                        <FirstLine>
                            <Icon icon={CircleAlert} size={16} color="danger" />
                        </FirstLine>
                    )}
                    <View className="flex-1">
                        {!!error && (
                            <Text role="alert" variant="secondary" weight="semibold" tone="danger">
                                {error}
                            </Text>
                        )}
                        {!!hint && (
                            <Text variant="secondary" tone="muted">
                                {hint}
                            </Text>
                        )}
                    </View>
                </View>
            )}
        </View>
    );
}

/** An input's ground and edge. It lies behind the content, so a thicker edge moves nothing. */
export function FieldEdge({ isFocused, isInvalid }: { isFocused?: boolean; isInvalid: boolean }): ReactElement {
    return (
        <View
            className={cn(
                'pointer-events-none absolute inset-0 rounded-tile border border-field-border bg-field',
                isFocused && 'border-2 border-accent',
                isInvalid && 'border-2 border-danger',
            )}
        />
    );
}
