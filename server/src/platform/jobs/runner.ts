import { SECOND } from '@leeward/core/time/units';

import { type IContext } from '@/platform/context';

import { type IJob } from './job';
import { finishJob, LEASE_BATCH, leaseDueJobs, retryJobLater, type TLeasedJob } from './queue';

interface IJobRunner {
    wake: () => void;
    /** Resolves once all that is due has been tried, with whatever that queued in turn. */
    sweep: () => Promise<void>;
    stop: () => Promise<void>;
}

export function startJobRunner(context: IContext, known: IJob<never>[]): IJobRunner {
    const running = new Map<TLeasedJob, Promise<void>>();
    let leasing: Promise<void> | undefined;
    let mayHaveWork = false;
    let isStopped = false;

    const report = (error: unknown): void => context.log.error({ error }, 'The job queue could not be reached');

    /** Each kind has its own share, so that a gateway that hangs never holds up mail. */
    function kindsWithRoom(): string[] {
        const busy = [...running.keys()];
        return known
            .map(({ kind }) => kind)
            .filter((kind) => busy.filter((job) => job.kind === kind).length < LEASE_BATCH);
    }

    async function attempt(job: TLeasedJob): Promise<void> {
        try {
            await known.find(({ kind }) => kind === job.kind)?.run(context, job.payload as never);
            await finishJob(context, job);
        } catch (error) {
            context.log.warn(
                { error, kind: job.kind, attempts: job.attempts },
                'A job failed, and will be tried again',
            );
            await retryJobLater(context, job).catch(report);
        }
        running.delete(job);
        wake();
    }

    async function leaseWhileThereIsWork(): Promise<void> {
        while (mayHaveWork && !isStopped) {
            mayHaveWork = false;
            const leased = (await leaseDueJobs(context, kindsWithRoom()).catch(report)) ?? [];
            for (const job of leased) running.set(job, attempt(job));
            if (leased.length === LEASE_BATCH) mayHaveWork = true;
        }
        leasing = undefined;
    }

    function wake(): void {
        if (isStopped) return;
        mayHaveWork = true;
        leasing ??= leaseWhileThereIsWork();
    }

    async function sweep(): Promise<void> {
        wake();
        while (leasing !== undefined || running.size > 0) await Promise.all([leasing, ...running.values()]);
    }

    const timer = setInterval(wake, SECOND);
    return {
        wake,
        sweep,
        stop() {
            isStopped = true;
            clearInterval(timer);
            return sweep();
        },
    };
}
