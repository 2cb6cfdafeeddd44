import type { TChart } from '@leeward/core/charts/schemas';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultList, Trends } from '@/components/assessments';
import { EmptyState } from '@/components/feedback';
import { Card, SectionLabel } from '@/components/ui';

import { FlagDetails } from './FlagDetails';

interface IScoresSectionProps {
    chart: TChart;
    onOpenResult: (id: string) => void;
}

export function ScoresSection({ chart: { results, flags }, onOpenResult }: IScoresSectionProps): ReactElement {
    const { t } = useTranslation();
    const earlierFlags = flags.filter(({ acknowledgement }) => acknowledgement);

    return (
        <>
            {results.length === 0 ? (
                <EmptyState isCompact icon={ChartLine} title={t('clients.noScores')} body={t('clients.noScoresBody')} />
            ) : (
                <>
                    <Trends results={results} />
                    <SectionLabel>{t('clients.results')}</SectionLabel>
                    <ResultList results={results} onOpen={onOpenResult} />
                </>
            )}
            {earlierFlags.length > 0 && (
                <>
                    <SectionLabel>{t('safety.earlier')}</SectionLabel>
                    <Card className="gap-4">
                        {earlierFlags.map((flag) => (
                            <FlagDetails key={flag.id} flag={flag} results={results} onOpenResult={onOpenResult} />
                        ))}
                    </Card>
                </>
            )}
        </>
    );
}
