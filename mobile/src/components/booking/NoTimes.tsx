import { BOOKING_HORIZON } from '@leeward/core/scheduling/policy';
import { DAY } from '@leeward/core/time/units';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback';

import { CallClinicButton } from './CallClinicButton';

export function NoTimes(): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={CalendarSearch}
            title={t('booking.noTimesTitle')}
            body={t('booking.noTimesBody', { days: BOOKING_HORIZON / DAY })}
            action={<CallClinicButton />}
        />
    );
}
