import type { Page } from '@playwright/test';

interface IOpenRecognition {
    /** One result. It replaces the last, unless that was final. */
    hear: (words: string, isFinal: boolean) => void;
    say: (phrase: string) => void;
    end: (error?: SpeechRecognitionErrorCode) => void;
}

declare global {
    /** The recognition that has the microphone, in the page. */
    var openRecognition: IOpenRecognition | undefined;
}

export interface IScriptedSpeech {
    /** Waits for the microphone, then says a phrase one word at a time. */
    say: (phrase: string) => Promise<void>;
    /** Ends the run as the browser would, by itself or with an error. */
    end: (error?: SpeechRecognitionErrorCode) => Promise<void>;
    isListening: () => Promise<boolean>;
}

/** Runs in the page, so it can use nothing else of this file. */
function installRecognition(): void {
    function ScriptedRecognition(this: Partial<Record<`on${string}`, (event?: object) => void>>): void {
        const results: { isFinal: boolean }[] = [];
        const open: IOpenRecognition = {
            hear: (words, isFinal) => {
                const index = results.filter((result) => result.isFinal).length;
                results[index] = Object.assign([{ transcript: (index > 0 ? ' ' : '') + words }], { isFinal });
                this.onresult?.({ results, resultIndex: index });
            },
            say: (phrase) =>
                phrase.split(' ').forEach((_, last, words) => {
                    open.hear(words.slice(0, last + 1).join(' '), last === words.length - 1);
                }),
            end: (error) => {
                if (globalThis.openRecognition !== open) return;
                globalThis.openRecognition = undefined;
                setTimeout(() => {
                    if (error) this.onerror?.({ error });
                    this.onend?.();
                });
            },
        };
        Object.assign(this, {
            start: () => {
                globalThis.openRecognition = open;
                queueMicrotask(() => this.onstart?.());
            },
            stop: () => open.end(),
            abort: () => open.end('aborted'),
        });
    }
    Object.assign(globalThis, { SpeechRecognition: ScriptedRecognition, webkitSpeechRecognition: ScriptedRecognition });
}

/** Replaces the browser's SpeechRecognition from the next page load on. The app's own code runs unchanged. */
export async function scriptSpeech(page: Page): Promise<IScriptedSpeech> {
    await page.addInitScript(installRecognition);
    const isOpen = (): boolean => globalThis.openRecognition !== undefined;
    return {
        async say(phrase) {
            await page.waitForFunction(isOpen);
            await page.evaluate((words) => globalThis.openRecognition?.say(words), phrase);
        },
        async end(error) {
            await page.waitForFunction(isOpen);
            await page.evaluate((code) => globalThis.openRecognition?.end(code), error);
        },
        isListening: () => page.evaluate(isOpen),
    };
}
