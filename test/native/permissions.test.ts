import { expect, test } from 'vitest';

import { introspect, libraryManifests } from './introspect';

const [{ infoPlist, entitlements, manifest, gradleProperties, locales }, libraries] = await Promise.all([
    introspect(),
    libraryManifests(),
]);
const names = (elements = []) => elements.map(({ $ }) => $['android:name'].replace('android.permission.', ''));

const ANDROID_PERMISSIONS = {
    ACCESS_NETWORK_STATE: 'noticing that the phone is offline',
    CAMERA: 'video sessions and photos',
    DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which covers the app in the switcher, needs it to load',
    INTERNET: 'the server',
    MODIFY_AUDIO_SETTINGS: 'the microphone in a WebView',
    POST_NOTIFICATIONS: 'reminders and news',
    READ_CONTACTS: 'not saving our number twice',
    RECEIVE_BOOT_COMPLETED: 'reminders that outlast a restart',
    RECORD_AUDIO: 'video sessions and dictation',
    USE_BIOMETRIC: 'the app lock',
    USE_FINGERPRINT: 'the app lock, before Android 9',
    VIBRATE: 'notifications',
    WRITE_CONTACTS: 'saving our number',
    WRITE_EXTERNAL_STORAGE: 'taking a photo, before Android 10',
};

const IOS_USAGE_TEXTS = {
    NSCalendarsUsageDescription: [/adds the sessions/, /las sesiones/],
    NSCalendarsWriteOnlyAccessUsageDescription: [/adds the sessions/, /las sesiones/],
    NSCameraUsageDescription: [/video sessions.*photos/, /sesiones por video.*fotos/],
    NSContactsUsageDescription: [/adds our number/, /nuestro número/],
    NSFaceIDUsageDescription: [/only you can open it/, /solo usted/],
    NSMicrophoneUsageDescription: [/dictate.*video sessions/, /dicta.*sesiones por video/],
    NSPhotoLibraryUsageDescription: [/only the photos that you choose/, /solo ve las fotos/],
    NSSpeechRecognitionUsageDescription: [/Apple may process the audio/, /Apple puede procesar el audio/],
};

test('Android gets exactly the permissions that are used, counting those that libraries declare', () => {
    const declared = [manifest, ...libraries].flatMap((each) => names(each['uses-permission']));
    const blocked = names(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove'));
    const granted = new Set(declared.filter((name) => !blocked.includes(name)));
    expect([...granted].sort()).toEqual(Object.keys(ANDROID_PERMISSIONS));
});

test('iOS can ask for exactly what is used, and says why in both languages', () => {
    for (const [language, texts] of [infoPlist, locales.es.ios].entries()) {
        const keys = Object.keys(texts).filter((key) => key.endsWith('UsageDescription'));
        expect(keys.sort()).toEqual(Object.keys(IOS_USAGE_TEXTS));
        for (const key of keys) expect(texts[key]).toMatch(IOS_USAGE_TEXTS[key][language]);
    }
});

test('iOS gets no entitlement', () => {
    expect(entitlements).toEqual({});
});

test('in the background, iOS runs nothing but the sound of a call', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('Android gives the journal more than AsyncStorage’s usual 6 MB', () => {
    const ceilings = gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(ceilings).toMatchObject([{ type: 'property', value: '2000' }]);
});

test('Android can see the speech service', () => {
    const actions = manifest.queries.flatMap(({ intent = [] }) => intent).flatMap(({ action }) => action);
    expect(names(actions)).toContain('android.speech.RecognitionService');
});

test('both phones open leeward:// links', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: expect.arrayContaining(['leeward']) }]);
    const filters = manifest.application[0].activity.flatMap((activity) => activity['intent-filter']);
    const fromLinks = filters.filter(({ category }) => names(category).includes('android.intent.category.BROWSABLE'));
    expect(fromLinks.flatMap(({ data }) => data)).toEqual([{ $: { 'android:scheme': 'leeward' } }]);
});
