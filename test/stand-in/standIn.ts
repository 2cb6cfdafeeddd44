/** The real server on a throwaway database, with a held clock, a fault switch and the test controls around it. */

import { writeFileSync } from 'node:fs';

import { checkoutAssets } from '@leeward/dev/checkout';
import { createHeldClock, type IHeldClock } from '@leeward/dev/heldClock';
import { setUpClinic } from '@leeward/dev/sample/clinic';
import { KEY_BYTES } from '@leeward/server/platform/keys/cipher';
import { createLog } from '@leeward/server/platform/log';
import { readSettings, type TSettings } from '@leeward/server/platform/settings';
import { type IRunningServer, startServer } from '@leeward/server/server';
import express, { type RequestHandler, Router } from 'express';

import { controlRoutes } from './controlRoutes';
import { createFaultSwitch, type IFaultSwitch } from './faults';
import { openMemoryDatabase } from './memoryDatabase';
import { type IWorld, startWorld } from './world';
import { buildRoom } from '../../scripts/room';

/** Always the same, so that a later stand-in can open a PostgreSQL database that an earlier one used. */
const MASTER_KEY = Buffer.alloc(KEY_BYTES, 'stand-in').toString('base64');

interface IStandInOptions {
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
    const [world] = await Promise.all([startWorld(), buildRoom(checkoutAssets.room)]);
    const settingsWith = (more?: NodeJS.ProcessEnv): TSettings =>
        readSettings({ ...world.environment, PORT: '0', ...environment, ...more });
    const { masterKeyFile, databaseUrl } = settingsWith();
    writeFileSync(masterKeyFile, MASTER_KEY);

    const clock = createHeldClock();
    const apiFaults = createFaultSwitch();
    const memory = databaseUrl ? undefined : await openMemoryDatabase();

    async function serve(settings: TSettings): Promise<IRunningServer> {
        const front = Router();
        const started = await startServer({
            settings,
            assets: checkoutAssets,
            clock,
            log: createLog('info', { write: onLog ?? ((line) => process.stderr.write(line)) }),
            // It must outlive a restart.
            database: memory && { ...memory, close: () => Promise.resolve() },
            wrap: (app) => express().use(front, apiFaults.middleware, app),
        });
        started.listener.server.prependListener('upgrade', apiFaults.onUpgrade);
        front.use('/__test', controlRoutes({ server: started, world, clock, apiFaults, restart }));
        if (beforeWebApp) front.use('/app', beforeWebApp);
        return started;
    }

    async function restart(more: NodeJS.ProcessEnv): Promise<void> {
        const settings = settingsWith({ ...more, PORT: String(standIn.server.listener.port) });
        await standIn.server.stop(0);
        standIn.server = await serve(settings);
    }

    const server = await serve(settingsWith());
    await setUpClinic(server.context);

    const standIn: IStandIn = {
        url: server.context.publicUrl,
        caFile: world.caFile,
        server,
        world,
        clock,
        apiFaults,
        async stop() {
            await standIn.server.stop(0);
            await memory?.close();
            await world.close();
        },
    };
    return standIn;
}
