import type { TJournalContent } from '@leeward/core/journal/schemas';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, SectionLabel } from '@/components/ui';

const PROMPTS = ['journal.editor.promptMind', 'journal.editor.promptHelped', 'journal.editor.promptFriend'] as const;

/** For an empty page. The one that is chosen becomes the title. */
export function Prompts({ form }: { form: UseFormReturn<TJournalContent> }): ReactElement | null {
    const { t } = useTranslation();
    const isBlank = useWatch({ control: form.control, compute: ({ title, body }) => !title && !body });
    if (!isBlank) return null;

    return (
        <>
            <SectionLabel icon={Lightbulb}>{t('journal.editor.prompts')}</SectionLabel>
            <View className="flex-row flex-wrap gap-2">
                {PROMPTS.map((prompt) => (
                    <Pill
                        key={prompt}
                        variant="accent"
                        label={t(prompt)}
                        onPress={() => form.setValue('title', t(prompt))}
                    />
                ))}
            </View>
        </>
    );
}
