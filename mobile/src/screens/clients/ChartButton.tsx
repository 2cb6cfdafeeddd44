import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useRoom } from '@/components/ui';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ChartButton({ clientId }: { clientId: string }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const open = (): void => navigation.navigate('Chart', { id: clientId });
    const label = t('clients.openChart');
    if (useRoom().isCramped) return <IconButton icon={ClipboardList} tone="accent" label={label} onPress={open} />;
    return <Button label={label} variant="soft" size="sm" onPress={open} />;
}
