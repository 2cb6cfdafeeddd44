import { setTimeout as after } from 'node:timers/promises';

import { SECOND } from '@leeward/core/time/units';
import { sql } from 'drizzle-orm';

import { type TCall, type TReplyTo } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

const PATIENCE = 5 * SECOND;

/** Mail and the gateway are left out: their work waits in the outbox while they are down. */
export async function getReadiness({ db }: TCall<'getReadiness'>): Promise<TReplyTo<'getReadiness'>> {
    const answers = db.execute(sql`select 1`).then(
        () => true,
        () => false,
    );
    if (!(await Promise.race([answers, after(PATIENCE, false, { ref: false })]))) throw new Refusal('not_ready');
    return { status: 'ready' };
}
