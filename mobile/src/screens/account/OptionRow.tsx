import { type ReactElement, useState } from 'react';

import { type IOption, ListRow, OptionSheet, type TIcon } from '@/components/ui';

interface IOptionRowProps<TValue> {
    icon: TIcon;
    title: string;
    options: readonly IOption<TValue>[];
    value: TValue;
    /** Shown on the row in place of the option's label. */
    shortLabel?: string;
    onChange: (value: TValue) => void;
    isDisabled?: boolean;
}

export function OptionRow<TValue extends string>({
    icon,
    shortLabel,
    isDisabled,
    ...sheet
}: IOptionRowProps<TValue>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const label = shortLabel ?? sheet.options.find(({ value }) => value === sheet.value)?.label;
    return (
        <>
            <ListRow
                icon={icon}
                title={sheet.title}
                value={label}
                isDisabled={isDisabled}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet {...sheet} isOpen={isOpen} onClose={() => setIsOpen(false)} />
        </>
    );
}
