import { SECOND } from '@leeward/core/time/units';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, escapeIdentifier, Pool, type PoolConfig } from 'pg';
import { type Logger } from 'pino';

import { SetupError } from '@/platform/setupError';
import { explainFailure } from '@/platform/tls/explainFailure';

import { connectionTo } from './connection';
import { DRIZZLE_OPTIONS, type IDatabase, type INotificationListener, SERVING_LOCK } from './database';
import { bringUpToDate } from './migrate';
import { openPool } from './pool';

/** Listens on a connection of its own, and opens another whenever that one ends. Returns what stops it. */
async function keepListening(
    config: PoolConfig,
    channel: string,
    listener: INotificationListener,
    report: (error: unknown) => void,
): Promise<() => Promise<void>> {
    let client: Client;
    let retry: NodeJS.Timeout | undefined;

    const reconnectSoon = (): void => {
        retry = setTimeout(() => void connect().then(listener.onGap, report), SECOND);
    };
    const connect = async (): Promise<void> => {
        client = new Client(config);
        client.on('error', report).once('end', reconnectSoon);
        client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
        await client.connect();
        await client.query('select pg_advisory_lock_shared($1)', [SERVING_LOCK]);
        await client.query(`listen ${escapeIdentifier(channel)}`);
    };

    await connect();
    return () => {
        clearTimeout(retry);
        return client.off('end', reconnectSoon).end();
    };
}

/** Connects once, so that a fault is told in a sentence. Resolves to the configuration that worked. */
export async function reachPostgres(databaseUrl: string, extraCaFile: string | undefined): Promise<PoolConfig> {
    try {
        const config = {
            ...connectionTo(databaseUrl, extraCaFile),
            connectionTimeoutMillis: 30 * SECOND,
            keepAlive: true,
        };
        const trial = new Pool(config);
        await trial.query('select 1').finally(() => trial.end());
        return config;
    } catch (error) {
        throw new SetupError(`The PostgreSQL server that DATABASE_URL names cannot be used. ${explainFailure(error)}`);
    }
}

export function openPostgres(config: PoolConfig, log: Logger): IDatabase {
    const report = (error: unknown): void => log.warn({ error }, 'A database connection failed');
    const { pool, db, transaction } = openPool(config, report);
    const listeners: (() => Promise<void>)[] = [];

    async function withConnection<TResult>(work: (connection: NodePgDatabase) => Promise<TResult>): Promise<TResult> {
        const client = await pool.connect();
        // Closing the connection frees its locks and cursors.
        return work(drizzle({ client, ...DRIZZLE_OPTIONS })).finally(() => client.release(true));
    }

    return {
        db,
        transaction,
        async listen(channel, listener) {
            listeners.push(await keepListening(config, channel, listener, report));
        },
        withConnection,
        migrate: (migrationsFolder) =>
            withConnection(async (connection) => {
                await connection.execute("select pg_advisory_lock(hashtext('leeward migrations'))");
                await bringUpToDate(connection, migrationsFolder);
            }),
        async close() {
            await Promise.all([pool.end(), ...listeners.map((stop) => stop())]);
        },
    };
}
