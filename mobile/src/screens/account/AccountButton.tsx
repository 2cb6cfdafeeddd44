import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { initialsOf, Touchable } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { AccountSheet } from './AccountSheet';
import { LogOutDialog } from './LogOutDialog';
import { OwnAvatar } from './OwnAvatar';

export function AccountButton(): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [isLeaving, setIsLeaving] = useState(false);
    // Voice control finds a button by the letters on it.
    const label = [t('account.title'), initialsOf(useUser().displayName)].filter(Boolean).join(', ');
    return (
        <>
            <Touchable
                aria-label={label}
                onPress={() => setIsSheetOpen(true)}
                className="-mr-1 size-11 items-center justify-center rounded-full"
            >
                <OwnAvatar size="sm" />
            </Touchable>
            <AccountSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                onLogOut={() => {
                    setIsSheetOpen(false);
                    setIsLeaving(true);
                }}
            />
            <LogOutDialog isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
        </>
    );
}
