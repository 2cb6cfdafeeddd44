import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient, type PoolConfig } from 'pg';

import { DRIZZLE_OPTIONS, type IDatabase, type TDb } from './database';

interface IPool extends Pick<IDatabase, 'transaction'> {
    pool: Pool;
    db: NodePgDatabase;
}

export function openPool(config: PoolConfig, report: (error: unknown) => void): IPool {
    const pool = new Pool(config).on('error', report).on('connect', (client) => client.on('error', report));

    // Each connection keeps its Drizzle instance, so that prepared queries are built once for transactions too.
    const instances = new WeakMap<PoolClient, TDb>();

    return {
        pool,
        db: drizzle({ client: pool, ...DRIZZLE_OPTIONS }),
        async transaction(work) {
            const client = await pool.connect();
            const db = instances.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
            instances.set(client, db);
            // After a lock is won, the next query must see what its last holder wrote.
            return db.transaction(() => work(db), { isolationLevel: 'read committed' }).finally(() => client.release());
        },
    };
}
