import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FieldEdge, type IFieldProps } from './Field';
import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface IFieldButtonProps extends IFieldProps {
    label: string;
    value?: string;
    placeholder?: string;
    icon?: TIcon;
    isDisabled?: boolean;
    onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({
    value = '',
    placeholder,
    icon = ChevronDown,
    isDisabled,
    onPress,
    ...field
}: IFieldButtonProps): ReactElement {
    const { t } = useTranslation();
    const shown = value || (placeholder ?? t('common.choose'));
    return (
        <Field {...field}>
            <Touchable
                aria-label={`${field.label}, ${shown}`}
                disabled={isDisabled}
                onPress={() => onPress()}
                className="min-h-12 flex-row items-center gap-2 rounded-tile px-3.5 py-3"
            >
                <FieldEdge isInvalid={!!field.error} />
                <Text tone={value && !isDisabled ? 'foreground' : 'muted'} className="flex-1">
                    {shown}
                </Text>
                <Icon icon={icon} color="muted" />
            </Touchable>
        </Field>
    );
}
