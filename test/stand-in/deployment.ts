import { checkoutAssets } from '@leeward/dev/checkout';
import { setUpClinic } from '@leeward/dev/sample/clinic';
import { type IContext } from '@leeward/server/platform/context';
import { readSettings } from '@leeward/server/platform/settings';
import { startServer } from '@leeward/server/server';

import { type IWorld, startWorld } from './world';
import { createApi, type TApi } from '../support/api';
import { type IServerProcess, startServerProcess } from '../support/command';

export interface ISignedUp {
    id: string;
    accessToken: string;
}

export interface IDeployedServer extends IServerProcess {
    as: (user: Pick<ISignedUp, 'accessToken'>) => TApi;
}

/** Real `leeward serve` processes on one lasting database, on the real clock. */
export interface IDeployment {
    world: IWorld;
    environment: NodeJS.ProcessEnv;
    serve: (otherSettings?: NodeJS.ProcessEnv) => Promise<IDeployedServer>;
    /** Opens the database in this process. On PGlite, no server may be running meanwhile. */
    inside: <TResult>(work: (context: IContext) => Promise<TResult>) => Promise<TResult>;
    close: () => Promise<void>;
}

/** Without an address, the database is the embedded one. */
export async function startDeployment(databaseUrl: string | undefined): Promise<IDeployment> {
    const world = await startWorld();
    const environment = { ...world.environment, PORT: '0', DATABASE_URL: databaseUrl };
    const started: IServerProcess[] = [];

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
        async close() {
            await Promise.all(started.map((server) => server.stop('SIGKILL')));
            await world.close();
        },
    };
}
