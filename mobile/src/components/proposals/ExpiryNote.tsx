import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { TWhen } from '@/i18n/intl';

export function ExpiryNote({ expiresAt, children }: { expiresAt: TWhen; children: string }): ReactElement {
    const { t } = useTranslation();
    const when = useFormat().dayAndTime(expiresAt);
    return (
        <Note tone="plain" icon={Hourglass} title={t('proposals.expires', { when })}>
            {children}
        </Note>
    );
}
