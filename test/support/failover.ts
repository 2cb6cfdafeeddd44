import { randomUUID } from 'node:crypto';

import { MAX_PAGE_SIZE } from '@leeward/core/api/lists';
import { isAxiosError } from 'axios';

import { type TApi } from './api';
import { type IDeployedServer, type ISignedUp } from '../stand-in/deployment';

const MESSAGES_EACH = 10;

interface IFailover {
    /** How many writes each server acknowledged. */
    byDoomed: number;
    bySurvivor: number;
    /** Acknowledged, and not there afterwards. */
    lost: number;
    /** There afterwards, beyond what was acknowledged. */
    doubled: number;
}

/**
 * Every client books and sends messages, to the two servers in turn. Halfway through, one server is stopped. A write
 * that gets no reply is repeated at the other with the same key, as the app would behind a load balancer.
 */
export async function writeThroughStop(
    [doomed, survivor]: [IDeployedServer, IDeployedServer],
    signal: NodeJS.Signals,
    clients: (ISignedUp & { freeAt: string })[],
): Promise<IFailover> {
    const tally: IFailover = { byDoomed: 0, bySurvivor: 0, lost: 0, doubled: 0 };
    const halfway = (clients.length * MESSAGES_EACH) / 2;

    async function visit(client: (typeof clients)[number], place: number): Promise<void> {
        const apis = { byDoomed: doomed.as(client), bySurvivor: survivor.as(client) };
        const reader = apis.bySurvivor;
        const threadId = (await reader.listThreads()).items.find(({ kind }) => kind === 'provider')?.id ?? '';
        const query = { threadId, limit: MAX_PAGE_SIZE };
        const stored = async (): Promise<string[]> =>
            (
                await Promise.all([reader.listMessages({ query }), reader.listAppointments(), reader.listPayments()])
            ).flatMap(({ items }) => items.map(({ id }) => id));
        const expected = await stored();

        async function write(api: TApi, turn: number, key: string): Promise<string[]> {
            if (turn !== place % MESSAGES_EACH)
                return [(await api.sendMessage({ key, body: { threadId, text: `Note ${turn}` } })).id];
            const booked = await api.bookAppointment({ key, body: { type: 'therapy50', startAt: client.freeAt } });
            return [booked.id, String(booked.paymentId)];
        }

        for (let turn = 0; turn <= MESSAGES_EACH; turn++) {
            const key = randomUUID();
            const attempt = async (at: keyof typeof apis): Promise<void> => {
                expected.push(...(await write(apis[at], turn, key)));
                tally[at]++;
                if (tally.byDoomed + tally.bySurvivor === halfway) void doomed.stop(signal);
            };
            await attempt((turn + Math.floor(place / 2)) % 2 ? 'byDoomed' : 'bySurvivor').catch((error: unknown) => {
                if (!isAxiosError(error)) throw error;
                return attempt('bySurvivor');
            });
        }

        const found = await stored();
        tally.lost += expected.filter((id) => !found.includes(id)).length;
        tally.doubled += found.filter((id) => !expected.includes(id)).length;
    }

    await Promise.all(clients.map(visit));
    return tally;
}
