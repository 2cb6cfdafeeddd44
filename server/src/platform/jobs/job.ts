import { type IContext } from '@/platform/context';
import { type TDb } from '@/platform/database/database';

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

export async function insertJobs(db: TDb, queued: TNewJob[]): Promise<void> {
    await db.insert(jobs).values(queued);
}
