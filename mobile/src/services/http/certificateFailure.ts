import { isAxiosError } from 'axios';

/**
 * React Native passes on no error code, only the platform's sentence: Android's in English, and iOS's in the app's
 * language. A bare "SSL" is no sign, since Android also says it of a connection that merely dropped.
 */
const SIGNS = /certifica|certpath|chain validation|pin verification|not verified|secure connection|conexión segura/i;

/** Always false in a browser, which never tells a page why a request failed. */
export function isCertificateFailure(error: unknown): boolean {
    const request = (isAxiosError(error) ? error.request : undefined) as XMLHttpRequest | undefined;
    const isText = request?.responseType === '' || request?.responseType === 'text';
    return isText && SIGNS.test(request.responseText);
}
