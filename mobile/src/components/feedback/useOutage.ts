import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { TIcon } from '@/components/ui';
import { useConnectionStore } from '@/stores/connectionStore';

/** Why the API is out of reach. There is `advice` when waiting will not help. */
export function useOutage(): { icon: TIcon; title: string; advice?: string } {
    const { t } = useTranslation();
    return useConnectionStore(({ isUntrusted }) => isUntrusted)
        ? { icon: ShieldAlert, title: t('common.untrustedTitle'), advice: t('common.untrustedBody') }
        : { icon: WifiOff, title: t('common.offlineTitle') };
}
