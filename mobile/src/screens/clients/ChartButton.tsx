import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ChartButton({ clientId }: { clientId: string }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const open = (): void => navigation.navigate('Chart', { id: clientId });
    return <Button label={t('clients.openChart')} variant="soft" size="sm" onPress={open} />;
}
