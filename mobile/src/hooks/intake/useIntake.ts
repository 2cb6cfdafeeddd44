import type { TConsent } from '@leeward/core/clinic/schemas';
import type { TCardSide, TOwnIntake } from '@leeward/core/intake/schemas';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type IPhotoUpload, usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useShownLanguage } from '@/hooks/useShownLanguage';
import { fetchConsent, fetchIntake, saveCardSide, submitIntake } from '@/services/intakeService';

const INTAKE_KEY = ['me', 'intake'];

export function useIntake(): UseQueryResult<TOwnIntake> {
    return useQuery({ queryKey: INTAKE_KEY, queryFn: ({ signal }) => fetchIntake({ signal }) });
}

/** The present texts, unless a version is named. */
export function useConsent(version?: number): UseQueryResult<TConsent> {
    const language = useShownLanguage();
    return useQuery({
        queryKey: ['clinic', 'consent', language, version],
        queryFn: ({ signal }) => fetchConsent({ language, version }, { signal }),
    });
}

/** Shows a reply at once, without waiting for the live event. */
export function useKeepIntake(): (intake: TOwnIntake) => void {
    const client = useQueryClient();
    return (intake) => client.setQueryData(INTAKE_KEY, intake);
}

export function useCardPhoto(side: TCardSide): IPhotoUpload {
    const keep = useKeepIntake();
    return usePhotoUpload({ onUploaded: ({ id }) => saveCardSide({ side, uploadId: id }).then(keep) });
}

export function useSubmitIntake(): IApiMutation<undefined, TOwnIntake> {
    return useApiMutation<undefined, TOwnIntake>({
        mutationFn: submitIntake,
        invalidates: ['me'],
        onSuccess: useKeepIntake(),
    });
}
