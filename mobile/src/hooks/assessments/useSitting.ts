import type { TInstrument } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { isCrisisAnswer } from '@leeward/core/assessments/scoring';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useNow } from '@/hooks/useNow';
import { submitSitting } from '@/services/assessments/assessmentService';
import {
    beginSitting,
    isResumable,
    type ISitting,
    loadSitting,
    saveSitting,
    withAnswer,
} from '@/services/assessments/sittings';

import { respondToCrisisAnswer } from './safetyNet';
import { useKeepResult } from './useResults';

export type { ISitting };

interface IOpenSitting {
    sitting: ISitting;
    /** False when the phone could not store the last step. */
    isSaved: boolean;
    answer: (value: number) => void;
    goTo: (item: number) => void;
    submission: IApiMutation<ISitting, TAssessmentResult>;
}

const keyOf = (instrument: TInstrument): string[] => ['sittings', instrument];

/** What there is to resume: null for nothing, and undefined until storage has answered. */
export function useSavedSitting(instrument: TInstrument): ISitting | null | undefined {
    const now = useNow();
    const { data, isPending } = useQuery({
        queryKey: keyOf(instrument),
        queryFn: () => loadSitting(instrument),
        networkMode: 'always',
        retry: false,
        meta: { isPersisted: false },
    });
    if (isPending) return undefined;
    return data && isResumable(data, now) ? data : null;
}

export function useSitting(instrument: TInstrument, saved: ISitting | null): IOpenSitting {
    const client = useQueryClient();
    const keepResult = useKeepResult();
    const [sitting, setSitting] = useState(() => saved ?? beginSitting());
    const [isSaved, setIsSaved] = useState(true);

    const store = (next: ISitting | null): void => {
        if (next) setSitting(next);
        client.setQueryData(keyOf(instrument), next);
        saveSitting(instrument, next).then(
            () => setIsSaved(true),
            () => setIsSaved(false),
        );
    };

    const submission = useApiMutation({
        mutationFn: (finished: ISitting) => submitSitting(instrument, finished),
        invalidates: ['assessments'],
        onSuccess(result) {
            keepResult(result);
            store(null);
        },
    });

    return {
        sitting,
        isSaved,
        submission,
        goTo: (item) => store({ ...sitting, item }),
        answer(value) {
            if (isCrisisAnswer(instrument, sitting.item, value)) respondToCrisisAnswer(sitting.id, value);
            store(withAnswer(sitting, value));
        },
    };
}
