import { push } from '@ports/push';
import { useEffect } from 'react';
import { create } from 'zustand';

import { onVisibilityChange } from '@/native/visibility';
import type { TPushPermission } from '@/ports/push';

const usePermissionStore = create<{ permission?: TPushPermission }>(() => ({}));

const keep = (permission: TPushPermission): void => usePermissionStore.setState({ permission });

/** Only ever from a tap on something that has said what notifications are for. */
export function askPushPermission(): void {
    void push.askPermission().then(keep);
}

/** Undefined until it has been read. It is read again on each return to the app, which may be from Settings. */
export function usePushPermission(): TPushPermission | undefined {
    useEffect(() => {
        const read = (): void => void push.permission().then(keep);
        read();
        return onVisibilityChange(read);
    }, []);
    return usePermissionStore(({ permission }) => permission);
}
