import { HOUR, MINUTE, SECOND } from '@leeward/core/time/units';
import { and, eq, lt, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type IContext } from '@/platform/context';
import { instantPlaceholder, prepared } from '@/platform/database/queries';

import { jobs } from './tables';

export type TLeasedJob = typeof jobs.$inferSelect;

export const LEASE_BATCH = 8;

/** Longer than any job's time-outs. If its server dies, the job is due again after this. */
const LEASE = 2 * MINUTE;
const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = HOUR / 2;

const lease = prepared('lease_jobs', (db) => {
    const ahead = alias(jobs, 'ahead');
    const due = db
        .select({ id: jobs.id })
        .from(jobs)
        .where(
            and(
                lte(jobs.runAt, instantPlaceholder('now')),
                sql`${jobs.kind} = any(${sql.placeholder('kinds')})`,
                notExists(
                    db
                        .select({ id: ahead.id })
                        .from(ahead)
                        .where(and(eq(ahead.lane, jobs.lane), lt(ahead.id, jobs.id))),
                ),
            ),
        )
        .orderBy(jobs.runAt)
        .limit(LEASE_BATCH)
        .for('update', { skipLocked: true });
    return db
        .update(jobs)
        .set({ runAt: instantPlaceholder('leaseEnd'), attempts: sql`${jobs.attempts} + 1` })
        .where(sql`${jobs.id} = any(array${due})`)
        .returning();
});

const remove = prepared('remove_job', (db) => db.delete(jobs).where(eq(jobs.id, sql.placeholder('id'))));

export function leaseDueJobs({ db, clock }: IContext, kinds: string[]): Promise<TLeasedJob[]> {
    const now = clock.now();
    return lease(db).execute({ now, leaseEnd: now + LEASE, kinds });
}

export async function finishJob({ db }: IContext, { id }: TLeasedJob): Promise<void> {
    await remove(db).execute({ id });
}

export async function retryJobLater({ db, clock }: IContext, { id, attempts }: TLeasedJob): Promise<void> {
    const wait = Math.min(FIRST_RETRY * 2 ** (attempts - 1), LONGEST_RETRY);
    await db
        .update(jobs)
        .set({ runAt: clock.now() + wait })
        .where(eq(jobs.id, id));
}
