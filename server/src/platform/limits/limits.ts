import { type IRoute } from '@leeward/core/api/route';
import { HOUR, MINUTE, SECOND } from '@leeward/core/time/units';
import { lt } from 'drizzle-orm';
import { type Request } from 'express';
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';

import { type IContext } from '@/platform/context';
import { type TCaller } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { networkOf } from './network';
import { rateLimits } from './tables';

const WINDOWS = { codes: HOUR, guesses: HOUR, writes: MINUTE };

/** Counts a request, and refuses it if it is one too many. */
export type TAdmit = (route: IRoute, caller: TCaller | null, request: Request) => Promise<void>;

function createCounter(
    { db, keyring, settings }: IContext,
    name: keyof typeof WINDOWS,
): (who: string) => Promise<void> {
    const points = settings.limits[name];
    if (points === Infinity) return () => Promise.resolve();

    const limiter = new RateLimiterDrizzle({
        storeClient: db,
        schema: rateLimits,
        keyPrefix: name,
        points,
        duration: WINDOWS[name] / SECOND,
        // Whoever goes on past the limit is refused without a query.
        inMemoryBlockOnConsumed: points + 1,
        clearExpiredByTimeout: false,
    });
    return async (who) => {
        await limiter.consume(keyring.digest('limit', who).toString('base64url')).catch((outcome: unknown) => {
            if (!(outcome instanceof RateLimiterRes)) throw outcome;
            throw new Refusal('too_many_requests', { waitMinutes: Math.ceil(outcome.msBeforeNext / MINUTE) || 1 });
        });
    };
}

/** The counts are in the database, so servers side by side share them. Reads are never counted. */
export function createLimits(context: IContext): TAdmit {
    const count = {
        codes: createCounter(context, 'codes'),
        guesses: createCounter(context, 'guesses'),
        writes: createCounter(context, 'writes'),
    };
    return async ({ method, limit }, caller, request) => {
        if (method === 'get' || limit === 'none') return;
        if (limit) await count[limit](networkOf(request.ip));
        if (caller && caller.role !== 'operator') await count.writes(caller.id);
    };
}

export async function forgetOldCounts({ db, clock }: IContext): Promise<void> {
    await db.delete(rateLimits).where(lt(rateLimits.expire, new Date(clock.now())));
}
