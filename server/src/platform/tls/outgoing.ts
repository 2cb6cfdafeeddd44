import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { createSecureContext, rootCertificates, type SecureContext } from 'node:tls';

import { SECOND } from '@leeward/core/time/units';
import axios, { type AxiosInstance } from 'axios';

export const OUTGOING_TIMEOUT = 10 * SECOND;

/** Whom every outgoing connection trusts: the public authorities, and the clinic's own if it has one. */
export function createTrust(extraCaFile: string | undefined): SecureContext {
    const ca = extraCaFile === undefined ? undefined : [...rootCertificates, readFileSync(extraCaFile, 'utf8')];
    return createSecureContext({ ca, minVersion: 'TLSv1.2' });
}

export function createHttpsClient(secureContext: SecureContext): AxiosInstance {
    return axios.create({
        httpsAgent: new Agent({ secureContext, rejectUnauthorized: true, keepAlive: true }),
        timeout: OUTGOING_TIMEOUT,
        // A redirect or a proxy could carry the payload over plain HTTP.
        maxRedirects: 0,
        proxy: false,
    });
}
