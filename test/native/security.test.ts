import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { introspect } from './introspect';
import { temporaryFolder } from '../support/doubtfulPeers';

const require = createRequire(new URL('../../mobile/', import.meta.url));
const { compileModsAsync, withPlugins, XML } = require('expo/config-plugins');

const withTlsOnly = require('./plugins/withTlsOnly');
const withoutBackups = require('./plugins/withoutBackups');

const apiUrl = 'https://care.example.com:8443';
const PINS = [1, 2].map((byte) => Buffer.alloc(32, byte).toString('base64'));

/** Introspection skips whatever writes a file, so this runs the plugins on an empty Android project. */
async function generateResources(settings) {
    const projectRoot = temporaryFolder();
    const sources = join(projectRoot, 'android/app/src');
    mkdirSync(join(sources, 'main'), { recursive: true });
    writeFileSync(
        join(sources, 'main/AndroidManifest.xml'),
        '<manifest><application android:name=".MainApplication"/></manifest>',
    );

    const config = withPlugins({ _internal: { projectRoot } }, [[withTlsOnly, settings], withoutBackups]);
    await compileModsAsync(config, { projectRoot, platforms: ['android'] });
    return async (sourceSet, name) =>
        Object.values(await XML.readXMLAsync({ path: join(sources, sourceSet, `res/xml/${name}.xml`) }))[0];
}

const baseConfig = (cleartextTrafficPermitted, ...authorities) => [
    {
        $: { cleartextTrafficPermitted },
        'trust-anchors': [{ certificates: authorities.map((src) => ({ $: { src } })) }],
    },
];

test('a build allows no clear text and no backup', async () => {
    const { infoPlist, manifest } = await introspect();
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(manifest.application[0].$).toMatchObject({
        'android:usesCleartextTraffic': 'false',
        'android:networkSecurityConfig': '@xml/network_security_config',
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
});

test('only debug Android builds reach Metro, and trust an authority that the user installed', async () => {
    const read = await generateResources({});
    expect(await read('main', 'network_security_config')).toEqual({ 'base-config': baseConfig('false', 'system') });
    for (const debug of ['debug', 'debugOptimized'])
        expect(await read(debug, 'network_security_config')).toEqual({
            'base-config': baseConfig('true', 'system', 'user'),
        });
});

test('Android copies nothing to the cloud or to a new phone', async () => {
    const rules = await (await generateResources({}))('main', 'data_extraction_rules');
    for (const way of ['cloud-backup', 'device-transfer'])
        expect(rules[way][0].exclude.map(({ $ }) => $.domain)).toEqual([
            'root',
            'file',
            'database',
            'sharedpref',
            'external',
        ]);
});

test('pins reach both platforms’ own settings, for the API’s host alone', async () => {
    const pins = ` ${PINS[0]}, sha256/${PINS[1]} `;
    const { infoPlist } = await introspect({ EXPO_PUBLIC_API_URL: apiUrl, LEEWARD_TLS_PINS: pins });
    expect(infoPlist.NSAppTransportSecurity).toEqual({
        NSAllowsArbitraryLoads: false,
        NSPinnedDomains: {
            'care.example.com': { NSPinnedLeafIdentities: PINS.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })) },
        },
    });

    const read = await generateResources({ apiUrl, pins });
    expect((await read('main', 'network_security_config'))['domain-config']).toEqual([
        {
            domain: [{ $: { includeSubdomains: 'false' }, _: 'care.example.com' }],
            'pin-set': [{ pin: PINS.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) }],
        },
    ]);
});

test.for([
    ['one pin', { apiUrl, pins: PINS[0] }, 'backup pin'],
    ['one pin twice', { apiUrl, pins: `${PINS[0]},${PINS[0]}` }, 'backup pin'],
    ['a pin in hex', { apiUrl, pins: `${PINS[0]},${'ab'.repeat(32)}` }, 'in base64'],
    ['pins with no address', { pins: PINS.join() }, 'EXPO_PUBLIC_API_URL'],
    ['pins for an IP address', { apiUrl: 'https://192.0.2.7', pins: PINS.join() }, 'domain name'],
])('the build stops at %s', ([, settings, sentence]) => {
    expect(() => withTlsOnly({}, settings)).toThrow(sentence);
});
