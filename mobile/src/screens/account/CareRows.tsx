import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function CareRows(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    if (useUser().intakeStatus !== 'complete') return null;

    return (
        <>
            <SectionLabel>{t('profile.care')}</SectionLabel>
            <RowGroup>
                <ListRow icon={Receipt} title={t('payments.title')} onPress={() => navigation.navigate('Payments')} />
            </RowGroup>
        </>
    );
}
