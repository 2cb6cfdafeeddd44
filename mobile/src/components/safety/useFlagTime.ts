import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

/** "Today, 8:05 AM" */
export function useFlagTime(): (when: string) => string {
    const format = useFormat();
    const now = useNow();
    return (when) => format.relativeDayAndTime(when, now);
}
