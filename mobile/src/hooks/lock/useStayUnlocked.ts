import { useEffect } from 'react';

import { holdUnlocked } from '@/services/appLock';

/** For a call: the app does not lock for as long as the caller is mounted. */
export function useStayUnlocked(): void {
    useEffect(holdUnlocked, []);
}
