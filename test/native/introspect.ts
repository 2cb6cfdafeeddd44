import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import configPlugins from 'expo/config-plugins.js';

/** An element of AndroidManifest.xml: its attributes, and its children by tag. */
export type TManifestElement = { $: Record<string, string> } & Record<string, TManifestElement[]>;

export interface INativeSettings {
    infoPlist: Record<string, unknown>;
    entitlements: Record<string, unknown>;
    manifest: TManifestElement;
    gradleProperties: { type: string; key?: string; value?: string }[];
    /** Translations of Info.plist, by language. */
    locales: Record<string, { ios: Record<string, string> }>;
}

interface IIntrospection extends Pick<INativeSettings, 'locales'> {
    _internal: {
        modResults: {
            ios: Pick<INativeSettings, 'infoPlist' | 'entitlements'>;
            android: { manifest: Pick<INativeSettings, 'manifest'> } & Pick<INativeSettings, 'gradleProperties'>;
        };
    };
}

interface ILinkedLibraries {
    dependencies: Record<string, { root: string }>;
}

async function ask<TAnswer>(command: string, settings: Record<string, string> = {}): Promise<TAnswer> {
    const { stdout } = await promisify(execFile)('npx', [...command.split(' '), '--json'], {
        cwd: fileURLToPath(new URL('../../mobile', import.meta.url)),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    });
    return JSON.parse(stdout) as TAnswer;
}

/** Info.plist and AndroidManifest.xml as a build would generate them, after every config plugin. Needs no SDK. */
export async function introspect(settings?: Record<string, string>): Promise<INativeSettings> {
    const { locales, _internal } = await ask<IIntrospection>('expo config --type introspect', settings);
    const { ios, android } = _internal.modResults;
    return {
        infoPlist: ios.infoPlist,
        entitlements: ios.entitlements,
        manifest: android.manifest.manifest,
        gradleProperties: android.gradleProperties,
        locales,
    };
}

/** The manifests of the npm packages that Gradle would merge into the app's. */
export async function libraryManifests(): Promise<TManifestElement[]> {
    const [expoModules, { dependencies }] = await Promise.all([
        ask<Record<string, { path: string }>>('expo-modules-autolinking search --platform android'),
        ask<ILinkedLibraries>('expo-modules-autolinking react-native-config --platform android'),
    ]);
    const folders = [
        ...Object.values(expoModules).map(({ path }) => path),
        ...Object.values(dependencies).map(({ root }) => root),
    ];
    const paths = folders.map((folder) => join(folder, 'android/src/main/AndroidManifest.xml')).filter(existsSync);
    const files = await Promise.all(paths.map((path) => configPlugins.XML.readXMLAsync({ path })));
    return files.map(({ manifest }) => manifest as TManifestElement);
}
