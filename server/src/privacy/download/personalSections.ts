import { toIso } from '@leeward/core/time/units';
import { and, eq, isNull } from 'drizzle-orm';

import { signIns } from '@/auth/tables';
import { journalCipher, openEntries } from '@/journal/entries';
import { journalEntries } from '@/journal/tables';
import { readBilling } from '@/payments/billing';

import { type TSectionReader } from './section';

const account: TSectionReader = async (context, { user, say, when }) => {
    const { paymentMode, card } = await readBilling(context, user.id);
    return {
        name: 'account',
        data: { ...user, paymentMode, card },
        blocks: [
            {
                facts: [
                    [say('name'), user.displayName],
                    [say('email'), user.email],
                    [say('phone'), user.phone],
                    [say('timeZone'), user.timeZone],
                    [say('since'), when(user.createdAt)],
                    [say('provider'), user.provider?.displayName],
                    [say('card'), card && `${card.brand} ${card.last4}`],
                ],
            },
        ],
    };
};

const devices: TSectionReader = async ({ db }, { user, when }) => {
    const rows = await db
        .select()
        .from(signIns)
        .where(and(eq(signIns.userId, user.id), isNull(signIns.endedAt)));
    const data = rows.map(({ deviceName, createdAt }) => ({ name: deviceName, signedInAt: toIso(createdAt) }));
    return {
        name: 'devices',
        data,
        blocks: data.map(({ name, signedInAt }) => ({ heading: name ?? undefined, text: when(signedInAt) })),
    };
};

const journal: TSectionReader = async (context, { user, say, when }) => {
    const rows = await context.db
        .select()
        .from(journalEntries)
        .where(eq(journalEntries.clientId, user.id))
        .orderBy(journalEntries.position);
    const data = openEntries(rows, await journalCipher(context, user.id));
    return {
        name: 'journal',
        data,
        blocks: data.map(({ createdAt, title, body, mood, tags }) => ({
            heading: [when(createdAt), title].filter(Boolean).join(' · '),
            facts: [
                [say('mood'), String(mood)],
                [say('tags'), tags.join(', ')],
            ],
            text: body,
        })),
    };
};

export const PERSONAL_SECTIONS = [account, devices, journal];
