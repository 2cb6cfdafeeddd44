import { fold, matchesSearch } from '@leeward/core/text/search';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, RadioRow } from './Choice';
import { NoMatches } from './NoMatches';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const MOST_WITHOUT_SEARCH = 12;

export interface IOption<TValue = string> {
    value: TValue;
    label: string;
    description?: string;
    /** Another name that a search finds it by. */
    alias?: string;
}

export interface IOptionsProps<TValue> {
    options: readonly IOption<TValue>[];
    value: TValue | null | undefined;
    onChange: (value: NoInfer<TValue>) => void;
}

interface IOptionListProps<TValue> extends IOptionsProps<TValue> {
    title: string;
}

function OptionList<TValue extends string | number>({
    title,
    options,
    value,
    onChange,
}: IOptionListProps<TValue>): ReactElement {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const opensWithSearch = ({ label, alias = label }: IOption<TValue>): number =>
        Number([label, alias].some((name) => fold(name).startsWith(fold(search.trim()))));
    const matches = options
        .filter((option) => {
            const code = typeof option.value === 'string' ? option.value : '';
            return matchesSearch([option.label, option.description, option.alias, code].join(' '), search);
        })
        .sort((a, b) => opensWithSearch(b) - opensWithSearch(a));

    return (
        <>
            {options.length > MOST_WITHOUT_SEARCH && (
                <TextField
                    label={t('common.search')}
                    placeholder={t('common.search')}
                    isLabelHidden
                    icon={Search}
                    autoCorrect={false}
                    value={search}
                    onChangeText={setSearch}
                />
            )}
            {matches.length === 0 && <NoMatches className="py-6" />}
            <ChoiceGroup label={title}>
                <RowGroup variant="plain" className="px-1">
                    {matches.map((option) => (
                        <RadioRow
                            key={option.value}
                            title={option.label}
                            subtitle={option.description}
                            isSelected={option.value === value}
                            onPress={() => onChange(option.value)}
                        />
                    ))}
                </RowGroup>
            </ChoiceGroup>
        </>
    );
}

export function OptionSheet<TValue extends string | number>({
    isOpen,
    onClose,
    onChange,
    ...list
}: IOptionListProps<TValue> & { isOpen: boolean; onClose: () => void }): ReactElement {
    const choose = (value: TValue): void => {
        onChange(value);
        onClose();
    };
    return (
        <Sheet title={list.title} isOpen={isOpen} onClose={onClose} isTall={list.options.length > MOST_WITHOUT_SEARCH}>
            <OptionList {...list} onChange={choose} />
        </Sheet>
    );
}
