import { historyUpTo, isDue, latestOf } from '@leeward/core/assessments/history';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { AnswerList, DueQuestionnaires, ScoreSummary, TrendCard, useWording } from '@/components/assessments';
import { EmptyState, QueryView } from '@/components/feedback';
import { Header, Screen } from '@/components/shell';
import { Button, Card, Hint, IconTile, ListRow, Note, RowGroup, SectionLabel, Text } from '@/components/ui';
import { useResults } from '@/hooks/assessments/useResults';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { capitalized } from '@/i18n/format';
import type { TScreenProps } from '@/navigation/types';
import { openCrisisSheet } from '@/stores/crisisStore';

function Result({ result, results }: { result: TAssessmentResult; results: TAssessmentResult[] }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const { provider } = useUser();
    const { firstName } = useSessionWords();
    const { instrument, takenAt, dueAt, crisis } = result;
    const { code } = useWording()(instrument);
    const isCurrent = result === latestOf(results, instrument) && !isDue(results, instrument, now);

    return (
        <>
            {crisis && (
                <Note
                    icon={LifeBuoy}
                    title={t('safety.resultSent')}
                    action={<Button label={t('safety.talkNow')} size="sm" onPress={() => openCrisisSheet()} />}
                >
                    {t('safety.notWatched')}
                </Note>
            )}
            <Card className="gap-2.5 p-5">
                <Text variant="label">{`${code} · ${format.fullDate(takenAt)}`}</Text>
                <ScoreSummary result={result} results={results} />
                <Text variant="secondary" tone="muted">
                    {t('assessments.meaning')}
                    {provider && ` ${t('assessments.talkItThrough', { name: firstName(provider) })}`}
                </Text>
            </Card>
            <TrendCard title={t('assessments.trend')} result={result} results={results}>
                {historyUpTo(results, result).length === 1 && <Hint>{t('assessments.firstResult')}</Hint>}
            </TrendCard>
            {isCurrent && <DueQuestionnaires />}
            {isCurrent && (
                <RowGroup>
                    <ListRow
                        leading={<IconTile icon={CalendarCheck} />}
                        title={t(`assessments.next.${instrument}`)}
                        subtitle={capitalized(format.longDay(dueAt))}
                    />
                </RowGroup>
            )}
            <SectionLabel>{t('assessments.yourAnswers')}</SectionLabel>
            <AnswerList result={result} />
        </>
    );
}

export function ResultScreen({ route, navigation }: TScreenProps<'Result'>): ReactElement {
    const { t } = useTranslation();
    const query = useResults();
    const close = (): void => navigation.goBack();

    return (
        <Screen
            key={route.params.id}
            header={<Header title={t('assessments.result')} onClose={close} />}
            footer={<Button label={t('common.done')} onPress={close} />}
            offlineMessage={t('assessments.offlineResults')}
        >
            <QueryView query={query}>
                {(results) => {
                    const result = results.find(({ id }) => id === route.params.id);
                    if (!result) return <EmptyState icon={ChartLine} title={t('assessments.noSuchResult')} />;
                    return <Result result={result} results={results} />;
                }}
            </QueryView>
        </Screen>
    );
}
