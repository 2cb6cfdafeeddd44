import type { THoursEdit } from '@leeward/core/scheduling/hourEdits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNote } from '@/components/feedback';
import { Button, Sheet } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useSaveHours } from './useSaveHours';

interface IHoursSheetProps {
    title: string;
    isOpen: boolean;
    onClose: () => void;
    edit: THoursEdit;
    isValid: boolean;
    children: ReactNode;
}

/** Stays open until the server has the change, so a failed save loses nothing. */
export function HoursSheet({ edit, isValid, onClose, children, ...sheet }: IHoursSheetProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { save, isSaving, failure, forgetFailure } = useSaveHours();
    const close = (): void => {
        forgetFailure();
        onClose();
    };

    return (
        <Sheet {...sheet} onClose={close} isDismissable={!isSaving}>
            {children}
            <FailureNote error={failure} title={t('hours.notSaved')} />
            <Button
                label={t('common.save')}
                isBusy={isSaving}
                isDisabled={!isValid || isOffline}
                onPress={() => save(edit, onClose)}
            />
        </Sheet>
    );
}
