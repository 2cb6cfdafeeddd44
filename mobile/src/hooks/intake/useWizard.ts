import { INTAKE_STEPS, type IStepValues, type TFormStep, type TIntakeStep } from '@leeward/core/intake/schemas';
import { useCallback } from 'react';

import { useIntakeDraft } from './useIntakeDraft';

export interface IWizard {
    index: number;
    step: TIntakeStep;
    drafts: Partial<IStepValues>;
    keepDraft: <TStep extends TFormStep>(step: TStep, values: IStepValues[TStep]) => void;
    /** Absent on the first step. */
    goBack?: () => void;
    /** For a step that has just been saved. */
    goOn: () => void;
}

/** Where the client is in the six steps, and what they have typed. Undefined while that is being read. */
export function useWizard(furthest: number): IWizard | undefined {
    const { draft, changeDraft } = useIntakeDraft();
    const keepDraft = useCallback<IWizard['keepDraft']>(
        (step, values) => changeDraft((kept) => ({ ...kept, forms: { ...kept.forms, [step]: values } })),
        [changeDraft],
    );

    const index = Math.min(draft?.revisiting ?? furthest, furthest);
    const step = INTAKE_STEPS[index];
    if (!draft || !step) return undefined;

    return {
        index,
        step,
        drafts: draft.forms ?? {},
        keepDraft,
        goBack: index > 0 ? () => changeDraft((kept) => ({ ...kept, revisiting: index - 1 })) : undefined,
        goOn: () =>
            changeDraft(({ forms }) => ({
                revisiting: index + 1 < furthest ? index + 1 : undefined,
                forms: { ...forms, [step]: undefined },
            })),
    };
}
