import { INSTRUMENTS } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QuestionnaireRow, ResultList, Trends } from '@/components/assessments';
import { EmptyState, QueryView } from '@/components/feedback';
import { DeliveryNote } from '@/components/safety/DeliveryNote';
import { Pane, Panes, ScreenTitle } from '@/components/shell';
import { Hint, RowGroup, SectionLabel } from '@/components/ui';
import { useResults } from '@/hooks/assessments/useResults';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function Completed({ results }: { results: TAssessmentResult[] }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    if (results.length === 0) {
        return <EmptyState icon={ChartLine} title={t('assessments.emptyTitle')} body={t('assessments.emptyBody')} />;
    }
    return (
        <Panes>
            <Pane>
                <SectionLabel>{t('assessments.trends')}</SectionLabel>
                <Trends results={results} />
                <Hint>{t('assessments.meaning')}</Hint>
            </Pane>
            <Pane>
                <SectionLabel>{t('assessments.completed')}</SectionLabel>
                <ResultList results={results} onOpen={(id) => navigation.navigate('Result', { id })} />
            </Pane>
        </Panes>
    );
}

export function ProgressScreen(): ReactElement {
    const { t } = useTranslation();
    const query = useResults();

    return (
        <AppScreen onRefresh={query.refetch} offlineMessage={t('assessments.offlineResults')}>
            <ScreenTitle title={t('assessments.title')} />
            <DeliveryNote isHiddenOnceSent />
            <QueryView query={query}>
                {(results) => (
                    <>
                        <RowGroup>
                            {INSTRUMENTS.map((instrument) => (
                                <QuestionnaireRow key={instrument} instrument={instrument} results={results} />
                            ))}
                        </RowGroup>
                        <Completed results={results} />
                    </>
                )}
            </QueryView>
        </AppScreen>
    );
}
