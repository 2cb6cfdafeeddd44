import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { BandChip } from './BandChip';
import { useWording } from './useWording';

const SHOWN_AT_FIRST = 6;

interface IResultListProps {
    results: readonly TAssessmentResult[];
    onOpen: (id: string) => void;
}

export function ResultList({ results, onOpen }: IResultListProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const wordingOf = useWording();
    const [count, setCount] = useState(SHOWN_AT_FIRST);

    return (
        <>
            <RowGroup>
                {results.slice(0, count).map(({ id, instrument, takenAt, band, score }) => (
                    <ListRow
                        key={id}
                        title={wordingOf(instrument).label}
                        subtitle={format.fullDate(takenAt)}
                        aside={<BandChip band={band} score={score} />}
                        onPress={() => onOpen(id)}
                        className="gap-2"
                    />
                ))}
            </RowGroup>
            {count < results.length && (
                <Button label={t('assessments.showAll')} variant="ghost" onPress={() => setCount(Infinity)} />
            )}
        </>
    );
}
