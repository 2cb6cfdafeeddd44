import { randomUUID } from 'node:crypto';

import { type TMood } from '@leeward/core/journal/schemas';
import { HOUR } from '@leeward/core/time/units';
import { applyEdit } from '@leeward/server/journal/saveEntry';
import { journals } from '@leeward/server/journal/tables';
import { inTransaction } from '@leeward/server/platform/transaction';
import { eq } from 'drizzle-orm';

import { type IStage } from './stage';

const ENTRIES: [hoursAgo: number, mood: TMood, title: string, body: string, ...tags: string[]][] = [
    [
        620,
        1,
        'Could not get going',
        'Stayed in bed until noon. I am writing this down because Maya suggested it.',
        'sleep',
    ],
    [
        505,
        2,
        'The train again',
        'My chest went tight between two stops. I got off and waited for the next one.',
        'work',
    ],
    [385, 3, 'An ordinary day', 'Nothing much happened, and that was a relief.'],
    [242, 2, 'Too many people', 'The party was loud. I left early and felt bad about it.', 'friends'],
    [98, 5, 'Dinner with my sister', 'We laughed until the pasta went cold.', 'family'],
    [51, 3, 'Hard to switch off', 'Kept replaying the meeting. Writing helped.', 'sleep', 'work'],
    [
        20,
        4,
        'A walk by the water',
        'I took the long way home. It was cold, but my head felt quieter than it has all week.',
        'outdoors',
        'breathing',
    ],
];

export async function topUpJournal({ context, people, now, at }: IStage): Promise<void> {
    if ((await context.db.$count(journals, eq(journals.clientId, people.sam))) > 0) return;
    for (const [hoursAgo, mood, title, body, ...tags] of ENTRIES) {
        await at(now - hoursAgo * HOUR, () =>
            inTransaction(context, (tx) => applyEdit(tx, people.sam, { mood, title, body, tags }, randomUUID())),
        );
    }
}
