import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useIsDiskFull } from '@/hooks/journal/useJournal';

export function DiskFullNote({ hasSaveFailed = false }: { hasSaveFailed?: boolean }): ReactElement | null {
    const { t } = useTranslation();
    if (!useIsDiskFull() && !hasSaveFailed) return null;
    return (
        <Note tone="danger" title={t('journal.diskFullTitle')}>
            {t('journal.diskFullBody')}
        </Note>
    );
}
