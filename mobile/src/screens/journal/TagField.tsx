import { MAX_TAG_LENGTH, MAX_TAGS, type TJournalContent } from '@leeward/core/journal/schemas';
import { withTags } from '@leeward/core/journal/tags';
import { matchesSearch } from '@leeward/core/text/search';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Field, Pill, Sheet, TextField, useValidationMessage } from '@/components/ui';

const SUGGESTIONS = 8;

interface ITagFieldProps {
    control: Control<TJournalContent>;
    knownTags: string[];
}

export function TagField({ control, knownTags }: ITagFieldProps): ReactElement {
    const { t } = useTranslation();
    const messageOf = useValidationMessage();
    const {
        field: { value: tags, onChange },
        fieldState,
    } = useController({ control, name: 'tags' });
    const [isAdding, setIsAdding] = useState(false);
    const [typed, setTyped] = useState('');
    const suggested = knownTags.filter((tag) => !tags.includes(tag) && matchesSearch(tag, typed)).slice(0, SUGGESTIONS);

    const add = (text: string): void => {
        onChange(withTags(tags, text));
        setTyped('');
        setIsAdding(false);
    };

    return (
        <Field label={t('journal.filter.tags')} error={messageOf(fieldState.error)}>
            <View className="flex-row flex-wrap gap-2">
                {tags.map((tag) => (
                    <Pill
                        key={tag}
                        variant="soft"
                        label={tag}
                        trailingIcon={X}
                        accessibilityLabel={t('journal.editor.removeTag', { tag })}
                        onPress={() => onChange(tags.filter((each) => each !== tag))}
                    />
                ))}
                {tags.length < MAX_TAGS && (
                    <Pill icon={Plus} label={t('journal.editor.addTag')} onPress={() => setIsAdding(true)} />
                )}
            </View>
            <Sheet isOpen={isAdding} onClose={() => setIsAdding(false)} title={t('journal.editor.addTag')}>
                <TextField
                    label={t('journal.editor.tag')}
                    autoCapitalize="none"
                    autoComplete="off"
                    enterKeyHint="done"
                    maxLength={MAX_TAG_LENGTH}
                    value={typed}
                    onChangeText={setTyped}
                    onSubmitEditing={() => add(typed)}
                />
                {suggested.length > 0 && (
                    <View className="flex-row flex-wrap gap-2">
                        {suggested.map((tag) => (
                            <Pill key={tag} label={tag} onPress={() => add(tag)} />
                        ))}
                    </View>
                )}
                <Button label={t('common.done')} onPress={() => add(typed)} />
            </Sheet>
        </Field>
    );
}
