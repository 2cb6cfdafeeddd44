/**
 * One short transaction declares a cursor WITH HOLD on every table. At its commit the database copies their rows to
 * its temporary files, so that reading them, however slowly, holds no lock and no transaction.
 */

import { randomUUID } from 'node:crypto';

import { sql, type SQLWrapper } from 'drizzle-orm';

import { type TDb } from '@/platform/database/database';
import { listAppliedMigrations } from '@/platform/database/migrate';
import { only, selectRows } from '@/platform/database/queries';

import { type IManifest, type TArchiveEntry } from './archive';
import { type ITable, listSequences, listTables } from './catalog';

const BATCH_BYTES = 512 * 1024;

interface ICursor {
    table: string;
    name: SQLWrapper;
    batchSize: number;
}

interface ISnapshot {
    entries: AsyncIterable<TArchiveEntry>;
    release: () => Promise<void>;
}

async function declareCursor(tx: TDb, { name: table, identifier }: ITable): Promise<ICursor> {
    const name = sql.identifier(randomUUID());
    await tx.execute(
        sql`declare ${name} no scroll cursor with hold for select row(source.*) from ${identifier} as source`,
    );
    // A row can be a few ids or a photo, so a batch is measured in bytes.
    const { size } = only(
        await selectRows<{ size: number }>(
            tx,
            sql`select greatest(1, count(*) * ${BATCH_BYTES} / pg_table_size(min(tableoid)))::int as size from ${identifier}`,
        ),
    );
    return { table, name, batchSize: size };
}

async function* entriesOf(connection: TDb, manifest: IManifest, cursors: ICursor[]): AsyncGenerator<TArchiveEntry> {
    yield manifest;
    for (const { table, name, batchSize } of cursors) {
        const fetchBatch = (): Promise<{ row: string }[]> =>
            selectRows(connection, sql`fetch ${batchSize} from ${name}`.inlineParams());
        for (let batch = await fetchBatch(); batch.length > 0; batch = await fetchBatch()) {
            yield { table, rows: batch.map(({ row }) => row) };
        }
    }
}

export function takeSnapshot(connection: TDb, madeAt: number): Promise<ISnapshot> {
    return connection.transaction(
        async (tx) => {
            const cursors: ICursor[] = [];
            for (const table of await listTables(tx)) cursors.push(await declareCursor(tx, table));
            const manifest = {
                madeAt,
                migrations: await listAppliedMigrations(tx),
                sequences: await listSequences(tx),
            };
            return {
                entries: entriesOf(connection, manifest, cursors),
                async release() {
                    for (const { name } of cursors) await connection.execute(sql`close ${name}`);
                },
            };
        },
        { isolationLevel: 'repeatable read' },
    );
}
