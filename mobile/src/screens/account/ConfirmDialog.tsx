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
    const actions = (
        <>
            <Button
                label={confirmLabel}
                variant={isDanger ? 'danger' : 'primary'}
                isBusy={change.isPending}
                onPress={() => change.mutate(variables, { onSuccess: onClose })}
            />
            <Button label={t('common.cancel')} variant="outline" onPress={cancel} />
        </>
    );
    return (
        <Dialog isOpen onClose={cancel} actions={actions} {...words}>
            <FailureNote error={change.error} />
        </Dialog>
    );
}
