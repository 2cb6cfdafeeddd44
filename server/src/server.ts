import { type RequestListener } from 'node:http';

import { type Logger } from 'pino';

import { authenticate } from '@/auth/authenticate';
import { type IClock, systemClock } from '@/platform/clock';
import { type IAssets, type IContext } from '@/platform/context';
import { type IDatabase } from '@/platform/database/database';
import { openDatabase } from '@/platform/database/open';
import { createApp } from '@/platform/http/app';
import { startJobRunner } from '@/platform/jobs/runner';
import { startTidying } from '@/platform/jobs/tidying';
import { openKeyring } from '@/platform/keys/keyring';
import { openBus } from '@/platform/live/bus';
import { createLog } from '@/platform/log';
import { createMailer } from '@/platform/mail';
import { type TSettings } from '@/platform/settings';
import { certificateFor } from '@/platform/tls/certificate';
import { type IListener, listenSecurely } from '@/platform/tls/listener';
import { createHttpsClient, createTrust } from '@/platform/tls/outgoing';
import { watchCertificate } from '@/platform/tls/renewal';

import { features } from './features';

interface IServerOptions {
    settings: TSettings;
    assets: IAssets;
    clock?: IClock;
    log?: Logger;
    /** In place of the one that the settings name. */
    database?: IDatabase;
    /** Puts something of the caller's own in front of the app. */
    wrap?: (app: RequestListener) => RequestListener;
}

export interface IRunningServer {
    context: IContext;
    listener: IListener;
    /** The authority to trust, when the server made its own certificate. */
    caFile: string | undefined;
    /** Resolves once every job that is due has been tried. */
    sweep: () => Promise<void>;
    tidy: () => Promise<void>;
    /** Lets requests and jobs in progress finish, the requests for `patience` at most. */
    stop: (patience?: number) => Promise<void>;
}

async function serveFrom(database: IDatabase, log: Logger, options: IServerOptions): Promise<IRunningServer> {
    const { settings, assets, clock = systemClock, wrap } = options;
    await database.migrate(assets.migrations);
    // Listening comes first, since it keeps the master key from being rotated.
    const bus = await openBus(database);
    const keyring = await openKeyring(database, settings);
    const trust = createTrust(settings.extraCaFile);
    const mailer = createMailer(settings, trust);
    const certificate = await certificateFor(settings);
    const listener = await listenSecurely(certificate, settings);

    const context: IContext = {
        settings,
        assets,
        publicUrl: settings.publicUrl ?? `https://localhost:${listener.port}`,
        clock,
        log,
        db: database.db,
        database,
        keyring,
        bus,
        mailer,
        https: createHttpsClient(trust),
        wakeJobs: () => jobs.wake(),
    };
    const jobs = startJobRunner(
        context,
        features.flatMap((feature) => feature.jobs ?? []),
    );
    const tidying = startTidying(
        context,
        features.flatMap((feature) => feature.tidy ?? []),
    );
    const certificateWatch = watchCertificate(listener, settings, log);
    const detachers = features.flatMap((feature) => feature.attach?.(listener.server, context) ?? []);
    const app = createApp(context, features, authenticate);
    listener.server.on('request', wrap?.(app) ?? app);

    return {
        context,
        listener,
        caFile: certificate.caFile,
        sweep: jobs.sweep,
        tidy: tidying.run,
        async stop(patience) {
            const closed = listener.close(patience);
            certificateWatch.stop();
            bus.interrupt();
            for (const detach of detachers) detach();
            await Promise.all([closed, jobs.stop(), tidying.stop()]);
            mailer.close();
            await database.close();
        },
    };
}

export async function startServer(options: IServerOptions): Promise<IRunningServer> {
    const log = options.log ?? createLog(options.settings.logLevel);
    const database = options.database ?? (await openDatabase(options.settings, log));
    try {
        return await serveFrom(database, log, options);
    } catch (error) {
        await database.close();
        throw error;
    }
}
