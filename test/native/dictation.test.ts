import { expect, test } from 'vitest';

import { introspect } from './introspect';

const { infoPlist, manifest, locales } = await introspect();
const names = (elements) => elements.map(({ $ }) => $['android:name']);

test('iOS says why it asks for the microphone and for speech recognition', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/dictate/);
    expect(infoPlist.NSSpeechRecognitionUsageDescription).toMatch(/Apple may process the audio/);
    expect(locales.es.ios.NSMicrophoneUsageDescription).toMatch(/dicta/);
    expect(locales.es.ios.NSSpeechRecognitionUsageDescription).toMatch(/Apple puede procesar el audio/);
});

test('Android may record audio, and no plugin takes that away', () => {
    const entries = manifest['uses-permission'].filter(({ $ }) => $['android:name'].endsWith('.RECORD_AUDIO'));
    expect(entries).toEqual([{ $: { 'android:name': 'android.permission.RECORD_AUDIO' } }]);
});

test('Android can see the speech service', () => {
    const actions = manifest.queries.flatMap(({ intent = [] }) => intent).flatMap(({ action }) => action);
    expect(names(actions)).toContain('android.speech.RecognitionService');
});
