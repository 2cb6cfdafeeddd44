import { randomUUID } from 'node:crypto';

import { processorOf } from '@leeward/server/payments/processors';
import { connectionTo } from '@leeward/server/platform/database/connection';
import { openDatabase } from '@leeward/server/platform/database/open';
import { createLog } from '@leeward/server/platform/log';
import { createMailer } from '@leeward/server/platform/mail';
import { sendSms } from '@leeward/server/platform/sms';
import { explainFailure } from '@leeward/server/platform/tls/explainFailure';
import { createHttpsClient, createTrust } from '@leeward/server/platform/tls/outgoing';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { makeCertificate, startDatabasePeer, startMailPeer, startWebPeer } from '../support/doubtfulPeers';

const contextWith = (caFile, settings) => ({ https: createHttpsClient(createTrust(caFile)), settings });

const mailHop = (scheme) => ({
    start: (certificate) => startMailPeer(certificate, scheme),
    send(address, caFile) {
        const smtpUrl = `${scheme}://care:100%@${address}?ignoreTLS=true&requireTLS=false&tls.rejectUnauthorized=false`;
        const mailer = createMailer({ smtpUrl, mailFrom: 'care@example.com' }, createTrust(caFile));
        return mailer.send('sam@example.com', { subject: 'Hello', text: 'Hello' }).finally(mailer.close);
    },
});

const databaseHop = (query) => ({
    start: startDatabasePeer,
    send: (address, extraCaFile) =>
        openDatabase(
            { databaseUrl: `postgres://care:secret@${address}/leeward?${query}`, extraCaFile },
            createLog('silent'),
        ),
});

const HOPS = {
    'SMTP with STARTTLS': mailHop('smtp'),
    'SMTP inside TLS': mailHop('smtps'),
    SMS: {
        start: startWebPeer,
        send: (address, caFile) =>
            sendSms(
                contextWith(caFile, { sms: { url: `https://${address}`, key: 'secret' } }),
                '+12125550142',
                'Hello',
            ),
    },
    gateway: {
        start: startWebPeer,
        send(address, caFile) {
            const charge = { id: randomUUID(), method: 'card', amountCents: 2500 };
            return processorOf(
                contextWith(caFile, { gateway: { url: `https://${address}`, key: 'secret' } }),
                charge,
            ).charge(charge);
        },
    },
    'PostgreSQL with sslmode=no-verify': databaseHop('sslmode=no-verify'),
    'PostgreSQL with libpq’s sslmode=require': databaseHop('uselibpqcompat=true&sslmode=require'),
};

const FAULTS = [
    { fault: 'in clear text', advice: 'does not offer TLS' },
    { fault: 'self-signed', made: {}, advice: 'unknown authority' },
    { fault: 'expired', made: { daysLeft: -1 }, isTrusted: true, advice: 'has expired' },
    // Node assumes this very name when a library forgets to say which host it called.
    { fault: 'wrongly named', made: { name: 'localhost' }, isTrusted: true, advice: 'for another name' },
];

// Everything below holds with the usual switches for skipping verification thrown.
beforeEach(() => void vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0').stubEnv('PGSSLMODE', 'no-verify'));
afterEach(() => void vi.unstubAllEnvs());

describe.for(Object.entries(HOPS))('%s', ([, { start, send }]) => {
    test('a sound peer receives the payload', async () => {
        const certificate = await makeCertificate();
        const peer = await start(certificate);
        await Promise.allSettled([send(peer.address, certificate.certFile)]);
        expect(peer.received).toHaveLength(1);
    });

    test.for(FAULTS)('a peer that is $fault receives nothing', async ({ made, isTrusted, advice }) => {
        const certificate = made && (await makeCertificate(made));
        const peer = await start(certificate);
        const outcome = await send(peer.address, isTrusted && certificate.certFile).catch(explainFailure);
        expect(peer.received).toEqual([]);
        expect(outcome).toContain(advice);
    });
});

test.for(['SMS', 'gateway'])('%s follows no redirect, and uses no proxy from the environment', async (hop) => {
    const plain = await startWebPeer();
    for (const name of ['https_proxy', 'HTTPS_PROXY']) vi.stubEnv(name, `http://${plain.address}`);
    for (const name of ['no_proxy', 'NO_PROXY']) vi.stubEnv(name, '');
    const certificate = await makeCertificate();
    const peer = await startWebPeer(certificate, (_, response) =>
        response.writeHead(307, { Location: `http://${plain.address}` }).end(),
    );

    await expect(HOPS[hop].send(peer.address, certificate.certFile)).rejects.toThrow('307');
    expect(plain.received).toEqual([]);
});

test('the HTTPS client refuses an http address, whoever passes it', async () => {
    const plain = await startWebPeer();
    await expect(createHttpsClient(createTrust()).post(`http://${plain.address}`, {})).rejects.toThrow('https://');
    expect(plain.received).toEqual([]);
});

describe('which PostgreSQL addresses get verified TLS', () => {
    test.for([
        'db.example.com/leeward',
        'db.example.com/leeward?sslmode=disable',
        'db.example.com/leeward?ssl=0&ssl=false',
        'localhost.example.com/leeward',
        '127.0.0.1.example.com/leeward',
        '192.0.2.7/leeward',
        'localhost/leeward?host=db.example.com',
        '/leeward',
    ])('%s does', (address) => {
        vi.stubEnv('PGHOST', 'db.example.com');
        const { connectionString, ssl } = connectionTo(`postgres://${address}`, undefined);
        expect(ssl).toMatchObject({ rejectUnauthorized: true });
        expect(connectionString).not.toContain('ssl');
    });

    test.for([
        'localhost/leeward',
        '127.0.0.1/leeward?sslmode=disable',
        '[::1]/leeward',
        '/leeward?host=/run/postgresql',
    ])('%s, on this machine, does not', (address) =>
        expect(connectionTo(`postgres://${address}`, undefined).ssl).toBe(false),
    );
});
