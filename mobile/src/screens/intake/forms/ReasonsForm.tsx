import { MAX_REASON_NOTE_LENGTH, REASONS, reasonsSchema } from '@leeward/core/intake/schemas';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DictationField } from '@/components/dictation';
import { ChoiceGroup, Field, Pill, toggled, useValidationMessage } from '@/components/ui';
import { useIntakeForm } from '@/hooks/intake/useIntakeForm';
import { FormFrame, type IFormProps } from '@/screens/intake/frames/FormFrame';

export function ReasonsForm({ intake, wizard }: IFormProps): ReactElement {
    const { t } = useTranslation();
    const messageOf = useValidationMessage();
    const { control, ...form } = useIntakeForm({
        step: 'reasons',
        schema: reasonsSchema,
        saved: { reasons: intake.reasons, reasonNote: intake.reasonNote },
        wizard,
    });
    const reasons = useController({ control, name: 'reasons' });
    const note = useController({ control, name: 'reasonNote' });
    const chosen = reasons.field.value;

    return (
        <FormFrame form={form} wizard={wizard}>
            <Field error={messageOf(reasons.fieldState.error)}>
                <ChoiceGroup label={t('intake.reasons.name')} isMultiple className="flex-row flex-wrap gap-2">
                    {REASONS.map((reason) => (
                        <Pill
                            key={reason}
                            label={t(`intake.reasonNames.${reason}`)}
                            isSelected={chosen.includes(reason)}
                            onPress={() => reasons.field.onChange(toggled(chosen, reason))}
                        />
                    ))}
                </ChoiceGroup>
            </Field>
            <DictationField
                label={t('intake.reasons.note')}
                placeholder={t('intake.reasons.noteExample')}
                hint={t('intake.reasons.noteHint')}
                isOptional
                value={note.field.value ?? ''}
                onChangeText={note.field.onChange}
                maxLength={MAX_REASON_NOTE_LENGTH}
                editable={!form.isSaving}
                error={messageOf(note.fieldState.error)}
            />
        </FormFrame>
    );
}
