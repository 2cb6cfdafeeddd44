/** A certificate authority of this installation's own, for a server that was given no certificate. */

import 'reflect-metadata';

import { createPrivateKey, KeyObject, X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';

import { DAY } from '@leeward/core/time/units';
import * as x509 from '@peculiar/x509';

import { systemClock } from '@/platform/clock';

export interface ICertificateFiles {
    certFile: string;
    keyFile: string;
}

interface ILocalCertificate extends ICertificateFiles {
    caFile: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '::1'];
const AUTHORITY_LIFETIME = 3650 * DAY;
const CERTIFICATE_LIFETIME = 365 * DAY;
const RENEWAL_MARGIN = 60 * DAY;

const filesNamed = (folder: string, name: string): ICertificateFiles => ({
    certFile: join(folder, `${name}.crt`),
    keyFile: join(folder, `${name}.key`),
});

const generateKeys = (): Promise<CryptoKeyPair> => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

/** Peers judge a certificate by the real time, whatever clock the server was given. */
const validFor = (lifetime: number): { notBefore: Date; notAfter: Date } => ({
    notBefore: new Date(systemClock.now() - DAY),
    notAfter: new Date(systemClock.now() + lifetime),
});

function save({ certFile, keyFile }: ICertificateFiles, certificate: x509.X509Certificate, keys: CryptoKeyPair): void {
    writeFileSync(keyFile, KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }), { mode: 0o600 });
    writeFileSync(certFile, `${certificate.toString('pem')}\n`);
}

async function createAuthority(files: ICertificateFiles): Promise<void> {
    const keys = await generateKeys();
    const certificate = await x509.X509CertificateGenerator.createSelfSigned({
        name: `CN=Leeward local CA ${crypto.randomUUID().slice(0, 8)}`,
        keys,
        signingAlgorithm: ALGORITHM,
        ...validFor(AUTHORITY_LIFETIME),
        extensions: [
            new x509.BasicConstraintsExtension(true, 0, true),
            new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
            await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
        ],
    });
    save(files, certificate, keys);
}

async function issue(authority: ICertificateFiles, files: ICertificateFiles, names: string[]): Promise<void> {
    const issuer = new x509.X509Certificate(readFileSync(authority.certFile, 'utf8'));
    const issuerKey = createPrivateKey(readFileSync(authority.keyFile)).export({ format: 'jwk' });
    const keys = await generateKeys();
    const certificate = await x509.X509CertificateGenerator.create({
        subject: 'CN=Leeward',
        issuer: issuer.subject,
        publicKey: keys.publicKey,
        signingKey: await crypto.subtle.importKey('jwk', issuerKey, ALGORITHM, false, ['sign']),
        signingAlgorithm: ALGORITHM,
        ...validFor(CERTIFICATE_LIFETIME),
        extensions: [
            new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
            new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
            new x509.SubjectAlternativeNameExtension(
                names.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
            ),
            await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
        ],
    });
    save(files, certificate, keys);
}

export function isIssuedTo(certificate: X509Certificate, host: string): boolean {
    return (isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)) !== undefined;
}

function stillServes({ certFile }: ICertificateFiles, authority: ICertificateFiles, names: string[]): boolean {
    if (!existsSync(certFile)) return false;
    const certificate = new X509Certificate(readFileSync(certFile));
    return (
        certificate.checkIssued(new X509Certificate(readFileSync(authority.certFile))) &&
        Date.parse(certificate.validTo) > systemClock.now() + RENEWAL_MARGIN &&
        names.every((name) => isIssuedTo(certificate, name))
    );
}

/** The authority is made once, so it is trusted once. The certificate is made again when it no longer fits. */
export async function ensureLocalCertificate(folder: string, extraNames: string[] = []): Promise<ILocalCertificate> {
    const authority = filesNamed(folder, 'ca');
    const server = filesNamed(folder, 'server');
    const names = [...new Set([...LOOPBACK_NAMES, ...extraNames])];

    mkdirSync(folder, { recursive: true, mode: 0o700 });
    if (!existsSync(authority.certFile)) await createAuthority(authority);
    if (!stillServes(server, authority, names)) await issue(authority, server, names);
    return { ...server, caFile: authority.certFile };
}
