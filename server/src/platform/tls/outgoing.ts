import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { createSecureContext, rootCertificates, type SecureContext } from 'node:tls';

import { SECOND } from '@leeward/core/time/units';
import axios, { type AxiosInstance } from 'axios';

import { TLS_PROFILE } from './profile';

export const OUTGOING_TIMEOUT = 10 * SECOND;

const MAX_REPLY_BYTES = 1024 * 1024;

/** Node's default, but only when it is stated does NODE_TLS_REJECT_UNAUTHORIZED lose its power. */
export const ALWAYS_VERIFY = { rejectUnauthorized: true };

/** The public authorities and those in the files. With no file it is undefined, which leaves Node's own list. */
export function authoritiesWith(...caFiles: (string | undefined)[]): string[] | undefined {
    const extra = caFiles.flatMap((file) => (file ? readFileSync(file, 'utf8') : []));
    return extra.length > 0 ? [...rootCertificates, ...extra] : undefined;
}

/** Whom every outgoing connection trusts: the public authorities, and the clinic's own if it has one. */
export function createTrust(...caFiles: (string | undefined)[]): SecureContext {
    return createSecureContext({ ...TLS_PROFILE, ca: authoritiesWith(...caFiles) });
}

export function createHttpsClient(secureContext: SecureContext): AxiosInstance {
    const client = axios.create({
        httpsAgent: new Agent({ secureContext, ...ALWAYS_VERIFY, keepAlive: true }),
        timeout: OUTGOING_TIMEOUT,
        maxContentLength: MAX_REPLY_BYTES,
        // A redirect or a proxy could carry the payload over plain HTTP.
        maxRedirects: 0,
        proxy: false,
    });
    client.interceptors.request.use((request) => {
        if (new URL(client.getUri(request)).protocol !== 'https:')
            throw new Error('The address must start with https://.');
        return request;
    });
    return client;
}
