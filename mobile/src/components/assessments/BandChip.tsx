import type { TBand } from '@leeward/core/assessments/instruments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

interface IBandChipProps {
    band: TBand;
    score?: number;
    className?: string;
}

/** Never red: a high score is something to talk about, and red is kept for a safety flag. */
export function BandChip({ band, score, className }: IBandChipProps): ReactElement {
    const { t } = useTranslation();
    const name = t(`assessments.bands.${band}`);
    const isLow = band === 'minimal' || band === 'mild';
    return (
        <Chip
            label={score === undefined ? name : `${score} · ${name}`}
            tone={isLow ? 'accent' : 'warning'}
            className={className}
        />
    );
}
