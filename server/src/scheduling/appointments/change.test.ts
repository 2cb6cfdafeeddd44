import { DAY } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { book, bookedPractice, feb, join, slotsOn } from '@leeward/test/support/scheduling';
import { describe, expect, test } from 'vitest';

const clinic = await openClinic();

const DEADLINE = Date.parse(feb(8)) - DAY;

describe('moving', () => {
    test('exactly 24 hours ahead carries the copay over, and frees the old time', async () => {
        const { client, appointment, params } = await bookedPractice(clinic);
        await clinic.setClock(DEADLINE);

        const moved = await client.moveAppointment({ params, body: { startAt: feb(10), shownChargeCents: 0 } });

        expect(moved).toEqual({ ...appointment, startAt: feb(10) });
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });
        expect(await slotsOn(client, 8)).toContain(feb(8));
        expect(await slotsOn(client, 10)).not.toContain(feb(10));
    });

    test('works at the cap, and into the appointment’s own time', async () => {
        const { client, params } = await bookedPractice(clinic);
        for (const day of [9, 10, 11]) await book(client, feb(day));

        const { slots } = await client.listSlots({
            query: { type: 'therapy50', date: '2027-02-08', moving: params.id },
        });

        expect(slots[1]).toBe(feb(8, '09:15'));
        expect((await client.moveAppointment({ params, body: { startAt: slots[1] } })).startAt).toBe(feb(8, '09:15'));
    });

    test('late keeps the old copay and charges a new one, which alone is refunded by an early cancel', async () => {
        const { client, params } = await bookedPractice(clinic);
        await clinic.setClock(DEADLINE + 1);
        const move = (shownChargeCents) =>
            client.moveAppointment({ params, body: { startAt: feb(12), shownChargeCents } });

        expect(await outcomeOf(move(0))).toBe('409 terms_changed');
        expect(await move(2500)).toEqual(await move(2500));
        await client.cancelAppointment({ params, body: { shownRefundCents: 2500 } });

        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents: 2500 });
        const { history } = await client.getAppointmentActivity({ params });
        expect(history.map(({ kind }) => kind).reverse()).toEqual([
            'booked',
            'charged',
            'moved',
            'charged',
            'cancelled',
            'refund_issued',
        ]);
    });

    test('that fails leaves the old time standing', async () => {
        const { provider, client, appointment, params } = await bookedPractice(clinic);
        await book(await clinic.client(provider), feb(10));
        await clinic.setClock(DEADLINE + 1);
        clinic.setFaults({ gateway: { mode: 'decline' } });
        const moveTo = (startAt) => outcomeOf(client.moveAppointment({ params, body: { startAt } }));

        expect(await moveTo(feb(10, '09:30'))).toBe('409 slot_taken');
        expect(await moveTo(feb(13))).toBe('422 slot_not_offered');
        expect(await moveTo(feb(11))).toBe('402 card_declined');
        expect(await client.getAppointment({ params })).toEqual(appointment);
        expect(await slotsOn(client, 11)).toContain(feb(11));
    });

    test('forgets a join made just before the old start', async () => {
        const { client, appointment, params } = await bookedPractice(clinic);
        await clinic.setClock(feb(8, '08:55'));
        await join(clinic, appointment, 'provider');

        expect((await client.moveAppointment({ params, body: { startAt: feb(12) } })).providerJoined).toBe(false);
    });
});

describe('cancelling', () => {
    test.each([
        [DEADLINE, 2500],
        [DEADLINE + 1, 0],
    ])('at %i refunds %i, once however often it is sent', async (now, refundedCents) => {
        const { client, params } = await bookedPractice(clinic);
        await clinic.setClock(now);

        const [first, second] = await Promise.all([
            client.cancelAppointment({ params }),
            client.cancelAppointment({ params }),
        ]);

        expect(first).toMatchObject({ status: 'cancelled_client', cancelledAt: new Date(now).toISOString() });
        expect(second).toEqual(first);
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents });
    });

    test('does nothing when the deadline passed while the dialog was open', async () => {
        const { client, params } = await bookedPractice(clinic);
        await clinic.setClock(DEADLINE + 1);

        expect(await outcomeOf(client.cancelAppointment({ params, body: { shownRefundCents: 2500 } }))).toBe(
            '409 terms_changed',
        );
        expect((await client.getAppointment({ params })).status).toBe('scheduled');
    });

    test('after the start is the provider’s alone, always refunds, and is final', async () => {
        const { provider, client, params } = await bookedPractice(clinic);
        await clinic.setClock(feb(8));

        expect(await outcomeOf(client.cancelAppointment({ params }))).toBe('409 already_started');
        expect((await provider.cancelAppointment({ params })).status).toBe('cancelled_provider');
        expect(await outcomeOf(client.moveAppointment({ params, body: { startAt: feb(12) } }))).toBe(
            '409 appointment_closed',
        );
        await clinic.advance(DAY);
        expect((await client.getAppointment({ params })).status).toBe('cancelled_provider');
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });
    });

    test('a sick day cancels what it leaves outside the hours, all or none, with one note', async () => {
        const { provider, client, params } = await bookedPractice(clinic);
        const second = await book(await clinic.client(provider), feb(8, '14:00'));
        await book(client, feb(9));
        const strangers = (await bookedPractice(clinic)).params.id;

        const hours = {
            ...(await provider.getAvailability()),
            exceptions: [{ date: '2027-02-08', unavailable: true }],
        };
        const appointmentIds = (await provider.setAvailability({ body: hours })).outside.map(({ id }) => id);
        expect(appointmentIds).toEqual([params.id, second.id]);
        expect(
            await outcomeOf(provider.cancelAppointments({ body: { appointmentIds: [...appointmentIds, strangers] } })),
        ).toBe('404 not_found');
        expect((await provider.getAvailability()).outside).toHaveLength(2);

        await provider.cancelAppointments({ body: { appointmentIds, note: 'I’m unwell, sorry.' } });
        expect((await provider.getAvailability()).outside).toEqual([]);
        expect((await client.getAppointmentActivity({ params })).history[1]).toMatchObject({
            kind: 'cancelled',
            actor: 'provider',
            note: 'I’m unwell, sorry.',
        });
    });
});

describe('a proposal', () => {
    async function proposed(proposedStartAt = feb(9)) {
        const practice = await bookedPractice(clinic);
        return {
            ...practice,
            proposal: await practice.provider.proposeTime({ params: practice.params, body: { proposedStartAt } }),
        };
    }

    test('holds both times, and counts once towards the cap', async () => {
        const { provider, client, params, proposal } = await proposed();

        expect(await client.getAppointment({ params })).toMatchObject({ status: 'reschedule_proposed', proposal });
        expect(await outcomeOf(book(client, feb(8)))).toBe('409 slot_taken');
        expect(await outcomeOf(book(client, feb(9)))).toBe('409 slot_taken');
        expect(await outcomeOf(provider.proposeTime({ params, body: { proposedStartAt: feb(15) } }))).toBe(
            '409 proposal_pending',
        );
        for (const day of [10, 11, 12]) expect(await outcomeOf(book(client, feb(day)))).toBe('ok');
    });

    test.each([
        [feb(1, '08:45'), '422 slot_too_soon'],
        [feb(1, '09:00'), 'ok'],
        [feb(6, '23:45'), 'ok'],
        [feb(8, '09:15'), 'ok'],
        [feb(8, '09:00'), '422 proposal_same_time'],
        [feb(9, '09:10'), '422 slot_not_offered'],
        ['2027-04-02T12:15:00Z', '422 slot_too_far'],
    ])('for %s: %s', async (startAt, expected) => {
        expect(await outcomeOf(proposed(startAt))).toBe(expected);
    });

    test.each([
        ['acceptProposal', feb(8, '14:00'), feb(8)],
        ['declineProposal', feb(8), feb(8, '14:00')],
    ])('%s inside 24 hours costs nothing, and can be repeated', async (answer, startAt, freed) => {
        const { provider, client, params, proposal } = await proposed(feb(8, '14:00'));
        await clinic.setClock(feb(8, '06:59'));
        const send = () => client[answer]({ params: proposal, body: { clientNote: ' Thanks 🙂 ' } });

        expect(await send()).toMatchObject({ status: 'scheduled', startAt, proposal: null });
        expect((await send()).startAt).toBe(startAt);
        expect((await provider.getAppointmentActivity({ params })).history.map(({ note }) => note)).toEqual([
            'Thanks 🙂',
            null,
            null,
            null,
        ]);
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });
        expect((await clinic.appointment(client, freed)).startAt).toBe(freed);
    });

    test.each([
        [feb(12), feb(8, '07:00')],
        [feb(4), feb(4)],
    ])('for %s expires at exactly %s, even if no job has run', async (startAt, expiresAt) => {
        const { provider, client, appointment, params, proposal } = await proposed(startAt);
        await clinic.setClock(Date.parse(expiresAt) - 1);
        expect((await client.getAppointment({ params })).status).toBe('reschedule_proposed');

        clinic.standIn.clock.hold(Date.parse(expiresAt));
        expect((await clinic.appointment(await clinic.client(provider), startAt)).startAt).toBe(startAt);
        expect(await outcomeOf(client.acceptProposal({ params: proposal }))).toBe('409 proposal_closed');
        expect((await client.listAppointments()).items).toEqual([appointment]);
        expect((await client.getAppointmentActivity({ params })).history[0]).toMatchObject({
            kind: 'proposal_expired',
            at: expiresAt,
        });
    });

    test.each([
        ['withdrawing it', ({ provider, proposal }) => provider.withdrawProposal({ params: proposal })],
        ['cancelling', ({ client, params }) => client.cancelAppointment({ params })],
        ['moving', ({ client, params }) => client.moveAppointment({ params, body: { startAt: feb(11) } })],
    ])('is closed by %s, and its time is free again', async (_name, act) => {
        const scene = await proposed();

        expect((await act(scene)).proposal).toBeNull();
        expect(await outcomeOf(scene.client.acceptProposal({ params: scene.proposal }))).toBe('409 proposal_closed');
        expect(await slotsOn(scene.client, 9)).toContain(feb(9));
    });
});
