import { chownSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { routes } from '@leeward/core/api/routes';
import { AROUND_THE_CLOCK } from '@leeward/core/scheduling/hours';
import { DAY, toIso } from '@leeward/core/time/units';
import { expect, onTestFinished, test } from 'vitest';

import { runCommand } from '../support/command';
import { openDeployment, signUp } from '../support/deployment';
import { openEventStream } from '../support/events';
import { book } from '../support/scheduling';

const deployment = await openDeployment();

test('one message names every setting that is missing or wrong, and quotes no value', async () => {
    const { code, stderr } = await runCommand(['serve'], {
        PORT: 'eighty',
        LEEWARD_GATEWAY_URL: 'http://secret@localhost',
    });

    expect(code).toBe(1);
    expect(
        stderr
            .trim()
            .split('\n')
            .slice(1)
            .map((line) => line.split(' ')[3]),
    ).toEqual(['PORT', 'LEEWARD_SMTP_URL', 'LEEWARD_MAIL_FROM', 'LEEWARD_GATEWAY_URL', 'LEEWARD_GATEWAY_KEY']);
    expect(stderr).not.toContain('secret');
});

test('it keeps a second server off its folder, and on a signal finishes a booking before it stops', async () => {
    const { provider, client } = await deployment.inside(async (context) => {
        const added = await signUp(context, { role: 'provider' });
        return { provider: added, client: await signUp(context, { role: 'client', providerId: added.id }) };
    });
    const server = await deployment.serve();
    await server.as(provider).setAvailability({ body: AROUND_THE_CLOCK });
    await expect(deployment.serve()).rejects.toThrow('Another Leeward is using');

    const { paths } = await server.as(client).getOpenApi();
    expect(
        Object.values(paths)
            .flatMap((path) => Object.values(path).map(({ operationId }) => operationId))
            .sort(),
    ).toEqual(Object.keys(routes).sort());

    let exit;
    deployment.world.beforeGateway.use((_request, _response, next) => {
        exit = server.stop('SIGTERM');
        void stream.ended.then(() => next());
    });
    const stream = await openEventStream(server.as(provider));

    expect((await book(server.as(client), toIso(Math.ceil(Date.now() / DAY + 3) * DAY))).status).toBe('scheduled');
    expect(await exit).toMatchObject({ code: 0, stdout: expect.stringContaining(deployment.world.caFile), stderr: '' });
});

test('a missing or wrong master key stops the start, and no new key is made over old data', async () => {
    await deployment.inside(() => Promise.resolve());
    const keyFile = join(deployment.world.dataDir, 'master.key');

    renameSync(keyFile, `${keyFile}.kept`);
    await expect(deployment.serve()).rejects.toThrow('its master key is not at');
    writeFileSync(keyFile, Buffer.alloc(32, 1).toString('base64'), { flag: 'wx' });
    await expect(deployment.serve()).rejects.toThrow('is not the one that encrypts this database');
    renameSync(`${keyFile}.kept`, keyFile);
});

test.runIf(process.getuid?.() === 0).for([
    ['serve', 'database'],
    ['rotate-key --yes', 'master.key'],
    ['rotate-key --yes', '.'],
])('root may not %s when %s is another user’s', async ([line, name]) => {
    await deployment.inside(() => Promise.resolve());
    const path = join(deployment.world.dataDir, name);
    chownSync(path, 1, 1);
    onTestFinished(() => chownSync(path, 0, 0));

    const exit = await runCommand(line.split(' '), deployment.environment);
    expect(exit).toMatchObject({ code: 1, stderr: expect.stringContaining(`${path} belongs to another user`) });
});
