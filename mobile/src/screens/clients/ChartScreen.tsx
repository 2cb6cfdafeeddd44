import type { TChart } from '@leeward/core/charts/schemas';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { EmptyState, QueryView } from '@/components/feedback';
import { Hint, Segmented } from '@/components/ui';
import { useChart } from '@/hooks/clients/useChart';
import type { TScreenProps } from '@/navigation/types';

import { AnswersSheet } from './AnswersSheet';
import { ChartHeading } from './ChartHeading';
import { FlagCard } from './FlagCard';
import { IntakeSection } from './IntakeSection';
import { RatingsSection } from './RatingsSection';
import { ScoresSection } from './ScoresSection';
import { SessionsSection } from './SessionsSection';

const SECTIONS = ['scores', 'intake', 'sessions', 'ratings'] as const;

function Chart({ chart }: { chart: TChart }): ReactElement {
    const { t } = useTranslation();
    const [section, setSection] = useState<(typeof SECTIONS)[number]>('scores');
    const [sheet, setSheet] = useState({ resultId: '', isOpen: false });
    const openResult = (resultId: string): void => setSheet({ resultId, isOpen: true });

    return (
        <>
            <ChartHeading chart={chart} />
            <FlagCard chart={chart} onOpenResult={openResult} />
            <Segmented
                label={t('clients.chart')}
                options={SECTIONS.map((value) => ({ value, label: t(`clients.sections.${value}`) }))}
                value={section}
                onChange={setSection}
            />
            {section === 'scores' && <ScoresSection chart={chart} onOpenResult={openResult} />}
            {section === 'intake' && <IntakeSection chart={chart} />}
            {section === 'sessions' && <SessionsSection clientId={chart.client.id} />}
            {section === 'ratings' && <RatingsSection ratings={chart.ratings} />}
            <Hint icon={Lock} isCentered className="mt-1">
                {t('clients.journalIsPrivate')}
            </Hint>
            <AnswersSheet {...sheet} results={chart.results} onClose={() => setSheet({ ...sheet, isOpen: false })} />
        </>
    );
}

export function ChartScreen({ route }: TScreenProps<'Chart'>): ReactElement {
    const { t } = useTranslation();
    const query = useChart(route.params.id);
    const notYours = <EmptyState icon={Lock} title={t('clients.notYoursTitle')} body={t('clients.notYoursBody')} />;

    return (
        <AppScreen title={t('clients.chart')} onRefresh={query.refetch} offlineMessage={t('clients.offline')}>
            <QueryView query={query}>
                {(chart) => (chart ? <Chart key={chart.client.id} chart={chart} /> : notYours)}
            </QueryView>
        </AppScreen>
    );
}
