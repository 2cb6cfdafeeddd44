import { toIso } from '@leeward/core/time/units';
import { sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { type TDb } from '@/platform/database/database';
import { prepared } from '@/platform/database/queries';

import { jobs } from './tables';

/** Work that follows a commit. It is retried until it returns, so it must be safe to run twice, and to run late. */
export interface IJob<TPayload> {
    kind: string;
    run: (context: IContext, payload: TPayload) => Promise<void>;
}

export interface IJobOptions {
    /** At once, unless given. */
    runAt?: number;
    /** Jobs in one lane run one at a time, in the order of queueing, across retries and servers. */
    lane?: string | null;
}

export type TNewJob = typeof jobs.$inferInsert;

const insert = prepared('insert_jobs', (db) =>
    db.insert(jobs).values({
        kind: sql`unnest(${sql.placeholder('kinds')}::text[])`,
        payload: sql`jsonb_array_elements(${sql.placeholder('payloads')})`,
        lane: sql`unnest(${sql.placeholder('lanes')}::text[])`,
        runAt: sql`unnest(${sql.placeholder('times')}::timestamptz[])`,
    }),
);

export async function insertJobs(db: TDb, queued: TNewJob[]): Promise<void> {
    await insert(db).execute({
        kinds: queued.map(({ kind }) => kind),
        payloads: JSON.stringify(queued.map(({ payload }) => payload)),
        lanes: queued.map(({ lane }) => lane),
        times: queued.map(({ runAt }) => toIso(runAt)),
    });
}
