import { HOUR, MINUTE } from '@leeward/core/time/units';
import { TEST_CARDS } from '@leeward/dev/cardGateway';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { book, bookedPractice, feb, join, practice, slotsOn } from '@leeward/test/support/scheduling';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { cards } from '@/payments/tables';

const summaryOf = async (client) => (await client.listPayments()).items.map(({ kind, status }) => `${kind} ${status}`);

describe('with a gateway', async () => {
    const clinic = await openClinic();

    test('a client with no card is asked for one, and a declined card frees the slot at once', async () => {
        const { client } = await practice(clinic);
        const { cardTokenUrl } = await client.getBilling();
        const enterCard = async (number) => {
            const { data } = await clinic.anyone.http.post(cardTokenUrl, {
                number,
                expMonth: 4,
                expYear: 2031,
                cvc: '123',
            });
            return client.saveCard({ body: data });
        };
        await clinic.context.db.delete(cards).where(eq(cards.clientId, client.id));
        expect(await outcomeOf(book(client, feb(8)))).toBe('402 card_required');

        await enterCard(TEST_CARDS.declined);
        expect(await outcomeOf(book(client, feb(8), 'first'))).toBe('402 card_declined');
        expect(await slotsOn(client, 8)).toContain(feb(8));
        expect((await client.listAppointments()).items).toEqual([]);

        expect((await enterCard(TEST_CARDS.working)).card).toEqual({
            brand: 'Visa',
            last4: '4242',
            expMonth: 4,
            expYear: 2031,
        });
        expect(await outcomeOf(book(client, feb(8), 'first'))).toBe('402 card_declined');
        expect(await outcomeOf(book(client, feb(8), 'second'))).toBe('ok');
        expect(await summaryOf(client)).toEqual(['charge succeeded', 'charge declined']);
    });

    test.each(['drop', 'drop-reply', 'refuse'])(
        'after a gateway %s, the time is held, then booked and charged once',
        async (mode) => {
            const { provider, client } = await practice(clinic);
            clinic.setFaults({ gateway: { mode } });

            expect(await outcomeOf(book(client, feb(8), 'tap'))).toBe('503 payment_pending');
            expect(await outcomeOf(book(client, feb(8), 'tap'))).toBe('503 payment_pending');
            await clinic.advance(HOUR);
            expect(await slotsOn(await clinic.client(provider), 8)).not.toContain(feb(8));
            expect((await client.listAppointments()).items).toEqual([]);

            clinic.setFaults({});
            await clinic.advance(HOUR);
            expect((await client.listAppointments()).items).toEqual([await book(client, feb(8), 'tap')]);
            expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 0 });
        },
    );

    test('bookings that are being paid for count towards the cap, until they are declined and the client told', async () => {
        const { client } = await practice(clinic);
        clinic.setFaults({ gateway: { mode: 'drop' } });
        for (const day of [8, 9, 10, 11]) await outcomeOf(book(client, feb(day)));
        expect(await outcomeOf(book(client, feb(12)))).toBe('409 too_many_appointments');

        clinic.setFaults({ gateway: { mode: 'decline', times: 4 } });
        await clinic.advance(MINUTE);

        expect(await clinic.mailTo(client.email)).toMatchObject(Array(4).fill({ subject: 'That time was not booked' }));
        expect(await outcomeOf(book(client, feb(8)))).toBe('ok');
        expect((await clinic.gatewayTotals(client)).chargedCents).toBe(2500);
    });

    async function lateMovePending() {
        const scene = await bookedPractice(clinic);
        const move = () =>
            outcomeOf(scene.client.moveAppointment({ params: scene.params, body: { startAt: feb(12) }, key: 'move' }));
        await clinic.setClock(feb(8, '06:00'));
        clinic.setFaults({ gateway: { mode: 'drop-reply' } });
        expect(await move()).toBe('503 payment_pending');
        return { ...scene, move };
    }

    test('while a late move is being paid for, any other change of time gets 409', async () => {
        const { provider, client, params, move } = await lateMovePending();

        expect(await outcomeOf(client.moveAppointment({ params, body: { startAt: feb(11) } }))).toBe(
            '409 change_in_progress',
        );
        expect(await outcomeOf(provider.proposeTime({ params, body: { proposedStartAt: feb(9) } }))).toBe(
            '409 change_in_progress',
        );

        clinic.setFaults({});
        expect(await move()).toBe('ok');
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents: 0 });
    });

    test('a late move that is confirmed after the session took place is refunded, and revives nothing', async () => {
        const { client, appointment, params, move } = await lateMovePending();
        await clinic.setClock(feb(8));
        await join(clinic, appointment, 'provider');

        clinic.setFaults({});
        await clinic.setClock(feb(8, '11:00'));

        expect(await move()).toBe('409 move_lapsed');
        expect(await client.getAppointment({ params })).toMatchObject({ status: 'completed', startAt: feb(8) });
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents: 2500 });
        expect(await slotsOn(client, 12)).toContain(feb(12));
    });

    test.each([
        ['completed', 5000, () => clinic.setClock(feb(8, '11:00'))],
        ['cancelled_client', 2500, ({ client, params }) => client.cancelAppointment({ params })],
        ['cancelled_provider', 5000, ({ provider, params }) => provider.cancelAppointment({ params })],
    ])(
        'a late move is refunded if the session was %s before the gateway answered',
        async (status, refundedCents, close) => {
            const scene = await lateMovePending();
            const { client, params } = scene;
            await close(scene);

            clinic.setFaults({});
            await clinic.advance(HOUR);

            expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents });
            expect(await scene.move()).toBe('409 move_lapsed');
            expect(await client.getAppointment({ params })).toMatchObject({ status, startAt: feb(8) });
            expect(await slotsOn(client, 12)).toContain(feb(12));
        },
    );

    test.each(['refuse', 'drop-reply'])(
        'a cancel succeeds through a gateway %s, and its refund is retried at least hourly',
        async (mode) => {
            const { client, params } = await bookedPractice(clinic);
            clinic.setFaults({ gateway: { mode } });

            expect((await client.cancelAppointment({ params })).status).toBe('cancelled_client');
            for (let hours = 0; hours < 15; hours++) await clinic.advance(HOUR);
            expect(await summaryOf(client)).toEqual(['refund pending', 'charge succeeded']);

            clinic.setFaults({});
            await clinic.advance(HOUR);
            expect(await summaryOf(client)).toEqual(['refund succeeded', 'charge succeeded']);
            expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });
        },
    );

    test.each(['provider', 'operator'])('the %s can refund a kept charge, once, with a reason', async (actor) => {
        const { provider, client, appointment, params } = await bookedPractice(clinic);
        const route = actor === 'provider' ? provider.refundCharge : clinic.operator.refundChargeAsOperator;
        const refund = (reason) => outcomeOf(route({ params: { id: appointment.paymentId }, body: { reason } }));
        expect(await refund('Still to come')).toBe('409 not_refundable');

        await clinic.setClock(feb(8, '06:00'));
        await client.cancelAppointment({ params });
        expect((await provider.getAppointmentActivity({ params })).payments).toMatchObject([
            { isRefundable: true, card: null },
        ]);
        expect(await refund('  ')).toBe('400 invalid_request');

        expect((await Promise.all([refund('Storm'), refund('Storm')])).sort()).toEqual(['409 not_refundable', 'ok']);
        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });
        expect((await provider.getAppointmentActivity({ params })).history[0]).toMatchObject({
            kind: 'refund_issued',
            actor,
            note: 'Storm',
        });
    });
});

describe('with no gateway', async () => {
    const clinic = await openClinic({ LEEWARD_GATEWAY_URL: '', LEEWARD_GATEWAY_KEY: '' });

    test('charges and refunds go on the client’s account, and no card is mentioned or taken', async () => {
        const { client, params } = await bookedPractice(clinic);
        await client.cancelAppointment({ params });

        expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 0, refundedCents: 0 });
        expect(await client.getBilling()).toMatchObject({ method: 'clinic', card: null, cardTokenUrl: null });
        const firstPage = await client.listPayments({ query: { limit: 1 } });
        expect(firstPage.items).toMatchObject([{ kind: 'refund', method: 'clinic', card: null, status: 'succeeded' }]);
        expect(await client.listPayments({ query: { cursor: firstPage.nextCursor } })).toMatchObject({
            items: [{ kind: 'charge' }],
            nextCursor: null,
        });
    });
});
