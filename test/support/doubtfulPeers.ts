/** Services on loopback whose TLS is wrong in one way each. They keep whatever they are sent. */

import 'reflect-metadata';

import { KeyObject, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { type AddressInfo, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';

import { DAY } from '@leeward/core/time/units';
import { type ICertificateFiles } from '@leeward/server/platform/tls/localAuthority';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface IPeer {
    /** Host and port. */
    address: string;
    received: string[];
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ignore = (): undefined => undefined;

export function temporaryFolder(): string {
    const folder = mkdtempSync(join(tmpdir(), 'leeward-'));
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** Self-signed, so a test trusts it by naming it as an authority. It is for 127.0.0.1 unless `name` is given. */
export async function makeCertificate({ name = '', daysLeft = 60 } = {}): Promise<ICertificateFiles> {
    const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
    const certificate = await X509CertificateGenerator.createSelfSigned({
        name: `CN=${randomUUID()}`,
        keys,
        signingAlgorithm: ALGORITHM,
        notBefore: new Date(Date.now() - 90 * DAY),
        notAfter: new Date(Date.now() + daysLeft * DAY),
        extensions: [
            new SubjectAlternativeNameExtension([
                name ? { type: 'dns', value: name } : { type: 'ip', value: '127.0.0.1' },
            ]),
        ],
    });
    const folder = temporaryFolder();
    const files = { certFile: join(folder, 'peer.crt'), keyFile: join(folder, 'peer.key') };
    writeFileSync(files.certFile, certificate.toString('pem'));
    writeFileSync(files.keyFile, KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }), {
        mode: 0o600,
    });
    return files;
}

function pemOf({ certFile, keyFile }: ICertificateFiles): { cert: Buffer; key: Buffer } {
    return { cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

async function open(server: Server, received: string[]): Promise<IPeer> {
    await once(server, 'listening');
    onTestFinished(() => void server.close());
    return { address: `127.0.0.1:${(server.address() as AddressInfo).port}`, received };
}

/** This and the others speak clear text when they are given no certificate. */
export function startWebPeer(
    certificate?: ICertificateFiles,
    answer: RequestListener = (_request, response) => response.end('{"status":"succeeded"}'),
): Promise<IPeer> {
    const received: string[] = [];
    const listener: RequestListener = (request, response) => {
        received.push(`${request.method ?? ''} ${request.url ?? ''}`);
        answer(request, response);
    };
    const server = certificate ? createHttpsServer(pemOf(certificate), listener) : createHttpServer(listener);
    return open(server.listen(0, '127.0.0.1'), received);
}

export function startMailPeer(certificate: ICertificateFiles | undefined, scheme: 'smtp' | 'smtps'): Promise<IPeer> {
    const received: string[] = [];
    const smtp = new SMTPServer({
        ...(certificate ? { ...pemOf(certificate), secure: scheme === 'smtps' } : { disabledCommands: ['STARTTLS'] }),
        allowInsecureAuth: true,
        disableReverseLookup: true,
        // Signing in comes before any message, so nothing can arrive unrecorded.
        onAuth({ username = '' }, _session, done) {
            received.push(username);
            done(null, { user: username });
        },
        onData: (message, _session, done) => message.resume().on('end', done),
    });
    return open(smtp.on('error', ignore).listen(0, '127.0.0.1'), received);
}

/** Speaks PostgreSQL's protocol as far as the message that names the user, and then hangs up. */
export function startDatabasePeer(certificate?: ICertificateFiles): Promise<IPeer> {
    const TLS_REQUEST_BYTES = 8;
    const received: string[] = [];
    const converse = (socket: Socket): void => {
        socket.on('error', ignore).once('data', (message: Buffer) => {
            if (message.length === TLS_REQUEST_BYTES) {
                socket.write(certificate ? 'S' : 'N');
                converse(certificate ? new TLSSocket(socket, { isServer: true, ...pemOf(certificate) }) : socket);
            } else {
                received.push(message.toString());
                socket.destroy();
            }
        });
    };
    return open(createServer(converse).listen(0, '127.0.0.1'), received);
}
