import { isDue, latestOf } from '@leeward/core/assessments/history';
import { INSTRUMENTS, SCALES, type TInstrument } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useResults } from '@/hooks/assessments/useResults';
import { useSavedSitting } from '@/hooks/assessments/useSitting';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface IQuestionnaireRowProps {
    instrument: TInstrument;
    results: readonly TAssessmentResult[];
}

export function QuestionnaireRow({ instrument, results }: IQuestionnaireRowProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const now = useNow();
    const sitting = useSavedSitting(instrument);
    const nextDueAt = sitting || isDue(results, instrument, now) ? undefined : latestOf(results, instrument)?.dueAt;

    const name = t(`assessments.names.${instrument}`);
    const label = t(sitting ? 'common.continue' : 'assessments.start');
    const status = nextDueAt ? t('assessments.nextDue', { day: format.shortDay(nextDueAt) }) : t('assessments.dueNow');
    const progress = sitting && { answered: sitting.answers.length, total: SCALES[instrument].itemCount };
    const button = (
        <Button
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            variant={nextDueAt ? 'outline' : 'soft'}
            size="sm"
            onPress={() => navigation.navigate('Questionnaire', { instrument })}
        />
    );

    return (
        <ListRow
            title={name}
            subtitle={progress ? t('assessments.begun', progress) : status}
            leading={<IconTile icon={nextDueAt ? CalendarCheck : ClipboardList} />}
            aside={button}
        />
    );
}

/** Those that are due or half done. A client who was discharged is not asked. */
export function useDueQuestionnaireRows(): ReactElement[] {
    const { data: results } = useResults();
    const { bookingBlock } = useUser();
    const now = useNow();
    const sittings = { PHQ9: useSavedSitting('PHQ9'), GAD7: useSavedSitting('GAD7') };
    if (!results || bookingBlock === 'discharged') return [];

    const due = INSTRUMENTS.filter((each) => sittings[each] ?? isDue(results, each, now));
    return due.map((each) => <QuestionnaireRow key={each} instrument={each} results={results} />);
}

export function DueQuestionnaires(): ReactNode {
    const rows = useDueQuestionnaireRows();
    return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
