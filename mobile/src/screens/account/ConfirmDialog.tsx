import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNote } from '@/components/feedback';
import { Button, Dialog, type TIcon } from '@/components/ui';
import type { IApiMutation } from '@/hooks/useApiMutation';

interface IConfirmDialogProps<TVariables> {
    icon: TIcon;
    title: string;
    body: string;
    confirmLabel: string;
    isDanger?: boolean;
    change: IApiMutation<TVariables, unknown>;
    variables: TVariables;
    onClose: () => void;
}

/** Asks before a change, shows its refusal, and closes once it is made. */
export function ConfirmDialog<TVariables>({
    confirmLabel,
    isDanger,
    change,
    variables,
    onClose,
    ...words
}: IConfirmDialogProps<TVariables>): ReactElement {
    const { t } = useTranslation();
    const cancel = (): void => {
        change.reset();
        onClose();
    };
    const confirmButton = (
        <Button
            label={confirmLabel}
            variant={isDanger ? 'danger-soft' : 'primary'}
            isBusy={change.isPending}
            onPress={() => change.mutate(variables, { onSuccess: onClose })}
        />
    );
    const actions = (
        <>
            {!isDanger && confirmButton}
            <Button label={t('common.cancel')} variant={isDanger ? 'primary' : 'outline'} onPress={cancel} />
            {isDanger && confirmButton}
        </>
    );
    return (
        <Dialog isOpen onClose={cancel} tone={isDanger ? 'danger' : 'accent'} actions={actions} {...words}>
            <FailureNote error={change.error} />
        </Dialog>
    );
}
