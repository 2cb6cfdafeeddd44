import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui';

import { AccountSheet } from './AccountSheet';
import { OwnAvatar } from './OwnAvatar';

export function AccountButton(): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Touchable
                aria-label={t('account.title')}
                onPress={() => setIsOpen(true)}
                className="-mr-1 size-11 items-center justify-center rounded-full"
            >
                <OwnAvatar size="sm" />
            </Touchable>
            <AccountSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
        </>
    );
}
