import { AROUND_THE_CLOCK, NO_HOURS } from '@leeward/core/scheduling/hours';
import { DAY, HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { outcomeOf } from '../support/api';
import { openDeployment, signUp } from '../support/deployment';
import { openEventStream } from '../support/events';
import { book } from '../support/scheduling';

const deployment = await openDeployment();
const servers = await Promise.all([deployment.serve(), deployment.serve()]);
const [east, west] = servers;

const ROUNDS = 12;
const FIRST_START = Math.ceil(Date.now() / DAY) * DAY + 5 * DAY;
const hour = (n) => toIso(FIRST_START + n * HOUR);
const eventually = (check) => vi.waitFor(check, 120_000);
const totalsOf = ({ id }) => deployment.world.gateway.totalsFor(id);

async function practiceOf(size) {
    const people = await deployment.inside(async (context) => {
        const provider = await signUp(context, { role: 'provider' });
        return {
            provider,
            clients: await Promise.all(
                Array.from({ length: size }, () => signUp(context, { role: 'client', providerId: provider.id })),
            ),
        };
    });
    await east.as(people.provider).setAvailability({ body: AROUND_THE_CLOCK });
    return people;
}

test('200 clients racing for overlapping times on two servers give no overlap', async () => {
    const { provider, clients } = await practiceOf(200);

    const outcomes = await Promise.all(
        clients.map((client, n) =>
            outcomeOf(book(servers[n % 2].as(client), toIso(FIRST_START + (n % 23) * 15 * MINUTE))),
        ),
    );

    const starts = (await east.as(provider).listAppointments()).items.map(({ startAt }) => Date.parse(startAt));
    expect(new Set(outcomes)).toEqual(new Set(['ok', '409 slot_taken']));
    expect(starts).toHaveLength(outcomes.filter((outcome) => outcome === 'ok').length);
    expect(starts.filter((start, n) => start < starts[n - 1] + 50 * MINUTE)).toEqual([]);
    expect(clients.map((client) => totalsOf(client).chargedCents)).toEqual(
        outcomes.map((outcome) => (outcome === 'ok' ? 2500 : 0)),
    );
});

test('one client racing for 20 times ends with 4', async () => {
    const [client] = (await practiceOf(1)).clients;

    const outcomes = await Promise.all(
        Array.from({ length: 20 }, (_, n) => outcomeOf(book(servers[n % 2].as(client), hour(n)))),
    );

    expect(outcomes.sort()).toEqual([...Array(16).fill('409 too_many_appointments'), ...Array(4).fill('ok')]);
    expect((await west.as(client).listAppointments()).items).toHaveLength(4);
    expect(totalsOf(client).chargedCents).toBe(4 * 2500);
});

test('one key sent to both servers at once books once', async () => {
    const [client] = (await practiceOf(1)).clients;

    const replies = await Promise.all(
        Array.from({ length: 10 }, (_, n) => book(servers[n % 2].as(client), hour(0), 'tap')),
    );

    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(totalsOf(client).chargedCents).toBe(2500);
});

test.each([
    [
        'a move',
        '409 appointment_closed',
        async (client, _provider, params, startAt) => () => client.moveAppointment({ params, body: { startAt } }),
    ],
    [
        'an accept',
        '409 proposal_closed',
        async (client, provider, params, proposedStartAt) => {
            const proposal = await provider.proposeTime({ params, body: { proposedStartAt } });
            return () => client.acceptProposal({ params: proposal });
        },
    ],
])('a cancel racing %s ends cancelled and refunded, with both times free', async (_name, refusal, prepareRival) => {
    const { provider, clients } = await practiceOf(ROUNDS);
    const freeTimes = () =>
        east.as(provider).listSlots({ query: { type: 'therapy50', date: hour(-24).slice(0, 10), days: 4 } });
    const freeAtFirst = await freeTimes();

    for (const [n, client] of clients.entries()) {
        const params = await book(east.as(client), hour(2 * n));
        const rival = await prepareRival(west.as(client), west.as(provider), params, hour(2 * n + 1));
        const cancel = () => east.as(n % 3 ? client : provider).cancelAppointment({ params });

        const outcomes = await Promise.all(
            (n % 2 ? [cancel, rival] : [rival, cancel]).map((send) => outcomeOf(send())),
        );

        expect([`${refusal},ok`, 'ok,ok']).toContain(outcomes.sort().join());
        expect(await west.as(client).getAppointment({ params })).toMatchObject({
            status: expect.stringMatching(/^cancelled/),
            proposal: null,
        });
        await eventually(() => expect(totalsOf(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 }));
    }
    expect(await freeTimes()).toEqual(freeAtFirst);
});

test('a booking racing a change of hours is refused, or stands and is shown as outside them', async () => {
    const { provider, clients } = await practiceOf(ROUNDS);

    for (const [n, client] of clients.entries()) {
        await west.as(provider).setAvailability({ body: AROUND_THE_CLOCK });
        const [outcome] = await Promise.all([
            outcomeOf(book(east.as(client), hour(n))),
            west.as(provider).setAvailability({ body: NO_HOURS }),
        ]);

        const isOutside = (await west.as(provider).getAvailability()).outside.some(
            ({ clientId }) => clientId === client.id,
        );
        expect([
            ['ok', true, 2500],
            ['422 slot_not_offered', false, 0],
        ]).toContainEqual([outcome, isOutside, totalsOf(client).chargedCents]);
    }
});

test('events cross servers, and a stream ends to catch up after the database connection was lost', async () => {
    const { provider, clients } = await practiceOf(1);
    const before = await openEventStream(west.as(provider));

    await deployment.inside(({ db }) =>
        db.execute(
            sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'`,
        ),
    );
    await before.ended;

    const after = await openEventStream(west.as(provider));
    const { id } = await book(east.as(clients[0]), hour(0));
    await eventually(() => expect(after.events).toContainEqual(expect.objectContaining({ topic: 'appointments', id })));
});
