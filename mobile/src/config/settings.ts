import { apiAddress } from './apiAddress';
import { crashReportAddress } from './crashReportAddress';

/** The address without a closing slash, or null unless it is an https one. */
export function secureUrlOf(address: string): string | null {
    try {
        const { protocol, origin, pathname } = new URL(address.trim());
        return protocol === 'https:' ? origin + pathname.replace(/\/$/, '') : null;
    } catch {
        return null;
    }
}

const checkedUrl = secureUrlOf(apiAddress);

/** The setting, if any, that stops the app because it is not an https address. */
export function insecureSetting(): string | null {
    if (checkedUrl === null) return 'EXPO_PUBLIC_API_URL';
    return crashReportAddress && !secureUrlOf(crashReportAddress) ? 'EXPO_PUBLIC_SENTRY_DSN' : null;
}

export function apiUrl(path: string): string {
    if (checkedUrl === null) throw new Error('EXPO_PUBLIC_API_URL must be an https:// address.');
    return checkedUrl + path;
}
