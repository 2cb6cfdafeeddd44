/** Runs the state machine for one field, and keeps the recogniser and the clock in step with its state. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ISpeechPort, ISpeechRun } from '@/ports/speech';

import { type IDictationState, initialState, type TDictationEvent, transition } from './machine';
import { claimMicrophone, releaseMicrophone } from './microphone';

export interface IDictationDriver {
    state: StoreApi<IDictationState>;
    /** Apart from the state, because it changes many times a second and only the meter cares. */
    level: StoreApi<number>;
    send: (event: TDictationEvent) => void;
    /** Closes the microphone at once, and keeps the text. */
    interrupt: () => void;
}

export function createDriver(speech: ISpeechPort, text: string): IDictationDriver {
    const state = createStore(() => initialState(text));
    const level = createStore(() => 0);
    let run: ISpeechRun | undefined;
    let clock: ReturnType<typeof setInterval> | undefined;

    function interrupt(): void {
        send({ type: 'interrupted' });
    }

    async function ask(): Promise<void> {
        send({ type: 'answered', failure: claimMicrophone(interrupt) ? await speech.requestAccess() : 'busy' });
    }

    function listen(locale: string): void {
        clock ??= setInterval(() => send({ type: 'tick' }), 1000);
        const current = speech.listen(locale, (event) => {
            if (run !== current) return;
            if (event.type === 'level') level.setState(event.level);
            else send(event);
        });
        run = current;
    }

    function close(): void {
        run?.abort();
        clearInterval(clock);
        run = clock = undefined;
        level.setState(0);
        releaseMicrophone(interrupt);
    }

    function send(event: TDictationEvent): void {
        const before = state.getState().activity;
        const next = transition(state.getState(), event);
        const now = next.activity;
        const entered = now?.phase === before?.phase ? undefined : now?.phase;
        state.setState(next, true);

        if (!now) close();
        else if (entered === 'asking') void ask();
        else if (entered === 'finishing') run?.finish();
        else if (entered === 'opening' || now.run !== before?.run) listen(now.rules.language.locale);
    }

    return { state, level, send, interrupt };
}
