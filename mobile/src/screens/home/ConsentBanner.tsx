import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ConsentBanner(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { isConsentOutdated } = useUser();
    if (!isConsentOutdated) return null;

    return (
        <RowGroup>
            <ListRow
                title={t('intake.consent.updated')}
                subtitle={t('intake.consent.review')}
                leading={<IconTile icon={FileCheck} />}
                onPress={() => navigation.navigate('NewConsent')}
                className="py-3.5"
            />
        </RowGroup>
    );
}
