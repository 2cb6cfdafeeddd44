import { isAppVisible, onVisibilityChange } from '@/native/visibility';
import { isOffline, useConnectionStore } from '@/stores/connectionStore';

/**
 * Runs a task whenever the app is in view and in the given state, and aborts it when either stops being true.
 * Returns the function that ends this for good.
 */
export function runWhile(state: 'online' | 'offline', task: (signal: AbortSignal) => Promise<void>): () => void {
    let running: AbortController | null = null;

    const review = (): void => {
        const shouldRun = isAppVisible() && isOffline() === (state === 'offline');
        if (!shouldRun) {
            running?.abort();
            running = null;
        } else if (!running) {
            running = new AbortController();
            void task(running.signal);
        }
    };

    const subscriptions = [onVisibilityChange(review), useConnectionStore.subscribe(review)];
    review();
    return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        running?.abort();
    };
}
