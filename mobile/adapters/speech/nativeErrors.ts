import type { TSpeechFailure } from '@/ports/speech';

type TOutcome = TSpeechFailure | 'silence';

/** SpeechRecognizer's ERROR_ constants on Android, and the library's own names on iOS. */
const BY_CODE: Record<string, TOutcome> = {
    1: 'network',
    2: 'network',
    3: 'busy',
    4: 'network',
    6: 'silence',
    7: 'silence',
    8: 'busy',
    9: 'denied',
    10: 'busy',
    12: 'language',
    13: 'language',
    audio: 'busy',
    start_recording: 'busy',
    input: 'unavailable',
    recognition_init: 'unavailable',
};

/** On iOS the rest is told by the message, which may start with the Speech framework's error number. */
const BY_MESSAGE: [RegExp, TOutcome][] = [
    [/^(203|216|301|1110)\//, 'silence'],
    [/^102\//, 'language'],
    [/^201\/|restricted/, 'restricted'],
    [/^1700\/|denied|not yet authorized/, 'denied'],
    [/^1100\/|already started/, 'busy'],
    [/^-100\d\/|not available now/, 'network'],
];

/** Undefined when the error only says that nothing was said. */
export function failureOf({
    code = '',
    message = '',
}: {
    code?: string;
    message?: string;
}): TSpeechFailure | undefined {
    const outcome = BY_CODE[code] ?? BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1] ?? 'deaf';
    return outcome === 'silence' ? undefined : outcome;
}
