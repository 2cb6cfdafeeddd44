import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { connect, getCiphers } from 'node:tls';

import { DAY, MINUTE } from '@leeward/core/time/units';
import { CONNECTION_LIMITS } from '@leeward/server/platform/http/limits';
import { createLog } from '@leeward/server/platform/log';
import { certificateFor } from '@leeward/server/platform/tls/certificate';
import { listenSecurely } from '@leeward/server/platform/tls/listener';
import { watchCertificate } from '@leeward/server/platform/tls/renewal';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { makeCertificate, temporaryFolder } from '../support/doubtfulPeers';

async function serve(settings) {
    const files = await certificateFor(settings);
    const listener = await listenSecurely(files, { host: '127.0.0.1', port: 0 });
    const handler = vi.fn((request, response) => request.resume().on('end', () => response.end('served')));
    listener.server.on('request', handler);
    const lines = [];
    const watch = watchCertificate(
        listener,
        settings,
        createLog('info', { write: (line) => lines.push(JSON.parse(line)) }),
    );
    onTestFinished(() => {
        watch.stop();
        return listener.close(0);
    });

    const ca = readFileSync(files.caFile ?? files.certFile);
    async function shakeHands(options) {
        const socket = connect({ host: '127.0.0.1', port: listener.port, ca, ...options });
        await once(socket, 'secureConnect');
        return socket.on('error', () => undefined);
    }
    return { ...listener, handler, lines, watch, shakeHands };
}

const serveWith = async (made) => serve({ certificate: await makeCertificate(made) });

async function suitesOfTls12(shakeHands) {
    const offers = getCiphers().filter((name) => !name.startsWith('tls_'));
    const outcomes = await Promise.allSettled(
        offers.map((name) => shakeHands({ maxVersion: 'TLSv1.2', ciphers: name.toUpperCase() })),
    );
    return outcomes.flatMap(({ value }) => value?.getCipher().name ?? []);
}

const AEAD_SUITES = ['ECDHE-ECDSA-AES128-GCM-SHA256', 'ECDHE-ECDSA-AES256-GCM-SHA384', 'ECDHE-ECDSA-CHACHA20-POLY1305'];

afterEach(() => void vi.useRealTimers());

test('it speaks TLS 1.3, and 1.2 with AEAD suites alone', async () => {
    const { shakeHands } = await serveWith();
    expect((await shakeHands()).getProtocol()).toBe('TLSv1.3');
    expect(await suitesOfTls12(shakeHands)).toEqual(AEAD_SUITES);
    await expect(
        shakeHands({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'ALL:@SECLEVEL=0' }),
    ).rejects.toThrow('alert protocol version');
});

test.for(['GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS'])(
    'a plain HTTP %s gets one line, and is not processed',
    async (method) => {
        const { port, handler } = await serveWith();
        const reply = await fetch(`http://127.0.0.1:${port}/health`, { method, redirect: 'manual' });
        expect([reply.status, await reply.text()]).toEqual([
            400,
            'Leeward speaks only HTTPS. Use https:// in the address.\n',
        ]);
        expect(handler).not.toHaveBeenCalled();
    },
);

test.for([
    ['headers', 'POST / HTTP/1.1\r\nHost: a'],
    ['body', 'POST / HTTP/1.1\r\nHost: a\r\nContent-Length: 2\r\n\r\n{'],
])('a request that stalls in its %s is cut off', async ([, start]) => {
    const { server, shakeHands } = await serveWith();
    const { headersTimeout, requestTimeout } = CONNECTION_LIMITS;
    expect(server).toMatchObject({ headersTimeout, requestTimeout });

    const socket = await shakeHands();
    socket.write(start);
    Object.assign(server, { headersTimeout: 100, requestTimeout: 200 });
    expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
});

test('a renewed certificate is served within a minute, as strictly as the last, and open connections live on', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldAdvanceTime: true });
    const [certificate, renewed] = [await makeCertificate(), await makeCertificate()];
    const { shakeHands, lines } = await serve({ certificate });
    const earlier = await shakeHands();

    copyFileSync(renewed.certFile, certificate.certFile);
    await vi.advanceTimersByTimeAsync(MINUTE);
    expect(lines.at(-1).msg).toContain('the last one stays');
    expect((await shakeHands()).authorized).toBe(true);

    copyFileSync(renewed.keyFile, certificate.keyFile);
    await vi.advanceTimersByTimeAsync(MINUTE);
    const ca = readFileSync(renewed.certFile);
    expect((await shakeHands({ ca })).getPeerCertificate().fingerprint256).toBe(new X509Certificate(ca).fingerprint256);
    expect(await suitesOfTls12((options) => shakeHands({ ...options, ca }))).toEqual(AEAD_SUITES);

    earlier.write('GET / HTTP/1.0\r\n\r\n');
    expect(await text(earlier)).toContain('served');
});

test('the installation’s own certificate renews itself under the same authority', async () => {
    vi.setSystemTime(Date.now() - 400 * DAY);
    const { shakeHands, watch } = await serve({ dataDir: temporaryFolder() });
    vi.useRealTimers();

    await expect(shakeHands()).rejects.toThrow('expired');
    await watch.check();
    expect((await shakeHands()).authorized).toBe(true);
});

test('the log warns once a day in the last two weeks, and says when the certificate has expired', async () => {
    const { watch, lines } = await serveWith({ daysLeft: 15.5 });
    for (const days of [1, 1, 0, 1, 13]) {
        vi.setSystemTime(Date.now() + days * DAY);
        await watch.check();
    }
    expect(lines).toMatchObject([{ daysLeft: 13 }, { daysLeft: 12 }, { msg: expect.stringContaining('has expired') }]);
});

test('a key that is not the certificate’s, or a file of another kind, stops the start with a sentence', async () => {
    const [{ certFile }, { keyFile }] = [await makeCertificate(), await makeCertificate()];
    await expect(serve({ certificate: { certFile, keyFile } })).rejects.toThrow('does not belong');
    await expect(serve({ certificate: { certFile: keyFile, keyFile } })).rejects.toThrow('hold a certificate in PEM');
});
