import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView, SkeletonList } from '@/components/feedback';
import { ScreenTitle } from '@/components/shell';
import { Hint } from '@/components/ui';
import { useHours } from '@/hooks/hours/useHours';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

import { DateHours } from './DateHours';
import { OutsideHoursRow } from './OutsideHoursRow';
import { WeeklyHours } from './WeeklyHours';
import { WEEK } from './week';

export function HoursScreen(): ReactElement {
    const { t } = useTranslation();
    const zone = useFormat().zoneName(useNow());
    const query = useHours();

    return (
        <AppScreen onRefresh={query.refetch} offlineMessage={t('hours.offline')}>
            <ScreenTitle title={t('hours.title')} action={<Hint>{zone}</Hint>} />
            <QueryView query={query} skeleton={<SkeletonList rows={WEEK.length} />}>
                {(hours) => (
                    <>
                        {hours.outside.length > 0 && <OutsideHoursRow count={hours.outside.length} />}
                        <WeeklyHours hours={hours} />
                        <DateHours hours={hours} />
                    </>
                )}
            </QueryView>
        </AppScreen>
    );
}
