import { HOUR } from '@leeward/core/time/units';

import { type IContext } from '@/platform/context';

interface ITidying {
    run: () => Promise<void>;
    stop: () => Promise<void>;
}

/** Runs the chores now and hourly, one after another. */
export function startTidying(context: IContext, chores: ((context: IContext) => Promise<void>)[]): ITidying {
    let latest = Promise.resolve();
    const run = (): Promise<void> => {
        for (const chore of chores) {
            latest = latest
                .then(() => chore(context))
                .catch((error: unknown) => context.log.error({ error }, 'Tidying failed'));
        }
        return latest;
    };

    const timer = setInterval(() => void run(), HOUR);
    void run();
    return {
        run,
        stop() {
            clearInterval(timer);
            return latest;
        },
    };
}
