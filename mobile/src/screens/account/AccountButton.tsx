import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { initialsOf, Touchable } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { openAccountMenu } from './AccountMenu';
import { OwnAvatar } from './OwnAvatar';

export function AccountButton(): ReactElement {
    const { t } = useTranslation();
    // Voice control finds a button by the letters on it.
    const label = [t('account.title'), initialsOf(useUser().displayName)].filter(Boolean).join(', ');

    return (
        <Touchable
            aria-label={label}
            onPress={openAccountMenu}
            className="-mr-1 size-11 items-center justify-center rounded-full"
        >
            <OwnAvatar size="sm" />
        </Touchable>
    );
}
