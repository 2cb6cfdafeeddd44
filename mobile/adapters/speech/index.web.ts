import type { ISpeechPort, TSpeechFailure, TSpeechListener } from '@/ports/speech';

// A browser does not measure loudness. It says only whether someone is speaking.
const SPEAKING_LEVEL = 0.7;

const FAILURES: Record<SpeechRecognitionErrorCode, TSpeechFailure | undefined> = {
    aborted: 'busy',
    'audio-capture': 'busy',
    'language-not-supported': 'language',
    network: 'network',
    'no-speech': undefined,
    'not-allowed': 'denied',
    'phrases-not-supported': 'unavailable',
    'service-not-allowed': 'restricted',
};

/** TypeScript's DOM types have this API's events, but not the recogniser itself. */
interface IRecognition extends Record<'onstart' | 'onspeechstart' | 'onspeechend' | 'onend', (() => void) | null> {
    lang: string;
    continuous: boolean;
    interimResults: boolean;
    onresult: ((event: SpeechRecognitionEvent) => void) | null;
    onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
    start: () => void;
    stop: () => void;
    abort: () => void;
}

const browser = globalThis as Partial<Record<'SpeechRecognition' | 'webkitSpeechRecognition', new () => IRecognition>>;
const Recognition = browser.SpeechRecognition ?? browser.webkitSpeechRecognition;

function transcriptOf(results: SpeechRecognitionResultList): string {
    const phrases = Array.from(results, (result) => result[0]?.transcript ?? '');
    // Elsewhere each result is one more phrase, but in Chrome on Android it repeats the result before it.
    return phrases
        .filter((phrase, index) => phrase.startsWith(' ') || !phrases[index + 1]?.startsWith(phrase))
        .join(' ');
}

export const speech: ISpeechPort = {
    // The browser asks for the microphone when a run starts.
    requestAccess: () => Promise.resolve(Recognition ? undefined : 'unavailable'),

    listen(locale, listener) {
        if (!Recognition) throw new Error('This browser has no speech recognition.');
        const recognition = new Recognition();
        let isOver = false;
        const deliver: TSpeechListener = (event) => {
            if (isOver) return;
            isOver = event.type === 'ended';
            listener(event);
        };

        recognition.lang = locale;
        recognition.continuous = true;
        recognition.interimResults = true;
        recognition.onstart = () => deliver({ type: 'opened' });
        recognition.onspeechstart = () => deliver({ type: 'level', level: SPEAKING_LEVEL });
        recognition.onspeechend = () => deliver({ type: 'level', level: 0 });
        recognition.onresult = ({ results }) => {
            deliver({ type: 'level', level: results[results.length - 1]?.isFinal ? 0 : SPEAKING_LEVEL });
            deliver({ type: 'heard', transcript: transcriptOf(results) });
        };
        recognition.onerror = ({ error }) => {
            recognition.onend = null;
            recognition.abort();
            deliver({ type: 'ended', failure: FAILURES[error] });
        };
        recognition.onend = () => deliver({ type: 'ended' });
        recognition.start();

        return {
            finish: () => recognition.stop(),
            abort() {
                isOver = true;
                recognition.abort();
            },
        };
    },
};
