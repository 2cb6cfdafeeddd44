import { checkoutAssets } from '@leeward/dev/checkout';
import { setUpClinic } from '@leeward/dev/sample/clinic';
import { type IContext } from '@leeward/server/platform/context';
import { readSettings } from '@leeward/server/platform/settings';
import { startServer } from '@leeward/server/server';
import { afterAll } from 'vitest';

import { createApi, type TApi } from './api';
import { databaseUrlUnderTest } from './clinic';
import { type IServerProcess, startServerProcess } from './command';
import { addUser, type INewUser, issueTokens } from '../stand-in/controls';
import { type IWorld, startWorld } from '../stand-in/world';

export interface ISignedUp {
    id: string;
    accessToken: string;
}

/** Real `leeward serve` processes on one lasting database, on the real clock. */
export interface IDeployment {
    world: IWorld;
    environment: NodeJS.ProcessEnv;
    serve: (otherSettings?: NodeJS.ProcessEnv) => Promise<IServerProcess & { as: (user: ISignedUp) => TApi }>;
    /** Opens the database in this process. On PGlite, no server may be running meanwhile. */
    inside: <TResult>(work: (context: IContext) => Promise<TResult>) => Promise<TResult>;
}

export async function signUp(context: IContext, user: INewUser): Promise<ISignedUp> {
    const { id } = await addUser(context, user);
    return { id, ...(await issueTokens(context, id)) };
}

export async function openDeployment(): Promise<IDeployment> {
    const world = await startWorld();
    const environment = { ...world.environment, PORT: '0', DATABASE_URL: await databaseUrlUnderTest() };
    const started: IServerProcess[] = [];
    afterAll(async () => {
        await Promise.all(started.map((server) => server.stop('SIGKILL')));
        await world.close();
    });

    return {
        world,
        environment,
        async serve(otherSettings) {
            const server = await startServerProcess({ ...environment, ...otherSettings });
            started.push(server);
            return {
                ...server,
                as: ({ accessToken }) => createApi({ url: server.url, caFile: world.caFile }, accessToken),
            };
        },
        async inside(work) {
            const server = await startServer({ settings: readSettings(environment), assets: checkoutAssets });
            await setUpClinic(server.context);
            return work(server.context).finally(() => server.stop());
        },
    };
}
