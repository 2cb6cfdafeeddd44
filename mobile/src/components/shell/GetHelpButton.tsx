import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoom } from '@/components/ui';
import { openCrisisSheet } from '@/stores/crisisStore';

import { HeaderPill } from './HeaderPill';

export function GetHelpButton(): ReactElement {
    const { t } = useTranslation();
    const label = t(useRoom().isCramped ? 'crisis.getHelpShort' : 'crisis.getHelp');
    return (
        <HeaderPill icon={LifeBuoy} label={label} accessibilityLabel={t('crisis.getHelp')} onPress={openCrisisSheet} />
    );
}
