import { useConnectionStore } from '@/stores/connectionStore';

export function useIsOffline(): boolean {
    return useConnectionStore(({ isOffline }) => isOffline);
}
