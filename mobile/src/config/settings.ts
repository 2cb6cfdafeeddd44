import { apiAddress } from './apiAddress';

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

export const hasSecureApi = checkedUrl !== null;

export function apiUrl(path: string): string {
    if (checkedUrl === null) throw new Error('EXPO_PUBLIC_API_URL must be an https:// address.');
    return checkedUrl + path;
}
