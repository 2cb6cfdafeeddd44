import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@leeward/core/journal/schemas';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DictationField } from '@/components/dictation';
import { Header, Screen } from '@/components/shell';
import { Button, FormField, Hint, Note } from '@/components/ui';
import { useEntryEditor } from '@/hooks/journal/useEntryEditor';
import type { IDraft, IShownEntry } from '@/hooks/journal/useJournal';
import { useFormat } from '@/hooks/useFormat';
import { capitalized } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { DiskFullNote } from './DiskFullNote';
import { EditorActions } from './EditorActions';
import { MoodField } from './MoodField';
import { Prompts } from './Prompts';
import { TagField } from './TagField';

export interface IOpenedEntry {
    entry: IShownEntry | undefined;
    draft: IDraft | undefined;
}

/** Memoised, and each field reads only its own value, so a keystroke draws one field. */
export const EntryEditor = memo(function EntryEditor({
    entry,
    draft,
    knownTags,
}: IOpenedEntry & { knownTags: string[] }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const editor = useEntryEditor(entry, draft, () => navigation.popTo('Tabs', { screen: 'Journal' }));
    const { control } = editor.form;

    return (
        <Screen
            header={
                <Header
                    title={entry ? capitalized(format.shortDay(entry.createdAt)) : t('journal.newEntry')}
                    onClose={() => navigation.goBack()}
                />
            }
            offlineMessage={t('journal.offline')}
            footer={
                <>
                    <DiskFullNote hasSaveFailed={editor.hasFailed} />
                    <Button label={t('journal.editor.save')} onPress={editor.save} />
                </>
            }
        >
            {entry?.isConflict && <Note>{t('journal.editor.conflict')}</Note>}
            {!!entry?.refusal && (
                <Note tone="warning" title={t('journal.editor.refused')}>
                    {entry.refusal}
                </Note>
            )}
            <MoodField control={control} />
            <FormField
                control={control}
                name="title"
                label={t('journal.editor.title')}
                isOptional
                autoComplete="off"
                maxLength={MAX_TITLE_LENGTH}
            />
            <Controller
                control={control}
                name="body"
                render={({ field }) => (
                    <DictationField
                        variant="tall"
                        label={t('journal.entry')}
                        labelAccessory={<Hint icon={Lock}>{t('journal.privacy')}</Hint>}
                        autoComplete="off"
                        maxLength={MAX_BODY_LENGTH}
                        value={field.value}
                        onChangeText={field.onChange}
                    />
                )}
            />
            <TagField control={control} knownTags={knownTags} />
            <Prompts form={editor.form} />
            <EditorActions editor={editor} entryId={entry?.id ?? draft?.base?.id} canDelete={!!entry} />
        </Screen>
    );
});
