import { MOODS, type TJournalContent } from '@leeward/core/journal/schemas';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Field, Text, Touchable, useValidationMessage } from '@/components/ui';
import { MOOD_EMOJI } from '@/constants/moods';

export function MoodField({ control }: { control: Control<TJournalContent> }): ReactElement {
    const { t } = useTranslation();
    const messageOf = useValidationMessage();
    const { field, fieldState } = useController({ control, name: 'mood' });
    const chosen = MOODS.find((mood) => mood === field.value);

    return (
        <Field
            label={t('journal.editor.mood')}
            labelAccessory={
                chosen && (
                    <Text variant="secondary" weight="semibold" tone="accent">
                        {t(`journal.moods.level${chosen}`)}
                    </Text>
                )
            }
            error={messageOf(fieldState.error)}
        >
            <View role="radiogroup" aria-label={t('journal.editor.mood')} className="flex-row gap-2">
                {MOODS.map((mood) => (
                    <Touchable
                        key={mood}
                        role="radio"
                        aria-label={t(`journal.moods.level${mood}`)}
                        aria-checked={mood === chosen}
                        onPress={() => field.onChange(mood)}
                        className={cn(
                            'h-13 flex-1 items-center justify-center rounded-tile',
                            mood === chosen
                                ? 'border-2 border-accent bg-accent-soft'
                                : 'border border-field-border bg-field',
                        )}
                    >
                        <Text aria-hidden variant="title" isHeading={false} maxFontSizeMultiplier={1}>
                            {MOOD_EMOJI[mood]}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </Field>
    );
}
