import { createHash, type X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type BrowserContextOptions, type LaunchOptions } from '@playwright/test';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;

function findChromium(): string {
    const { CHROMIUM_PATH, PATH = '' } = process.env;
    const onPath = PROGRAMS.flatMap((program) => PATH.split(delimiter).map((folder) => join(folder, program)));
    const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((file) => existsSync(file));
    if (found) return found;
    throw new Error('No browser found. Install Chromium (apt install chromium), or set CHROMIUM_PATH to a Chrome.');
}

/** A Chromium that trusts the given certificate's key besides its usual authorities, and has three fake cameras. */
export function chromiumTrusting(certificate: X509Certificate): LaunchOptions {
    const key = certificate.publicKey.export({ type: 'spki', format: 'der' });
    return {
        executablePath: findChromium(),
        args: [
            `--ignore-certificate-errors-spki-list=${createHash('sha256').update(key).digest('base64')}`,
            '--use-fake-device-for-media-stream=device-count=3,fps=10',
            // It then offers a peer none of this machine's addresses, only what a STUN server on loopback tells it.
            '--webrtc-ip-handling-policy=default_public_interface_only',
        ],
    };
}
