import { networkInterfaces } from 'node:os';

import { SetupError } from '@leeward/server/platform/setupError';

export function findLanAddress(): string {
    const address = Object.values(networkInterfaces())
        .flat()
        .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
    if (!address) throw new SetupError('--lan needs a network, and this machine has no address but its loopback.');
    return address;
}

export function phoneAdvice(url: string, caFile: string): string {
    return [
        `For a phone on this network, send it ${caFile} and install that as a certificate authority:`,
        '  iPhone   open the file, install the profile in Settings, then turn it on in General > About > Certificate Trust Settings',
        '  Android  Settings > Security > Encryption & credentials > Install a certificate > CA certificate',
        `Then open ${url} in its browser, or make a debug build with EXPO_PUBLIC_API_URL=${url}`,
    ].join('\n');
}
