/** The phone's recogniser. This is the only file that imports @react-native-voice/voice. */
import type Voice from '@react-native-voice/voice';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

import type { ISpeechPort, TSpeechListener } from '@/ports/speech';

import { createTranscript } from './iosTranscript';
import { failureOf } from './nativeErrors';
import { createRunQueue } from './runQueue';

const IS_IOS = Platform.OS === 'ios';

// The library's own prompt starts recording even after a refusal, so `requestAccess` asks instead.
const ANDROID_OPTIONS = { REQUEST_PERMISSIONS_AUTO: false, EXTRA_MAX_RESULTS: 1 };

/** Loaded on first use: where the native module is missing, as in Expo Go, the import itself throws. */
async function load(): Promise<typeof Voice> {
    return (await import('@react-native-voice/voice')).default;
}

/** Every update is Results followed by Recognized, and End comes last. */
function subscribeOnIos(voice: typeof Voice, signal: TSpeechListener): void {
    const extend = createTranscript();
    let latest = '';
    voice.onSpeechResults = ({ value }) => {
        latest = value?.[0] ?? '';
    };
    voice.onSpeechRecognized = ({ isFinal = false }) =>
        signal({ type: 'heard', transcript: extend({ text: latest, isFinal, at: Date.now() }) });
    voice.onSpeechEnd = () => signal({ type: 'ended' });
}

/** End only says that the speaker paused. Results comes after it, once, and is last. */
function subscribeOnAndroid(voice: typeof Voice, signal: TSpeechListener): void {
    const hear = ({ value }: { value?: string[] }): void => {
        if (value?.[0]) signal({ type: 'heard', transcript: value[0] });
    };
    voice.onSpeechPartialResults = hear;
    voice.onSpeechResults = (results) => {
        hear(results);
        signal({ type: 'ended' });
    };
}

export const speech: ISpeechPort = {
    async requestAccess() {
        try {
            // On iOS this shows the speech prompt. Only starting tells a refusal from a restriction.
            const isAvailable = await (await load()).isAvailable();
            if (!isAvailable) return IS_IOS ? undefined : 'unavailable';
            return (await Camera.requestMicrophonePermissionsAsync()).granted ? undefined : 'denied';
        } catch {
            return 'unavailable';
        }
    },

    listen: createRunQueue({
        canCancelStart: !IS_IOS,
        // iOS reports the volume without a break. Some Android services never do, but end a silent run themselves.
        deafAfterMs: IS_IOS ? 5_000 : 12_000,
        async start(locale, signal) {
            const voice = await load();
            voice.onSpeechStart = () => signal({ type: 'opened' });
            voice.onSpeechError = ({ error = {} }) => signal({ type: 'ended', failure: failureOf(error) });
            voice.onSpeechVolumeChanged = ({ value = 0 }) =>
                signal({ type: 'level', level: Math.min(1, Math.max(0, value / 10)) });
            (IS_IOS ? subscribeOnIos : subscribeOnAndroid)(voice, signal);
            await voice.start(locale, ANDROID_OPTIONS);
        },
        stop: async () => (await load()).stop(),
        destroy: async () => (await load()).destroy(),
    }),
};
