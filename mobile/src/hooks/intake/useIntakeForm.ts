import { zodResolver } from '@hookform/resolvers/zod';
import type { IStepValues, TFormStep } from '@leeward/core/intake/schemas';
import { useEffect } from 'react';
import { type DefaultValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useApiMutation } from '@/hooks/useApiMutation';
import { saveStep } from '@/services/intakeService';

import { useKeepIntake } from './useIntake';
import type { IWizard } from './useWizard';

interface IIntakeFormOptions<TStep extends TFormStep> {
    step: TStep;
    schema: z.ZodType<unknown, IStepValues[TStep]>;
    /** A draft in the wizard takes their place. */
    saved: IStepValues[TStep];
    wizard: IWizard | undefined;
}

/** All that a frame needs of the form inside it. */
export interface IFormState {
    step: TFormStep;
    isDirty: boolean;
    isSaving: boolean;
    /** Why the last save failed. */
    failure: string | undefined;
    save: (onSaved?: () => void) => void;
}

const hasAny = (faults: object = {}): boolean => Object.keys(faults).length > 0;

/** One step's form, for the wizard and for later changes alike. */
export function useIntakeForm<TStep extends TFormStep>({
    step,
    schema,
    saved,
    wizard,
}: IIntakeFormOptions<TStep>): IFormState & Pick<UseFormReturn<IStepValues[TStep]>, 'control' | 'setFocus'> {
    type TValues = IStepValues[TStep];
    const { t } = useTranslation();
    const keepIntake = useKeepIntake();
    const { control, formState, handleSubmit, setError, setFocus, subscribe } = useForm<TValues>({
        mode: 'onTouched',
        resolver: zodResolver(schema, undefined, { raw: true }),
        defaultValues: (wizard?.drafts[step] ?? saved) as DefaultValues<TValues>,
        // A form may open on cached answers. Fresher ones replace whatever has not been typed over.
        values: wizard ? undefined : saved,
        resetOptions: { keepDirtyValues: true },
    });

    const keepDraft = wizard?.keepDraft;
    useEffect(
        () => subscribe({ formState: { values: true }, callback: ({ values }) => keepDraft?.(step, { ...values }) }),
        [subscribe, keepDraft, step],
    );

    const saving = useApiMutation({
        mutationFn: (values: TValues) => saveStep(step, values),
        invalidates: ['me', 'clinic'],
        onSuccess(intake) {
            keepIntake(intake);
            wizard?.goOn();
        },
        onError({ fields }) {
            for (const [name, message] of Object.entries(fields))
                setError(name as Path<TValues>, { type: 'server', message }, { shouldFocus: true });
        },
    });
    const generalFailure = hasAny(saving.error?.fields) ? undefined : saving.error?.message;
    // The field at fault may be scrolled out of sight.
    const wasStoppedByField = hasAny(formState.errors) && formState.isSubmitted;

    return {
        step,
        control,
        setFocus,
        isDirty: formState.isDirty,
        isSaving: saving.isPending,
        failure: wasStoppedByField ? t('intake.checkAnswers') : generalFailure,
        save: (onSaved) => void handleSubmit((values) => saving.mutate(values, { onSuccess: onSaved }))(),
    };
}
