import type { TBookingBlock } from '@leeward/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';

import { CallClinicButton } from './CallClinicButton';

export function BookingBlocked({ block }: { block: TBookingBlock }): ReactElement {
    const { t } = useTranslation();
    return (
        <Note title={t(`booking.blocked.${block}.title`)} action={<CallClinicButton />}>
            {t(`booking.blocked.${block}.body`)}
        </Note>
    );
}
