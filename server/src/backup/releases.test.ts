/** What each earlier release stored opens whole. A reply may gain fields, and may lose or change none. */

import { writeFileSync } from 'node:fs';

import { DAY } from '@leeward/core/time/units';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createCipher } from '@/platform/keys/cipher';
import { createLog } from '@/platform/log';
import { readSettings } from '@/platform/settings';
import { startServer } from '@/server';

import { readArchive } from './archive';
import { checkBackup, restore } from './restore';
import { checkoutAssets as assets } from '../../../dev/checkout';
import { createHeldClock } from '../../../dev/heldClock';
import { backupOf, catalogVersionOf, listReleases, readRecording, repliesTo } from '../../../test/releases/recording';
import { startWorld } from '../../../test/stand-in/world';
import { createApi } from '../../../test/support/api';
import { openEmptyDatabase } from '../../../test/support/emptyDatabase';

async function serve(database, masterKey, now) {
    const world = await startWorld();
    // A clinic's gateway remembers the earlier charges, and this new one would refuse to refund them.
    world.beforeGateway.post('/refunds', (_request, response) => response.json({ status: 'succeeded' }));
    const settings = readSettings({ ...world.environment, PORT: '0' });
    writeFileSync(settings.masterKeyFile, masterKey);
    const clock = createHeldClock();
    clock.hold(now);
    const complaints = [];
    const log = createLog('warn', { write: (line) => complaints.push(line) });
    const server = await startServer({ settings, assets, clock, log, database: { ...database, close: () => null } });
    onTestFinished(() => server.stop(0).then(world.close));

    const as = (token) => createApi({ url: server.context.publicUrl, caFile: world.caFile }, token);
    return { ...server, as, clock, complaints, mail: world.mail };
}

describe.for(listReleases())('release %s', (release) => {
    const { masterKey, migrations, catalogVersion, operator, people } = readRecording(release);
    const read = () => readArchive(backupOf(release), createCipher(Buffer.from(masterKey, 'base64')));

    test.for(['backup', 'database'])('its %s shows all that it did, and the clinic carries on', async (stored) => {
        const backup = await checkBackup(read(), assets.migrations);
        // The tables stay as that release left them, for the server to bring up to date as it starts.
        if (stored === 'database') backup.migrations.since = [];
        const database = await openEmptyDatabase();
        await restore(database, backup, read());
        const server = await serve(database, masterKey, backup.manifest.madeAt);
        const expectReplies = async (token, replies) =>
            expect(await repliesTo(server.as(token), Object.keys(replies))).toMatchObject(replies);

        await expectReplies(server.context.keyring.operatorKey, operator);
        for (const { tokens, replies } of people) await expectReplies(tokens.accessToken, replies);

        for (let days = 1; days <= 29; days++) {
            server.clock.hold(backup.manifest.madeAt + days * DAY);
            await server.sweep();
        }
        for (const { tokens, replies } of people) {
            const { accessToken } = await server.as().refreshTokens({ body: { refreshToken: tokens.refreshToken } });
            const { email, role } = await server.as(accessToken).getMe();
            expect(email).toBe(replies['/me'].email);
            // That release had queued their reminders.
            if (role === 'client') expect(server.mail.map(({ to }) => to)).toContain(email);
        }
        expect(server.complaints).toEqual([]);
    });

    test('its migrations have not been edited', () => {
        const hashes = readMigrationFiles({ migrationsFolder: assets.migrations }).map(({ hash }) => hash);
        expect(hashes.slice(0, migrations.length)).toEqual(migrations);
    });

    test('the embedded engine still reads the files in its data folder', async () => {
        const { db } = await openEmptyDatabase({ isEmbedded: true });
        expect(await catalogVersionOf(db)).toBe(catalogVersion);
    });
});
