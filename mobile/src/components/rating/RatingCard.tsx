import type { TRating } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionLabel, Text } from '@/components/ui';

import { Stars } from './Stars';

export function RatingCard({ rating }: { rating: TRating }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <SectionLabel>{t('rating.section')}</SectionLabel>
            <Card className="gap-2">
                <Stars value={rating.stars} size={24} />
                {!!rating.comment && <Text>{rating.comment}</Text>}
            </Card>
        </>
    );
}
