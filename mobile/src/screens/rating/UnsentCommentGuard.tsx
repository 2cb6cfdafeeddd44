import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/components/ui';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function UnsentCommentGuard({ isActive }: { isActive: boolean }): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const [exit, setExit] = useState<NavigationAction | null>(null);
    usePreventRemove(isActive, ({ data }) => setExit(data.action));
    if (!exit) return null;

    const stay = (): void => setExit(null);
    return (
        <Dialog
            isOpen
            onClose={stay}
            title={t('rating.leaveTitle')}
            body={t('rating.leaveBody')}
            actions={
                <>
                    <Button label={t('rating.stay')} onPress={stay} />
                    <Button variant="danger-soft" label={t('rating.leave')} onPress={() => navigation.dispatch(exit)} />
                </>
            }
        />
    );
}
