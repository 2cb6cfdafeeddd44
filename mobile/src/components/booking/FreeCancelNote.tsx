import { freeUntil } from '@leeward/core/scheduling/deadlines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function FreeCancelNote({ startAt, children }: { startAt: string; children?: string | false }): ReactElement {
    const { t } = useTranslation();
    const when = useFormat().dayAndTime(freeUntil(Date.parse(startAt)));
    return (
        <Note tone="success" title={t('booking.freeUntil', { when })}>
            {children}
        </Note>
    );
}
