import type { TChart } from '@leeward/core/charts/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback';
import { Stars } from '@/components/rating/Stars';
import { RowGroup, SectionLabel, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function RatingsSection({ ratings }: Pick<TChart, 'ratings'>): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const count = ratings.length;
    if (count === 0) {
        return <EmptyState isCompact icon={Star} title={t('clients.noRatings')} body={t('clients.noRatingsBody')} />;
    }

    const average = (ratings.reduce((sum, { stars }) => sum + stars, 0) / count).toFixed(1);
    return (
        <>
            <SectionLabel>{t('clients.average', { average, count })}</SectionLabel>
            <RowGroup>
                {ratings.map(({ id, stars, comment, sessionStartAt }) => (
                    <View key={id} className="gap-1.5 py-3.5">
                        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                            <Stars value={stars} />
                            <Text variant="secondary" tone="muted">
                                {format.fullDate(sessionStartAt)}
                            </Text>
                        </View>
                        {!!comment && <Text selectable>{comment}</Text>}
                    </View>
                ))}
            </RowGroup>
        </>
    );
}
