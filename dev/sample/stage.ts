import { type IContext } from '@leeward/server/platform/context';

import { type TSampleIds } from './people';

/** What a top-up works with. It goes through the server's own operations, so sample data obeys the real rules. */
export interface IStage {
    context: IContext;
    people: TSampleIds;
    /** The real time of this start. */
    now: number;
    /** Runs `work` with the server's clock held at another instant, to write a past. */
    at: <TResult>(instant: number, work: () => Promise<TResult>) => Promise<TResult>;
}
