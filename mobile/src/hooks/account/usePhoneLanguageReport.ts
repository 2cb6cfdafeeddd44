import { useEffect, useSyncExternalStore } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { phoneLanguage } from '@/i18n';
import { onVisibilityChange } from '@/native/visibility';
import { updateProfile } from '@/services/accountService';
import { useSessionStore } from '@/stores/sessionStore';

/**
 * Tells the server the phone's language, for mail and SMS, until the user chooses one. It does not answer a change in
 * the profile, or two phones in two languages would correct each other for ever.
 */
export function usePhoneLanguageReport(): void {
    const language = useSyncExternalStore(onVisibilityChange, phoneLanguage);
    const isOffline = useIsOffline();

    useEffect(() => {
        const { user } = useSessionStore.getState();
        if (isOffline || !user || user.isLanguageChosen || user.language === language) return;
        // The next start tries again.
        updateProfile({ phoneLanguage: language }).catch(() => undefined);
    }, [language, isOffline]);
}
