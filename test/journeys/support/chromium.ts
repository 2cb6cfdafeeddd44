import { createHash, type X509Certificate } from 'node:crypto';

import { type BrowserContextOptions, type LaunchOptions } from '@playwright/test';

import { findChromium } from '../../../scripts/chromium';

export const PHONE = {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;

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
