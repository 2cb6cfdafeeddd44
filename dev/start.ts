/** `npm start`: the real server, with a sample clinic, a mail catcher and a card gateway around it. */

import { join } from 'node:path';
import { parseArgs, styleText } from 'node:util';

import { trustAdvice } from '@leeward/server/cli/upkeep/trustAdvice';
import { readSettings } from '@leeward/server/platform/settings';
import { SetupError } from '@leeward/server/platform/setupError';
import { startServer } from '@leeward/server/server';
import express from 'express';

import { createCardGateway, TEST_CARDS } from './cardGateway';
import { checkoutAssets, SAMPLE_DATA_DIR as dataDir } from './checkout';
import { startMatching } from './coordinator';
import { createHeldClock } from './heldClock';
import { findLanAddress, phoneAdvice } from './lan';
import { createMetroProxy } from './metro';
import { startPeers } from './peers';
import { buildRoom } from '../scripts/room';
import { buildWebApp } from '../scripts/webApp';
import { PEOPLE } from './sample/people';
import { topUpSampleClinic } from './sample/topUp';
import { untilStopped } from './untilStopped';

function print(to: string, text: string, summary: string): void {
    const code = /^\d{6}\b/.exec(text)?.[0];
    console.log(code ? `Code for ${to}: ${styleText('bold', code)}` : summary);
}

function welcome(url: string): string {
    return [
        `Leeward is running at ${styleText('bold', url)}`,
        `  Client    ${PEOPLE.sam.email}`,
        `  Provider  ${PEOPLE.maya.email}`,
        '  Any other address or phone number signs up as a new client. Codes are printed here.',
        `  Card ${TEST_CARDS.working} works, and ${TEST_CARDS.declined} is declined.`,
        '  The coordinator’s command, in another terminal: npm run leeward -- clients list',
    ].join('\n');
}

async function start(): Promise<void> {
    const { values: flags } = parseArgs({
        options: { lan: { type: 'boolean' }, metro: { type: 'string' }, 'assign-by-hand': { type: 'boolean' } },
    });
    const lanAddress = flags.lan ? findLanAddress() : undefined;
    const metro = flags.metro ? createMetroProxy(flags.metro) : undefined;
    if (!metro) await buildWebApp();
    await buildRoom(checkoutAssets.room);

    console.log('Starting the server and the sample clinic…');
    let isReady = false;
    const gateway = createCardGateway(join(dataDir, 'gateway.json'));
    const peers = await startPeers({
        dataDir,
        lanAddress,
        gateway: [gateway.router],
        onMail: ({ to, subject, text }) => isReady && print(to, text, `Mail to ${to}: ${subject}`),
        onSms: ({ to, text }) => isReady && print(to, text, `Text to ${to}: ${text}`),
    });
    const reach = lanAddress && {
        LEEWARD_HOST: '0.0.0.0',
        LEEWARD_PUBLIC_URL: `https://${lanAddress}:${process.env.PORT ?? 8443}`,
    };
    const clock = createHeldClock();
    const server = await startServer({
        settings: readSettings({ ...peers.environment, ...reach, ...process.env }),
        assets: checkoutAssets,
        clock,
        wrap: metro && ((app) => express().use(metro.middleware, app)),
    });
    metro?.carrySockets(server.listener.server);

    const stopped = untilStopped();
    await server.sweep();
    await topUpSampleClinic(server.context, clock);
    await server.sweep();
    isReady = true;
    const stopMatching = flags['assign-by-hand'] ? undefined : startMatching(server.context);

    const url = server.context.publicUrl;
    console.log(`\n${lanAddress ? phoneAdvice(url, peers.caFile) : trustAdvice(peers.caFile)}\n\n${welcome(url)}\n`);
    await stopped;
    stopMatching?.();
    await server.stop();
    await peers.close();
}

await start().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
});
