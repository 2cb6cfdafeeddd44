import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, cn, Skeleton } from '@/components/ui';

export function SkeletonList({ rows = 3, className }: { rows?: number; className?: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('common.loading')} className={cn('gap-3', className)}>
            {Array.from({ length: rows }, (_, row) => (
                <Card key={row} className="flex-row items-center gap-3">
                    <Skeleton className="size-10" />
                    <View className="flex-1 gap-2">
                        <Skeleton className="w-3/5" />
                        <Skeleton className="h-3 w-2/5" />
                    </View>
                </Card>
            ))}
        </View>
    );
}
