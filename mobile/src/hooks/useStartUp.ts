import { useEffect, useState } from 'react';

import { watchConnection } from '@/services/connectivity';
import { clearAtSignOut } from '@/services/notifications/notificationService';
import { restoreSession } from '@/services/session/session';
import { restoreDeviceState } from '@/services/storage/deviceState';

/** True once what the phone remembers has been read back. If storage cannot be read, the app opens signed out. */
export function useStartUp(): boolean {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        void Promise.allSettled([restoreDeviceState(), restoreSession()]).then(() => setIsReady(true));
        return watchConnection();
    }, []);
    useEffect(clearAtSignOut, []);

    return isReady;
}
