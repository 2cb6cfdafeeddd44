/**
 * The native recogniser is one object whose events name no run. So runs take turns: each starts only once
 * the one before has been destroyed, and hears nothing after its own end.
 */
import type { ISpeechPort, TSpeechEvent, TSpeechListener } from '@/ports/speech';

// On iOS a late callback from the last run silently shuts down the next. This lets it pass first.
const REST_MS = 150;

interface IRecogniser {
    /** If not, destroying a run that has not opened yet would let the microphone open with nobody listening. */
    canCancelStart: boolean;
    deafAfterMs: number;
    start: (locale: string, signal: TSpeechListener) => Promise<unknown>;
    stop: () => Promise<unknown>;
    destroy: () => Promise<unknown>;
}

export function createRunQueue(recogniser: IRecogniser): ISpeechPort['listen'] {
    let turn = Promise.resolve();
    let route: TSpeechListener | undefined;

    return (locale, listener) => {
        let stage: 'queued' | 'starting' | 'open' = 'queued';
        let isOver = false;
        let release: (() => void) | undefined;
        let watchdog = setTimeout(goDeaf, recogniser.deafAfterMs);

        function goDeaf(): void {
            deliver({ type: 'ended', failure: 'deaf' });
        }

        function abort(): void {
            isOver = true;
            clearTimeout(watchdog);
            if (stage === 'open' || recogniser.canCancelStart) release?.();
        }

        function deliver(event: TSpeechEvent): void {
            if (isOver) return;
            clearTimeout(watchdog);
            if (event.type === 'ended') abort();
            else watchdog = setTimeout(goDeaf, recogniser.deafAfterMs);
            listener(event);
        }

        function receive(event: TSpeechEvent): void {
            const isRepeat = stage === 'open' && event.type === 'opened';
            stage = 'open';
            if (isOver) release?.();
            else if (!isRepeat) deliver(event);
        }

        function finish(): void {
            if (isOver) return;
            if (stage === 'open') recogniser.stop().catch(goDeaf);
            else deliver({ type: 'ended' });
        }

        turn = turn.then(async () => {
            if (isOver) return;
            stage = 'starting';
            route = receive;
            await new Promise<void>((resolve) => {
                release = resolve;
                recogniser
                    .start(locale, (event) => route?.(event))
                    .catch(() => receive({ type: 'ended', failure: 'unavailable' }));
            });
            // A failed destroy must not block later runs, whose start replaces the recogniser anyway.
            await recogniser.destroy().catch(() => undefined);
            await new Promise((resolve) => setTimeout(resolve, REST_MS));
        });

        return { finish, abort };
    };
}
