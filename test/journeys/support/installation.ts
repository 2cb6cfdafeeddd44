/** A clinic's own installation: the built command on an empty database and the real clock, with no test control. */

import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, type Page } from '@playwright/test';

import { chromiumTrusting } from './chromium';
import { signInFromWelcome } from './signIn';
import { type IWorld, startWorld } from '../../stand-in/world';
import { type IServerProcess, startServerProcess } from '../../support/command';

interface IFixtures {
    world: IWorld;
    /** With a mail server and a certificate, and no other service. */
    serve: (dataDir: string) => Promise<IServerProcess>;
    openPhone: (server: IServerProcess, email: string) => Promise<Page>;
}

export const test = base.extend<IFixtures>({
    async world({ browserName: _ }, use) {
        const world = await startWorld();
        await use(world);
        await world.close();
    },
    async serve({ world: { environment, dataDir: worldDir } }, use) {
        const { LEEWARD_SMTP_URL, LEEWARD_MAIL_FROM, LEEWARD_EXTRA_CA_FILE } = environment;
        const servers: IServerProcess[] = [];
        await use(async (dataDir) => {
            const server = await startServerProcess({
                LEEWARD_SMTP_URL,
                LEEWARD_MAIL_FROM,
                LEEWARD_EXTRA_CA_FILE,
                LEEWARD_DATA_DIR: dataDir,
                LEEWARD_TLS_CERT_FILE: join(worldDir, 'tls/server.crt'),
                LEEWARD_TLS_KEY_FILE: join(worldDir, 'tls/server.key'),
            });
            servers.push(server);
            return server;
        });
        await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    },
    async openPhone({ playwright, world }, use) {
        const certificate = new X509Certificate(readFileSync(join(world.dataDir, 'tls/server.crt')));
        const browser = await playwright.chromium.launch(chromiumTrusting(certificate));
        await use(async ({ url }, email) => {
            const page = await browser.newPage();
            await page.goto(url);
            await signInFromWelcome(
                page,
                { mailTo: () => Promise.resolve(world.mail.filter(({ to }) => to === email)) },
                email,
            );
            return page;
        });
        await browser.close();
    },
});
