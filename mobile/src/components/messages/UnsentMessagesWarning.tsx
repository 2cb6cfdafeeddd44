import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useOutgoing } from '@/hooks/messages/useOutbox';

export function UnsentMessagesWarning(): ReactElement | null {
    const { t } = useTranslation();
    const count = useOutgoing().length;
    return count > 0 ? <Note tone="warning">{t('messages.lostAtLogOut', { count })}</Note> : null;
}
