import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startWorld } from '../stand-in/world';
import { runCommand } from '../support/command';
import { COTURN_ADVICE, isRelaySkipped, startRelay } from '../support/relay';

const SECRET = 'f00d'.repeat(8);
const SETTINGS = { LEEWARD_RELAY_URL: ' TURNS://Relay.Example.com:443/ ', LEEWARD_RELAY_SECRET: SECRET };
const FILES = ['--cert', '/etc/relay/chain.pem', '--key', '/etc/relay/key.pem'];

const world = await startWorld();
afterAll(world.close);

test('relay writes a private file for a TLS listener, with short-lived credentials and no private peers', async () => {
    const file = join(world.dataDir, 'turnserver.conf');
    const write = () =>
        runCommand(['relay', file, '--ip', '10.0.0.7', '--public-ip', '203.0.113.7', ...FILES], SETTINGS);

    const { code, stdout } = await write();
    expect([code, statSync(file).mode & 0o777]).toEqual([0, 0o600]);
    expect(stdout).not.toContain(SECRET);
    expect(readFileSync(file, 'utf8').split('\n')).toEqual(
        expect.arrayContaining([
            'realm=relay.example.com',
            'tls-listening-port=443',
            'no-tcp',
            'external-ip=203.0.113.7/10.0.0.7',
            'use-auth-secret',
            `static-auth-secret=${SECRET}`,
            'denied-peer-ip=10.0.0.0-10.255.255.255',
            'denied-peer-ip=169.254.0.0-169.254.255.255',
        ]),
    );
    expect(await write()).toMatchObject({ code: 1, stderr: expect.stringContaining('already exists') });
});

test.for([
    [{ LEEWARD_RELAY_URL: '' }, '10.0.0.7', /LEEWARD_RELAY_URL is missing/],
    [{ LEEWARD_RELAY_URL: 'turn:relay.example.com' }, '10.0.0.7', /LEEWARD_RELAY_URL must be a turns: address/],
    [{ LEEWARD_RELAY_SECRET: 'hunter2' }, '10.0.0.7', /LEEWARD_RELAY_SECRET must be 32 or more/],
    [{ LEEWARD_RELAY_SECRET: `${SECRET}\nno-auth` }, '10.0.0.7', /LEEWARD_RELAY_SECRET must be 32 or more/],
    [{}, 'relay.example.com', /Give one IPv4 address/],
])('relay refuses %j with --ip %s', async ([settings, ip, complaint]) => {
    const file = join(world.dataDir, 'refused.conf');
    const { code, stderr } = await runCommand(['relay', file, '--ip', ip, ...FILES], { ...SETTINGS, ...settings });
    expect(code).not.toBe(0);
    expect(stderr).toMatch(complaint);
});

test('doctor passes only once a real relay has given it an address', async ({ skip }) => {
    skip(isRelaySkipped(), COTURN_ADVICE);
    const relay = await startRelay(world.caFile);
    onTestFinished(relay.stop);
    const examine = async (changes) => {
        const { code, stdout } = await runCommand(['doctor'], {
            ...world.environment,
            ...relay.environment,
            ...changes,
        });
        return `${code} ${/^.*Video relay.*/m.exec(stdout)}`;
    };

    expect(await examine()).toMatch(/^0 ok .*on 127\.0\.0\.1, over verified TLS/);
    expect(await examine({ LEEWARD_RELAY_SECRET: SECRET })).toMatch(/^1 FAILED .*refused the credentials/);
    expect(await examine({ LEEWARD_EXTRA_CA_FILE: '' })).toMatch(/^1 FAILED .*unknown authority/);
    await relay.crashDuring(async () => expect(await examine()).toMatch(/^1 FAILED .*Nothing is listening/));
});
