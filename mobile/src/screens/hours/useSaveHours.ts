import type { THoursEdit } from '@leeward/core/scheduling/hourEdits';
import { useTranslation } from 'react-i18next';

import { useEditHours } from '@/hooks/hours/useHours';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toast } from '@/stores/toastStore';

interface ISaveHours {
    save: (edit: THoursEdit, onSaved?: () => void) => void;
    isSaving: boolean;
    failure: Error | null;
    forgetFailure: () => void;
}

/** Saves an edit, then shows any appointments that it has just left outside the hours. */
export function useSaveHours(): ISaveHours {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { mutate, isPending, error, reset } = useEditHours(({ before, after }) => {
        const known = new Set(before.outside.map(({ id }) => id));
        if (after.outside.some(({ id }) => !known.has(id))) navigation.navigate('OutsideHours');
        else toast.success(t('hours.saved'));
    });

    return {
        save: (edit, onSaved) => mutate(edit, { onSuccess: onSaved }),
        isSaving: isPending,
        failure: error,
        forgetFailure: reset,
    };
}
