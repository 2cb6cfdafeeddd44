import { expect, test } from 'vitest';

import { introspect } from './introspect';

const { infoPlist, manifest, locales } = await introspect();

test('iOS says why it asks for contacts and for Face ID, in both languages', () => {
    expect(infoPlist.NSContactsUsageDescription).toMatch(/adds our number/);
    expect(infoPlist.NSFaceIDUsageDescription).toMatch(/only you can open it/);
    expect(locales.es.ios.NSContactsUsageDescription).toMatch(/nuestro número/);
    expect(locales.es.ios.NSFaceIDUsageDescription).toMatch(/solo usted/);
});

test('Android may add a contact and ask for a fingerprint, and not browse photos', () => {
    const asked = manifest['uses-permission'].map(({ $ }) => [
        $['android:name'].split('.').at(-1),
        $['tools:node'] !== 'remove',
    ]);
    expect(Object.fromEntries(asked)).toMatchObject({
        WRITE_CONTACTS: true,
        USE_BIOMETRIC: true,
        READ_MEDIA_IMAGES: false,
    });
});
