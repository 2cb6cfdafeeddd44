import { STATE_CODES } from '@leeward/core/intake/states';
import { type TWeeklyBlock } from '@leeward/core/scheduling/hours';
import { users } from '@leeward/server/accounts/tables';
import { findClinic } from '@leeward/server/clinic/clinic';
import { type IContext } from '@leeward/server/platform/context';
import { availability } from '@leeward/server/scheduling/tables';
import { eq } from 'drizzle-orm';

import { addClient, addProvider, type ISamplePerson, setUpClinic } from './clinic';

export const SAMPLE_ZONE = 'America/New_York';

const person = (displayName: string, email: string): ISamplePerson => ({ displayName, email, timeZone: SAMPLE_ZONE });

/** The test logins. Each signs in with a mailed code, as anyone does. */
export const PEOPLE = {
    maya: person('Maya Okafor', 'maya@example.com'),
    sam: person('Sam Rivera', 'sam@example.com'),
    jordan: person('Jordan Lee', 'jordan@example.com'),
    priya: person('Priya Nair', 'priya@example.com'),
    alex: person('Alex Moreno', 'alex@example.com'),
};

export type TSampleIds = Record<keyof typeof PEOPLE, string>;

const block = (weekday: number, fromHour: number, toHour: number): TWeeklyBlock => ({
    weekday,
    startMinute: fromHour * 60,
    endMinute: toHour * 60,
});

const MAYAS_WEEK = [
    block(1, 9, 12),
    block(2, 9, 12),
    block(2, 13, 19),
    block(3, 13, 17),
    block(4, 9, 12),
    block(4, 13, 17),
    block(5, 9, 13),
];

/** Adds whoever is missing, so that a sample account that was deleted is back at the next start. */
export async function ensurePeople(context: IContext): Promise<TSampleIds> {
    const { db } = context;
    const findId = async ({ email }: ISamplePerson): Promise<string | undefined> =>
        (await db.select().from(users).where(eq(users.email, email)))[0]?.id;

    if (!(await findClinic(context))) await setUpClinic(context);
    const maya = (await findId(PEOPLE.maya)) ?? (await addProvider(context, PEOPLE.maya, STATE_CODES));
    await db
        .insert(availability)
        .values({ providerId: maya, hours: { blocks: MAYAS_WEEK, exceptions: [] } })
        .onConflictDoNothing();

    const client = async (who: ISamplePerson): Promise<string> => (await findId(who)) ?? addClient(context, who, maya);
    return {
        maya,
        sam: await client(PEOPLE.sam),
        jordan: await client(PEOPLE.jordan),
        priya: await client(PEOPLE.priya),
        alex: await client(PEOPLE.alex),
    };
}
