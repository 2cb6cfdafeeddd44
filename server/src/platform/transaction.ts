import { type IContext } from './context';
import { type IJob, type IJobOptions, insertJobs, type TNewJob } from './jobs/job';
import { broadcast, type IChannel } from './live/bus';

/** A context whose queries, jobs and events all commit together, or not at all. */
export interface ITransaction extends IContext {
    /** A payload holds ids, never personal text. */
    enqueue: <TPayload>(job: IJob<TPayload>, payload: TPayload, options?: IJobOptions) => void;
    publish: <TMessage>(channel: IChannel<TMessage>, message: TMessage) => void;
    /** Leaves a step until the rest is done. Of the steps with one name, only one runs. */
    atEnd: (name: string, step: () => Promise<void>) => void;
}

/**
 * Inside `work`, query through `tx` alone and make no network call: the embedded database has one connection, and
 * everything else waits for it.
 */
export async function inTransaction<TResult>(
    context: IContext,
    work: (tx: ITransaction) => Promise<TResult>,
): Promise<TResult> {
    const jobs: TNewJob[] = [];
    const envelopes = new Set<string>();
    const lastSteps = new Map<string, () => Promise<void>>();

    const result = await context.database.transaction(async (db) => {
        const outcome = await work({
            ...context,
            db,
            enqueue: ({ kind }, payload, { runAt = context.clock.now(), lane = null } = {}) =>
                jobs.push({ kind, payload, runAt, lane }),
            publish: ({ name }, message) => envelopes.add(JSON.stringify([name, message])),
            atEnd: (name, step) => lastSteps.set(name, step),
        });
        for (const step of lastSteps.values()) await step();
        if (jobs.length > 0) await insertJobs(db, jobs);
        if (envelopes.size > 0) await broadcast(db, [...envelopes]);
        return outcome;
    });

    if (jobs.some(({ runAt }) => runAt <= context.clock.now())) context.wakeJobs();
    return result;
}
