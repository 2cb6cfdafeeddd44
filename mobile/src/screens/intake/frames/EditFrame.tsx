import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen, LeaveGuard } from '@/components/app';
import { Button, Note } from '@/components/ui';
import type { IFormState } from '@/hooks/intake/useIntakeForm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toast } from '@/stores/toastStore';

export interface IEditFrameProps {
    form: IFormState;
    /** The form says why, in its own place. */
    isBlocked?: boolean;
    children: ReactNode;
}

export function EditFrame({ form, isBlocked = false, children }: IEditFrameProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOffline = useIsOffline();
    const [isSaved, setIsSaved] = useState(false);

    // Only once the guard has stood down.
    useEffect(() => {
        if (isSaved) navigation.goBack();
    }, [isSaved, navigation]);

    const save = (): void =>
        form.save(() => {
            toast.success(t('intake.saved'));
            setIsSaved(true);
        });
    const footer = (
        <>
            {!!form.failure && <Note tone="danger">{form.failure}</Note>}
            <Button
                label={t('common.save')}
                isBusy={form.isSaving}
                isDisabled={isBlocked || isOffline}
                onPress={save}
            />
        </>
    );

    return (
        <AppScreen
            title={t(`intake.${form.step}.name`)}
            footer={footer}
            offlineMessage={t('intake.editOffline')}
            className="gap-4"
        >
            {children}
            <LeaveGuard isActive={form.isDirty && !isSaved} />
        </AppScreen>
    );
}
