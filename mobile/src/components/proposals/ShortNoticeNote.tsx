import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { cancelTerms } from '@leeward/core/scheduling/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTermWords } from '@/components/booking/useTermWords';
import { Note } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

interface IShortNoticeNoteProps {
    appointment: TAppointment;
    proposedStartAt: string;
}

/** Accepting is free, but a time that is close ends the client's right to a refund. They are told beforehand. */
export function ShortNoticeNote({
    appointment: { startAt, copayCents },
    proposedStartAt,
}: IShortNoticeNoteProps): ReactElement | null {
    const { t } = useTranslation();
    const words = useTermWords(copayCents);
    const now = useNow();
    const refundAt = (start: string): number =>
        cancelTerms({ startAt: Date.parse(start), copayCents }, 'client', now).refundCents;

    if (refundAt(proposedStartAt) >= refundAt(startAt)) return null;
    return <Note tone="warning">{t('proposals.shortNotice', words)}</Note>;
}
