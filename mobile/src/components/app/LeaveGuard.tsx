import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/components/ui';

interface ILeaveGuardProps {
    isActive: boolean;
    /** In place of the general wording about unsaved changes. */
    words?: { title: string; body: string; stay: string; leave: string };
}

/** Asks before its screen closes on something that would be lost. */
export function LeaveGuard({ isActive, words }: ILeaveGuardProps): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [exit, setExit] = useState<NavigationAction | null>(null);
    usePreventRemove(isActive, ({ data }) => setExit(data.action));
    if (!exit) return null;

    const { title, body, stay, leave } = words ?? t('app.unsaved', { returnObjects: true });
    const close = (): void => setExit(null);
    const actions = (
        <>
            <Button label={stay} onPress={close} />
            <Button variant="danger-soft" label={leave} onPress={() => navigation.dispatch(exit)} />
        </>
    );
    return <Dialog isOpen onClose={close} title={title} body={body} actions={actions} />;
}
