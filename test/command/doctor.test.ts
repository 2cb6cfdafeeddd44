import { chmodSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { startWorld } from '../stand-in/world';
import { runCommand, startServerProcess } from '../support/command';
import {
    makeCertificate,
    startDatabasePeer,
    startMailPeer,
    startWebPeer,
    temporaryFolder,
} from '../support/doubtfulPeers';

test('an installation that lacks only its video relay fails for that alone, and nothing is sent', async () => {
    const world = await startWorld();
    const server = await startServerProcess(world.environment);
    onTestFinished(() => server.stop().then(world.close));
    const environment = { ...world.environment, LEEWARD_PUBLIC_URL: server.url };

    const { code, stdout } = await runCommand(['doctor'], environment);
    expect([code, ...stdout.match(/^FAILED.*/gm)]).toEqual([1, expect.stringMatching(/Video relay .*leeward relay/)]);
    for (const name of ['Public address', 'Key files', 'Database', 'Mail', 'Card gateway'])
        expect(stdout).toMatch(new RegExp(`^ok +${name}`, 'm'));
    expect(stdout).toMatch(/^warning +Certificate .*phones do not trust/m);
    expect(world.mail).toEqual([]);

    chmodSync(join(world.dataDir, 'master.key'), 0o644);
    expect((await runCommand(['doctor'], environment)).stdout).toMatch(
        /^warning +Key files .*chmod o= \S+master.key$/m,
    );
});

test('each fault is named with its remedy, and no secret is sent or printed', async () => {
    const trusted = await makeCertificate();
    const expired = await makeCertificate({ daysLeft: -2 });
    const misnamed = await makeCertificate({ name: 'db.example.com' });
    const database = await startDatabasePeer(misnamed);
    const mail = await startMailPeer(undefined, 'smtp');
    const sms = await startWebPeer(trusted, (_, response) => response.writeHead(401).end());
    const gateway = await startWebPeer(trusted, (_, response) => response.writeHead(308, { Location: '/v2' }).end());
    const sentry = await startWebPeer(await makeCertificate());

    const { code, stdout, stderr } = await runCommand(['doctor'], {
        LEEWARD_DATA_DIR: temporaryFolder(),
        LEEWARD_TLS_CERT_FILE: expired.certFile,
        LEEWARD_TLS_KEY_FILE: expired.keyFile,
        LEEWARD_EXTRA_CA_FILE: trusted.certFile,
        DATABASE_URL: `postgres://care:hunter2@${database.address}/leeward?sslrootcert=${misnamed.certFile}`,
        LEEWARD_SMTP_URL: `smtp://care:hunter2@${mail.address}`,
        LEEWARD_MAIL_FROM: 'care@example.com',
        LEEWARD_SMS_URL: `https://${sms.address}/send`,
        LEEWARD_SMS_KEY: 'hunter2',
        LEEWARD_GATEWAY_URL: `https://${gateway.address}`,
        LEEWARD_GATEWAY_KEY: 'hunter2',
        EXPO_PUBLIC_SENTRY_DSN: `https://hunter2@${sentry.address}/1`,
    });

    expect(code).toBe(1);
    expect(stdout.match(/^FAILED.*/gm)).toEqual(
        [
            /Certificate +It expired on .* Renew it/,
            /Database .*for another name/,
            /Mail +It does not offer TLS/,
            /SMS +It refused the key/,
            /Card gateway +It redirects/,
            /Crash reports .*unknown authority/,
            /Video relay +Most calls need one/,
        ].map((line) => expect.stringMatching(line)),
    );
    expect(stdout + stderr).not.toContain('hunter2');
    expect([database, mail, sms, gateway, sentry].flatMap(({ received }) => received)).toEqual([
        'HEAD /send',
        'HEAD /charges',
    ]);
});
