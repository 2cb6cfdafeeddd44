import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useDeletion } from '@/hooks/usePrivacy';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function DeletionRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const status = useDeletion().data?.request?.status;
    return (
        <ListRow
            isDanger
            icon={Trash}
            title={t('privacy.deletion.request')}
            subtitle={status && t(`privacy.status.${status}`)}
            onPress={() => navigation.navigate('Deletion')}
        />
    );
}
