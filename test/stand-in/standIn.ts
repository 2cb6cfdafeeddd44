/** The real server on a throwaway database, with a held clock, a fault switch and the test controls around it. */

import { writeFileSync } from 'node:fs';

import { checkoutAssets } from '@leeward/dev/checkout';
import { createHeldClock, type IHeldClock } from '@leeward/dev/heldClock';
import { setUpClinic } from '@leeward/dev/sample/clinic';
import { KEY_BYTES } from '@leeward/server/platform/keys/cipher';
import { createLog } from '@leeward/server/platform/log';
import { readSettings } from '@leeward/server/platform/settings';
import { type IRunningServer, startServer } from '@leeward/server/server';
import express, { type RequestHandler, Router } from 'express';

import { controlRoutes } from './controlRoutes';
import { createFaultSwitch, type IFaultSwitch } from './faults';
import { openMemoryDatabase } from './memoryDatabase';
import { type IWorld, startWorld } from './world';

/** Always the same, so that a later stand-in can open a PostgreSQL database that an earlier one used. */
const MASTER_KEY = Buffer.alloc(KEY_BYTES, 'stand-in').toString('base64');

export interface IStandInOptions {
    /** Settings to add, or with an empty value to remove. */
    environment?: NodeJS.ProcessEnv;
    onLog?: (line: string) => void;
    beforeWebApp?: RequestHandler;
}

export interface IStandIn {
    url: string;
    caFile: string;
    server: IRunningServer;
    world: IWorld;
    clock: IHeldClock;
    apiFaults: IFaultSwitch;
    stop: () => Promise<void>;
}

export async function startStandIn({ environment, onLog, beforeWebApp }: IStandInOptions = {}): Promise<IStandIn> {
    const world = await startWorld();
    const settings = readSettings({ ...world.environment, PORT: '0', ...environment });
    writeFileSync(settings.masterKeyFile, MASTER_KEY);

    const clock = createHeldClock();
    const apiFaults = createFaultSwitch();
    const front = Router();
    const server = await startServer({
        settings,
        assets: checkoutAssets,
        clock,
        log: createLog('info', { write: onLog ?? ((line) => process.stderr.write(line)) }),
        database: settings.databaseUrl ? undefined : await openMemoryDatabase(),
        wrap: (app) => express().use(front, apiFaults.middleware, app),
    });

    front.use('/__test', controlRoutes(server, world, clock, apiFaults));
    if (beforeWebApp) front.use('/app', beforeWebApp);
    await setUpClinic(server.context);

    return {
        url: server.context.publicUrl,
        caFile: world.caFile,
        server,
        world,
        clock,
        apiFaults,
        async stop() {
            await server.stop(0);
            await world.close();
        },
    };
}
