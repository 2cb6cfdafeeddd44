import { type TThreadKind } from '@leeward/core/messaging/schemas';
import { HOUR } from '@leeward/core/time/units';
import { holdThread } from '@leeward/server/messaging/access';
import { markRead } from '@leeward/server/messaging/markThreadRead';
import { postMessage } from '@leeward/server/messaging/sendMessage';
import { threads } from '@leeward/server/messaging/tables';
import { only } from '@leeward/server/platform/database/queries';
import { inTransaction } from '@leeward/server/platform/transaction';
import { and, eq } from 'drizzle-orm';

import { type TSampleIds } from './people';
import { type IStage } from './stage';

type TLine = [hoursAgo: number, role: 'client' | 'provider', text: string];

const CONVERSATIONS: [client: keyof TSampleIds, kind: TThreadKind, ...lines: TLine[]][] = [
    [
        'sam',
        'provider',
        [
            75,
            'provider',
            'It was good to see you, Sam. Try the breathing exercise once a day, even when you feel fine.',
        ],
        [73, 'client', 'Thank you. I will try it before work.'],
        [26, 'client', 'The train stopped in the tunnel today and I stayed on. The breathing helped a little.'],
        [3.1, 'provider', 'Staying on is a big step. “A little” counts.'],
        [3.05, 'provider', 'If you can, note what you told yourself in that moment, and we will look at it together.'],
    ],
    ['sam', 'assistant', [50, 'client', 'What is my copay?']],
    [
        'priya',
        'provider',
        [30, 'client', 'Could we spend some of next session on sleep?'],
        [28, 'provider', 'Of course. Keep a note of when you go to bed until then.'],
        [27.5, 'client', 'Will do, thanks.'],
        [27, 'provider', 'See you soon.'],
    ],
    ['jordan', 'provider', [1.5, 'client', 'I will be joining from my parked car next time. Is that all right?']],
];

/** Whoever writes has read what came before, so the last lines of each conversation are unread. */
export async function topUpMessages({ context, people, now, at }: IStage): Promise<void> {
    for (const [name, kind, ...lines] of CONVERSATIONS) {
        const ids = { client: people[name], provider: people.maya };
        const isTheirs = and(eq(threads.clientId, ids.client), eq(threads.kind, kind));
        const { id, lastSequence } = only(await context.db.select().from(threads).where(isTheirs));
        if (lastSequence > 0) continue;

        for (const [hoursAgo, role, text] of lines) {
            const sender = { id: ids[role], role, language: 'en' } as const;
            await at(now - Math.round(hoursAgo * HOUR), () =>
                inTransaction(context, async (tx) => {
                    const thread = await holdThread(tx, { id: ids.client, role: 'client' }, id);
                    await markRead(tx, sender, thread, thread.lastSequence);
                    await postMessage(tx, sender, thread, { text });
                }),
            );
        }
    }
}
