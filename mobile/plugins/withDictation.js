const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const { withSpanishUsageTexts } = require('./withSpanishUsageTexts');

const SPEECH_SERVICE = 'android.speech.RecognitionService';

const USAGE_TEXTS = {
    NSMicrophoneUsageDescription: 'Leeward uses the microphone when you dictate and during your video sessions.',
    NSSpeechRecognitionUsageDescription:
        'Leeward turns what you dictate into text. Apple may process the audio; Leeward stores none of it.',
};

const SPANISH_USAGE_TEXTS = {
    NSMicrophoneUsageDescription: 'Leeward usa el micrófono cuando usted dicta y durante sus sesiones por video.',
    NSSpeechRecognitionUsageDescription:
        'Leeward convierte en texto lo que usted dicta. Apple puede procesar el audio; Leeward no lo guarda.',
};

const withUsageTexts = (config) =>
    withInfoPlist(config, (plist) => ({ ...plist, modResults: { ...plist.modResults, ...USAGE_TEXTS } }));

/** From Android 11, an app sees the speech service only if its manifest says that it looks for one. */
const withSpeechServiceQuery = (config) =>
    withAndroidManifest(config, (android) => {
        const queries = (android.modResults.manifest.queries ??= []);
        const actions = queries.flatMap(({ intent = [] }) => intent).flatMap(({ action = [] }) => action);
        if (!actions.some(({ $ }) => $['android:name'] === SPEECH_SERVICE)) {
            queries.push({ intent: [{ action: [{ $: { 'android:name': SPEECH_SERVICE } }] }] });
        }
        return android;
    });

module.exports = (config) =>
    withPlugins(config, [
        withUsageTexts,
        [withSpanishUsageTexts, SPANISH_USAGE_TEXTS],
        withSpeechServiceQuery,
        [AndroidConfig.Permissions.withPermissions, ['android.permission.RECORD_AUDIO']],
    ]);
