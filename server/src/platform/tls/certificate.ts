import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type SecureContextOptions } from 'node:tls';
import { urlToHttpOptions } from 'node:url';

import { DAY } from '@leeward/core/time/units';

import { systemClock } from '@/platform/clock';
import { type TSettings } from '@/platform/settings';
import { SetupError } from '@/platform/setupError';

import { ensureLocalCertificate, type ICertificateFiles } from './localAuthority';
import { TLS_PROFILE } from './profile';

export interface IServerIdentity {
    certificate: X509Certificate;
    options: SecureContextOptions;
}

const EXPIRY_NOTICE = 14 * DAY;

export function publicHostOf({ publicUrl }: TSettings): string | undefined {
    return publicUrl && (urlToHttpOptions(new URL(publicUrl)).hostname ?? undefined);
}

/** The files that the settings name, or else the installation's own, made or renewed as needed. */
export async function certificateFor(settings: TSettings): Promise<ICertificateFiles & { caFile?: string }> {
    const host = publicHostOf(settings);
    return settings.certificate ?? ensureLocalCertificate(join(settings.dataDir, 'tls'), host ? [host] : []);
}

function readPem<TParsed>(file: string, what: string, parse: (pem: string) => TParsed): [string, TParsed] {
    try {
        const pem = readFileSync(file, 'utf8');
        return [pem, parse(pem)];
    } catch (cause) {
        throw new SetupError(`${file} must be readable, and hold ${what} in PEM form.`, { cause });
    }
}

export function readIdentity({ certFile, keyFile }: ICertificateFiles): IServerIdentity {
    const [cert, certificate] = readPem(certFile, 'a certificate', (pem) => new X509Certificate(pem));
    const [key, privateKey] = readPem(keyFile, 'a private key with no passphrase', createPrivateKey);
    if (!certificate.checkPrivateKey(privateKey))
        throw new SetupError(`The key in ${keyFile} does not belong to the certificate in ${certFile}.`);
    return { certificate, options: { ...TLS_PROFILE, cert, key } };
}

/** A certificate that only ever lasts days is not overdue until its last quarter. */
export function expiryOf({ validFrom, validTo }: X509Certificate): { daysLeft: number; isNear: boolean } {
    const left = Date.parse(validTo) - systemClock.now();
    const lifetime = Date.parse(validTo) - Date.parse(validFrom);
    return { daysLeft: Math.floor(left / DAY), isNear: left < Math.min(EXPIRY_NOTICE, lifetime / 4) };
}
