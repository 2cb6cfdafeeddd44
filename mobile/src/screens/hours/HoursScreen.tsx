import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView, SkeletonList } from '@/components/feedback';
import { Pane, Panes, ScreenTitle } from '@/components/shell';
import { Hint } from '@/components/ui';
import { useHours } from '@/hooks/hours/useHours';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { capitalized } from '@/i18n/format';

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
            <ScreenTitle title={t('hours.title')} action={<Hint>{capitalized(zone)}</Hint>} />
            <QueryView query={query} skeleton={<SkeletonList rows={WEEK.length} />}>
                {(hours) => (
                    <>
                        {hours.outside.length > 0 && <OutsideHoursRow count={hours.outside.length} />}
                        <Panes>
                            <Pane>
                                <WeeklyHours hours={hours} />
                            </Pane>
                            <Pane>
                                <DateHours hours={hours} />
                            </Pane>
                        </Panes>
                    </>
                )}
            </QueryView>
        </AppScreen>
    );
}
