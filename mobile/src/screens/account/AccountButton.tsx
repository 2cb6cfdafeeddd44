import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { initialsOf, Touchable } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { AccountSheet } from './AccountSheet';
import { OwnAvatar } from './OwnAvatar';

export function AccountButton(): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    // Voice control finds a button by the letters on it.
    const label = [t('account.title'), initialsOf(useUser().displayName)].filter(Boolean).join(', ');
    return (
        <>
            <Touchable
                aria-label={label}
                onPress={() => setIsOpen(true)}
                className="-mr-1 size-11 items-center justify-center rounded-full"
            >
                <OwnAvatar size="sm" />
            </Touchable>
            <AccountSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
        </>
    );
}
