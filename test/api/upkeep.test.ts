/** Restore, key rotation and readiness, through real processes. */

import { copyFileSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCipher } from '@leeward/server/platform/keys/cipher';
import { Client } from 'pg';
import { expect, inject, test } from 'vitest';

import { databaseUrlUnderTest } from '../support/clinic';
import { runCommand } from '../support/command';
import { openDeployment, signUp } from '../support/deployment';
import { uploadPhoto } from '../support/images';

const deployment = await openDeployment();
const { environment, world } = deployment;
const keyFile = join(world.dataDir, 'master.key');
const backupFile = join(world.dataDir, 'clinic.backup');
const OTHER_KEY = Buffer.alloc(32, 1);

const client = await deployment.inside((context) => signUp(context, { role: 'client' }));
const first = await deployment.serve();
const { url: photoUrl } = await uploadPhoto(first.as(client));
const photoFrom = async (server) => (await server.as(client).http.get(photoUrl, { responseType: 'arraybuffer' })).data;
const photo = await photoFrom(first);
const backedUp = await runCommand(['backup', backupFile], { ...environment, LEEWARD_PUBLIC_URL: first.url });
await first.stop();

const rotate = () => runCommand(['rotate-key', '--yes', '--json'], environment);

async function expectPhotoServed(settings) {
    const server = await deployment.serve(settings);
    expect(await photoFrom(server)).toEqual(photo);
    await server.stop();
}

function newEmbeddedHome() {
    const dataDir = join(world.dataDir, 'elsewhere');
    mkdirSync(dataDir);
    return {
        LEEWARD_DATA_DIR: dataDir,
        DATABASE_URL: undefined,
        LEEWARD_TLS_CERT_FILE: join(world.dataDir, 'tls/server.crt'),
        LEEWARD_TLS_KEY_FILE: join(world.dataDir, 'tls/server.key'),
    };
}

test('restore asks for the right master key before it makes a database, and then the clinic carries on', async () => {
    expect(backedUp).toMatchObject({ code: 0, stderr: '' });
    const home = newEmbeddedHome();
    const homeKey = join(home.LEEWARD_DATA_DIR, 'master.key');
    const restore = (...flags) => runCommand(['restore', backupFile, ...flags], home);

    expect(await restore()).toMatchObject({ code: 1, stderr: expect.stringContaining('First put your copy') });
    writeFileSync(homeKey, OTHER_KEY.toString('base64'));
    expect(await restore()).toMatchObject({ code: 1, stderr: expect.stringContaining('does not open this backup') });
    copyFileSync(keyFile, homeKey);
    expect(await restore('--check')).toMatchObject({ code: 0, stdout: expect.stringContaining('is whole') });
    expect(existsSync(join(home.LEEWARD_DATA_DIR, 'database'))).toBe(false);

    expect(await restore()).toMatchObject({ code: 0, stdout: expect.stringContaining('Restored') });
    await expectPhotoServed(home);
    if (!environment.DATABASE_URL) return;

    const embedded = await deployment.serve(home);
    const { stdout } = await runCommand(['backup', world.dataDir, '--json'], {
        ...environment,
        ...home,
        LEEWARD_PUBLIC_URL: embedded.url,
    });
    await embedded.stop();
    const grown = { ...home, DATABASE_URL: await databaseUrlUnderTest() };
    expect((await runCommand(['restore', JSON.parse(stdout).file], grown)).code).toBe(0);
    await expectPhotoServed(grown);
});

test('the master key is replaced only with no server running, and the former one opens earlier backups alone', async () => {
    const formerKey = readFileSync(keyFile, 'utf8');
    const server = await deployment.serve();
    expect(await rotate()).toMatchObject({ code: 1, stderr: expect.stringContaining('Another Leeward is using') });
    expect(readFileSync(keyFile, 'utf8')).toBe(formerKey);
    await server.stop();

    const withFormerKey = { LEEWARD_MASTER_KEY_FILE: JSON.parse((await rotate()).stdout).formerKeyFile };
    expect(readFileSync(keyFile, 'utf8')).not.toBe(formerKey);
    await expectPhotoServed();
    await expect(deployment.serve(withFormerKey)).rejects.toThrow('is not the one that encrypts');
    expect((await runCommand(['restore', '--check', backupFile], withFormerKey)).code).toBe(0);
});

test('a rotation that is cut short, before its commit or after, is finished by running it again', async () => {
    writeFileSync(`${keyFile}.next`, '');
    const { formerKeyFile } = JSON.parse((await rotate()).stdout);

    const committedKey = readFileSync(keyFile, 'utf8');
    renameSync(keyFile, `${keyFile}.next`);
    renameSync(formerKeyFile, keyFile);
    await expect(deployment.serve()).rejects.toThrow('To finish it, run: leeward rotate-key');
    expect((await rotate()).code).toBe(0);
    expect(readFileSync(keyFile, 'utf8')).toBe(committedKey);
    await expectPhotoServed();
});

test('a server that missed a rotation wraps no new key with the former one', async () => {
    await deployment.inside(async (context) => {
        const stale = { ...context, keyring: { ...context.keyring, master: createCipher(OTHER_KEY) } };
        await expect(signUp(stale, { role: 'client' })).rejects.toThrow('has been changed since this server started');
    });
});

test.runIf(environment.DATABASE_URL)(
    'without its database a server is alive but not ready, and then recovers',
    async () => {
        const { http } = (await deployment.serve()).as(client);
        const statuses = async () => [(await http.get('/health')).status, (await http.get('/ready')).status];
        const name = new URL(environment.DATABASE_URL).pathname.slice(1);
        const admin = new Client(inject('postgresUrl'));
        await admin.connect();

        await admin.query(`alter database ${name} allow_connections false`);
        await admin.query('select pg_terminate_backend(pid, 60000) from pg_stat_activity where datname = $1', [name]);
        expect(await statuses()).toEqual([200, 503]);
        await admin.query(`alter database ${name} allow_connections true`);
        await expect.poll(statuses, { timeout: 60_000 }).toEqual([200, 200]);
        await admin.end();
    },
);
