import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** An element of AndroidManifest.xml: its attributes, and its children by tag. */
export type TManifestElement = { $: Record<string, string> } & Record<string, TManifestElement[]>;

export interface INativeSettings {
    infoPlist: Record<string, unknown>;
    manifest: TManifestElement;
    /** Translations of Info.plist, by language. */
    locales: Record<string, { ios: Record<string, string> }>;
}

interface IIntrospection extends Pick<INativeSettings, 'locales'> {
    _internal: {
        modResults: {
            ios: Pick<INativeSettings, 'infoPlist'>;
            android: { manifest: Pick<INativeSettings, 'manifest'> };
        };
    };
}

/** Info.plist and AndroidManifest.xml as a build would generate them, after every config plugin. Needs no SDK. */
export async function introspect(settings: Record<string, string> = {}): Promise<INativeSettings> {
    const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
        cwd: fileURLToPath(new URL('../../mobile', import.meta.url)),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    });
    const { locales, _internal } = JSON.parse(stdout) as IIntrospection;
    const { ios, android } = _internal.modResults;
    return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest, locales };
}
