import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/app/HomeTile';
import { Icon } from '@/components/ui';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function JournalTile(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <HomeTile
            icon={NotebookPen}
            title={t('journal.title')}
            subtitle={t('journal.tile')}
            accessory={<Icon icon={Lock} size={16} color="muted" />}
            onPress={() => navigation.navigate('NewEntry')}
        />
    );
}
