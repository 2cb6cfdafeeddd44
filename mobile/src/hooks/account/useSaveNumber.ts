import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useClinic } from '@/hooks/useClinic';
import { saveContact } from '@/native/contacts';
import { toast } from '@/stores/toastStore';

/** Why the number has to be saved by hand. */
export type TObstacle = 'denied' | 'unavailable';

interface INumberSaver {
    save: () => void;
    isSaving: boolean;
    obstacle: TObstacle | null;
    dismiss: () => void;
}

export function useSaveNumber(): INumberSaver {
    const { t } = useTranslation();
    const number = useClinic().data?.phone;
    const [obstacle, setObstacle] = useState<TObstacle | null>(null);

    const { mutate, isPending } = useApiMutation({
        // Anyone may see who is calling, and a clinic's name says too much.
        mutationFn: (known: string) => saveContact(t('common.appName'), known),
        onSuccess(outcome) {
            if (outcome === 'saved' || outcome === 'present') toast.success(t(`ourNumber.${outcome}`));
            else setObstacle(outcome);
        },
        onError: () => setObstacle('unavailable'),
    });

    return {
        save: () => (number ? mutate(number) : setObstacle('unavailable')),
        isSaving: isPending,
        obstacle,
        dismiss: () => setObstacle(null),
    };
}
