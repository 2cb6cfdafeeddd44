import { type ReactElement, useState } from 'react';

import { FieldButton, type IFieldButtonProps } from './FieldButton';
import { type IOptionsProps, OptionSheet } from './OptionSheet';

type TSelectProps<TValue> = IOptionsProps<TValue> & Omit<IFieldButtonProps, 'value' | 'onPress'>;

export function Select<TValue extends string | number>({
    options,
    value,
    onChange,
    ...field
}: TSelectProps<TValue>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const chosen = options.find((option) => option.value === value);
    return (
        <>
            <FieldButton value={chosen?.label} onPress={() => setIsOpen(true)} {...field} />
            <OptionSheet
                title={field.label}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    );
}
