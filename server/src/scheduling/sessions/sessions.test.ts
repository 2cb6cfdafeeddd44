import { DAY } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { bookedPractice, feb, join } from '@leeward/test/support/scheduling';
import { expect, test } from 'vitest';

const clinic = await openClinic();

const COMPLETION = feb(8, '10:05');

async function sessionJoinedBy(...roles) {
    const practice = await bookedPractice(clinic);
    await clinic.setClock(feb(8, '09:15'));
    for (const role of roles) await join(clinic, practice.appointment, role);
    return practice;
}

test.each([
    [['client', 'provider'], 0],
    [['client'], 2500],
])('the clock completes a session joined by %j at the exact instant, and refunds %i', async (roles, refundedCents) => {
    const { client, params } = await sessionJoinedBy(...roles);
    await clinic.setClock(Date.parse(COMPLETION) - 1);
    expect((await client.getAppointment({ params })).status).toBe('scheduled');

    await clinic.setClock(COMPLETION);

    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents });
    expect(await client.getAppointment({ params })).toMatchObject({ status: 'completed', completedAt: COMPLETION });
});

test('a read days later dates the completion by the rule, not by the read', async () => {
    const { provider } = await bookedPractice(clinic);
    clinic.standIn.clock.hold(Date.parse(feb(12)));

    expect((await provider.listAppointments()).items).toMatchObject([{ status: 'completed', completedAt: COMPLETION }]);
});

test('only a provider who has joined can end the session', async () => {
    const { provider, appointment, params } = await sessionJoinedBy('client');
    expect(await outcomeOf(provider.endSession({ params }))).toBe('409 not_joined');

    await join(clinic, appointment, 'provider');

    expect(await provider.endSession({ params })).toMatchObject({
        status: 'completed',
        completedAt: feb(8, '09:15'),
        completedBy: 'provider',
    });
    expect(await outcomeOf(provider.cancelAppointment({ params }))).toBe('409 appointment_closed');
});

test('a call that outlived the clock’s completion can still be ended', async () => {
    const { provider, params } = await sessionJoinedBy('client', 'provider');
    await clinic.setClock(feb(8, '10:20'));

    expect(await provider.endSession({ params })).toMatchObject({ status: 'completed', completedAt: COMPLETION });
});

test.each([
    [['provider'], feb(8, '09:15'), 0],
    [['provider'], feb(15, '10:05'), 0],
    [[], feb(8, '09:15'), 2500],
    [[], feb(9), 2500],
])(
    'a no-show, joined by %j and marked at %s, refunds %i and outlasts the clock',
    async (roles, markedAt, refundedCents) => {
        const { provider, client, params } = await sessionJoinedBy(...roles);
        await clinic.setClock(markedAt);

        await provider.markNoShow({ params });
        await clinic.advance(DAY);

        expect((await client.getAppointment({ params })).status).toBe('no_show');
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents });
    },
);

test('a client who joined is never a no-show', async () => {
    const { provider, params } = await sessionJoinedBy('client');

    expect(await outcomeOf(provider.markNoShow({ params }))).toBe('409 client_joined');
});

test('a session is rated once, up to 14 days after its completion, and the provider can read it', async () => {
    const { provider, client, params } = await sessionJoinedBy('client', 'provider');
    const rate = (stars, key) =>
        client.rateSession({ body: { appointmentId: params.id, stars, comment: '<b>Kind</b> & clear' }, key });
    expect(await outcomeOf(rate(4))).toBe('409 not_completed');

    await clinic.setClock(Date.parse(COMPLETION) + 14 * DAY + 1);
    expect(await outcomeOf(rate(4))).toBe('409 rating_too_late');

    await clinic.advance(-1);
    expect(await outcomeOf(rate(6))).toBe('400 invalid_request');
    const rating = await rate(4, 'tap');
    expect(await rate(4, 'tap')).toEqual(rating);
    expect(await outcomeOf(rate(5))).toBe('409 already_rated');
    expect((await provider.getAppointmentActivity({ params })).rating).toMatchObject({
        stars: 4,
        comment: '<b>Kind</b> & clear',
    });
});
