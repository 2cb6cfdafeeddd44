import { expect, test } from 'vitest';

import { introspect } from './introspect';

const { infoPlist, manifest } = await introspect();

test('iOS says that the camera and the microphone are for video sessions', () => {
    expect(infoPlist.NSCameraUsageDescription).toMatch(/video sessions/);
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/video sessions/);
});

test.for(['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'])('Android asks for %s', (permission) => {
    const name = `android.permission.${permission}`;
    const entries = manifest['uses-permission'].filter(({ $ }) => $['android:name'] === name);
    expect(entries).toEqual([{ $: { 'android:name': name } }]);
});
