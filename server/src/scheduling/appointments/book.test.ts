import { AROUND_THE_CLOCK } from '@leeward/core/scheduling/hours';
import { DAY, MINUTE, toIso } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic, START } from '@leeward/test/support/clinic';
import { book, bookedPractice, feb, practice, slotsOn } from '@leeward/test/support/scheduling';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { clientProfiles } from '@/accounts/tables';

const clinic = await openClinic();

const changeCare = (client, changes) =>
    clinic.context.db.update(clientProfiles).set(changes).where(eq(clientProfiles.userId, client.id));

test('a booking is charged once, takes its time, and shows to both people', async () => {
    const { provider, client } = await practice(clinic);

    const booked = await book(client, '2027-02-08T10:00:00-05:00');

    expect(booked).toMatchObject({
        startAt: feb(8, '10:00'),
        durationMin: 50,
        status: 'scheduled',
        copayCents: 2500,
        providerId: provider.id,
    });
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });
    expect((await slotsOn(await clinic.client(provider), 8)).slice(0, 2)).toEqual([feb(8), feb(8, '11:00')]);
    expect(await provider.listAppointments()).toEqual({ items: [booked], nextCursor: null });
});

test.each([
    [DAY - 15 * MINUTE, '422 slot_too_soon'],
    [DAY, 'ok'],
    [2 * DAY + 5 * MINUTE, '422 slot_not_offered'],
    [2 * DAY + 1, '422 slot_not_offered'],
    [60 * DAY, 'ok'],
    [60 * DAY + 15 * MINUTE, '422 slot_too_far'],
])('booking %i ms ahead: %s', async (ahead, expected) => {
    const { client } = await practice(clinic, AROUND_THE_CLOCK);

    expect(await outcomeOf(book(client, toIso(START + ahead)))).toBe(expected);
    expect((await clinic.gatewayTotals(client)).chargedCents).toBe(expected === 'ok' ? 2500 : 0);
});

test('a fifth future appointment is refused until one is cancelled or has started', async () => {
    const { client } = await practice(clinic);
    for (const day of [8, 9, 10]) await book(client, feb(day));
    const fourth = await book(client, feb(11));

    await expect(book(client, feb(12))).rejects.toThrow('You already have 4 appointments coming up.');
    await client.cancelAppointment({ params: fourth });
    await book(client, feb(12));
    expect(await outcomeOf(book(client, feb(15)))).toBe('409 too_many_appointments');
    await clinic.setClock(feb(8));
    expect(await outcomeOf(book(client, feb(15)))).toBe('ok');
});

test('the same key gives the first booking, at once or later, and refuses another body', async () => {
    const { provider, client } = await practice(clinic);

    const taps = await Promise.all([1, 2, 3].map(() => book(client, feb(8), 'tap')));

    expect([...taps, await book(client, feb(8), 'tap')]).toEqual(Array(4).fill(taps[0]));
    expect(await outcomeOf(book(client, feb(9), 'tap'))).toBe('422 idempotency_key_reused');
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });
    expect(await outcomeOf(book(await clinic.client(provider), feb(8), 'tap'))).toBe('409 slot_taken');
});

test('a retry after a lost reply finds the booking made', async () => {
    const { client } = await practice(clinic);
    clinic.setFaults({ api: { mode: 'drop-reply', path: '/appointments', times: 1 } });

    await expect(book(client, feb(8), 'retry')).rejects.toThrow('socket hang up');
    const booked = await book(client, feb(8), 'retry');

    expect((await client.listAppointments()).items).toEqual([booked]);
    expect((await clinic.gatewayTotals(client)).chargedCents).toBe(2500);
});

test('nothing happens when the price is not the one that was shown', async () => {
    const { client } = await practice(clinic);
    await changeCare(client, { copayCents: 4050 });

    const booking = client.bookAppointment({ body: { type: 'checkin25', startAt: feb(8), shownChargeCents: 1500 } });

    await expect(booking).rejects.toThrow('The amount is now $40.50.');
    expect((await client.listPayments()).items).toEqual([]);
    expect(await slotsOn(client, 8)).toContain(feb(8));
});

test('a price of zero calls no gateway, and self-pay has its own price', async () => {
    const { client } = await practice(clinic);
    await changeCare(client, { copayCents: 0 });
    clinic.setFaults({ gateway: { mode: 'refuse' } });
    expect(await book(client, feb(8))).toMatchObject({ copayCents: 0, paymentId: null });

    clinic.setFaults({});
    await changeCare(client, { paymentMode: 'self_pay' });
    expect((await book(client, feb(9))).copayCents).toBe(14000);
});

test.each([
    [{ assignedProviderId: null }, 'no_provider'],
    [{ dischargedAt: START }, 'discharged'],
    [{ state: 'TX' }, 'state_not_covered'],
])('%j stops booking, and says why', async (changes, code) => {
    const { client } = await practice(clinic);
    await changeCare(client, changes);

    expect(await outcomeOf(book(client, feb(8)))).toBe(`409 ${code}`);
    expect(await outcomeOf(slotsOn(client, 8))).toBe(`409 ${code}`);
    expect((await client.getMe()).bookingBlock).toBe(code);
});

test('a client is never in two places, even with two providers', async () => {
    const { client } = await practice(clinic);
    await book(client, feb(8));
    await changeCare(client, { assignedProviderId: (await practice(clinic)).provider.id });

    expect((await slotsOn(client, 8))[0]).toBe(feb(8, '10:00'));
    await expect(clinic.appointment(client, feb(8, '09:45'))).rejects.toMatchObject({ code: 'slot_taken' });
});

test('the database refuses an overlap that skips the rules, and allows sessions that only touch', async () => {
    const { provider, client } = await practice(clinic);
    const other = await clinic.client(provider);
    await book(client, feb(8));

    await expect(clinic.appointment(other, feb(8, '09:49'))).rejects.toMatchObject({ code: 'slot_taken' });
    expect((await clinic.appointment(other, feb(8, '09:50'))).status).toBe('scheduled');
});

test('a proposal that has expired takes no place among the four, even while its job is late', async () => {
    const { provider, client, params } = await bookedPractice(clinic);
    for (const day of [10, 11, 12]) await book(client, feb(day));
    await provider.proposeTime({ params, body: { proposedStartAt: feb(16) } });

    clinic.standIn.clock.hold(Date.parse(feb(8)));

    expect(await outcomeOf(book(client, feb(15)))).toBe('ok');
});
