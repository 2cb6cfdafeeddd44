import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useUnsyncedCount } from '@/hooks/journal/useJournal';

export function UnsyncedEntriesWarning(): ReactElement | null {
    const { t } = useTranslation();
    const count = useUnsyncedCount();
    return count > 0 ? <Note tone="warning">{t('journal.lostAtLogOut', { count })}</Note> : null;
}
