import { MINUTE } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { openEventStream } from '@leeward/test/support/events';
import { ANSWERS, fillIntake, newcomer } from '@leeward/test/support/intake';
import { book, bookedPractice, feb, OFFICE_HOURS, practice, slotsOn } from '@leeward/test/support/scheduling';
import { expect, test } from 'vitest';

const clinic = await openClinic();
const { operator } = clinic;

const fileOf = ({ id }) => operator.getClientFile({ params: { id } });
const assign = ({ id }, provider) => operator.assignClient({ params: { id }, body: { providerId: provider.id } });
const reassign = ({ id }, provider, shownAppointmentIds) =>
    operator.reassignClient({ params: { id }, body: { providerId: provider.id, shownAppointmentIds } });
const discharge = ({ id }, shownAppointmentIds) =>
    operator.dischargeClient({ params: { id }, body: { shownAppointmentIds } });
const subjectsTo = async ({ email }) => (await clinic.mailTo(email)).map(({ subject }) => subject);
const waitingIds = async () =>
    (await operator.listClientsAsOperator({ query: { scope: 'waiting' } })).items.map(({ id }) => id);

async function providerIn(...licensedStates) {
    const provider = await clinic.provider({ hours: OFFICE_HOURS });
    await operator.changeProvider({ params: provider, body: { licensedStates } });
    return provider;
}

test('a finished intake waits for a licensed provider, and then both people are told, once', async () => {
    const provider = await providerIn('NY');
    const client = await newcomer(clinic);
    expect(await outcomeOf(assign(client, provider))).toBe('409 intake_not_submitted');
    expect(await waitingIds()).not.toContain(client.id);

    await fillIntake(client);
    expect(await waitingIds()).toContain(client.id);
    await expect(assign(client, await providerIn('TX'))).rejects.toThrow('isn’t licensed in New York');
    expect(await outcomeOf(assign(client, client))).toBe('404 not_found');
    expect(await outcomeOf(reassign(client, provider))).toBe('409 not_assigned');

    const stream = await openEventStream(client);
    await assign(client, provider);
    expect(await assign(client, provider)).toMatchObject({ standing: 'in_care', provider: { id: provider.id } });
    await stream.ended;

    expect(stream.events).toContainEqual({ topic: 'me' });
    expect(await client.getMe()).toMatchObject({ intakeStatus: 'complete', bookingBlock: null });
    expect(await waitingIds()).not.toContain(client.id);
    expect(await subjectsTo(client)).toEqual(['You’ve been matched']);
    expect(await subjectsTo(provider)).toEqual(['You have a new client']);
    expect(JSON.stringify(await clinic.mailTo(provider.email))).not.toContain('Noor');
    expect(await outcomeOf(assign(client, await providerIn('NY')))).toBe('409 already_assigned');
});

test('the waiting list goes by when intake was sent, a page at a time, and takes in those who moved away', async () => {
    const [provider, texan] = [await providerIn('NY'), await providerIn('TX')];
    const [second, first] = [await newcomer(clinic), await newcomer(clinic)];
    await fillIntake(first);
    await assign(first, provider);
    await clinic.advance(MINUTE);
    await fillIntake(second);
    await first.savePersonalDetails({ body: { ...ANSWERS.personal, state: 'TX' } });

    const query = { scope: 'waiting', limit: 1 };
    const page = await operator.listClientsAsOperator({ query });
    expect(page.items).toMatchObject([{ id: first.id, standing: 'state_not_covered' }]);
    expect(await operator.listClientsAsOperator({ query: { ...query, cursor: page.nextCursor } })).toMatchObject({
        items: [{ id: second.id, standing: 'no_provider' }],
        nextCursor: null,
    });
    expect((await reassign(first, texan)).standing).toBe('in_care');
    expect(JSON.stringify(await fileOf(second))).not.toContain(ANSWERS.reasons.reasonNote);
});

test('reassigning cancels and refunds what was shown, however late, and nothing unless all was shown', async () => {
    const { client, provider, appointment } = await bookedPractice(clinic);
    const next = await providerIn('NY');
    const shown = (await fileOf(client)).comingAppointments;
    expect(shown).toEqual([{ id: appointment.id, type: 'therapy50', startAt: feb(8), refundCents: 2500 }]);

    const unseen = await book(client, feb(10));
    expect(await outcomeOf(reassign(client, next, [appointment.id]))).toBe('409 care_changed');
    expect(await outcomeOf(reassign(client, await providerIn('TX'), [appointment.id, unseen.id]))).toBe(
        '409 not_licensed',
    );
    expect(await fileOf(client)).toMatchObject({ provider: { id: provider.id }, comingAppointments: { length: 2 } });

    await clinic.setClock(feb(8, '08:00'));
    await reassign(client, next, [appointment.id, unseen.id]);

    expect((await client.listAppointments()).items.map(({ status }) => status)).toEqual(
        Array(2).fill('cancelled_provider'),
    );
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents: 5000 });
    expect(await slotsOn(await clinic.client(provider), 10)).toContain(feb(10));
    expect(await subjectsTo(provider)).toContain('Your client list has changed');
    expect(await outcomeOf(provider.getChart({ params: client }))).toBe('404 not_found');
    expect((await book(client, feb(10))).providerId).toBe(next.id);
});

test('a booking whose payment is unconfirmed holds up both a reassignment and a discharge', async () => {
    const { client } = await practice(clinic);
    const next = await providerIn('NY');
    clinic.setFaults({ gateway: { mode: 'drop-reply' } });
    expect(await outcomeOf(book(client, feb(8)))).toBe('503 payment_pending');

    expect(await outcomeOf(reassign(client, next))).toBe('409 charge_unsettled');
    expect(await outcomeOf(discharge(client))).toBe('409 charge_unsettled');

    clinic.setFaults({});
    await clinic.advance(MINUTE);
    expect(await outcomeOf(discharge(client))).toBe('409 care_changed');
    await discharge(client, [(await fileOf(client)).comingAppointments[0].id]);
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });
});

/** On a busy machine the gateway's answer can time out. The app then asks again with the same key. */
function bookUntilSettled(client, startAt) {
    return book(client, startAt, 'booking').catch((error) => {
        if (error.code !== 'payment_pending') throw error;
        return bookUntilSettled(client, startAt);
    });
}

test('swaps that race with bookings never deadlock, and leave no appointment with a former provider', async () => {
    const providers = [await providerIn('NY'), await providerIn('NY')];
    const clients = await Promise.all(Array.from({ length: 16 }, (_, index) => clinic.client(providers[index % 2])));
    await Promise.all(clients.map((client) => client.getMe()));

    await Promise.all(
        clients.map(async (client, index) => {
            const startAt = feb(8 + (index % 4), `${10 + Math.floor(index / 4)}:00`);
            const outcomes = await Promise.all(
                [reassign(client, providers[(index + 1) % 2]), bookUntilSettled(client, startAt)].map(outcomeOf),
            );
            expect(outcomes).toContain('ok');

            const { provider } = await fileOf(client);
            const { items } = await client.listAppointments();
            expect(items.filter(({ providerId }) => providerId !== provider.id)).toEqual([]);
        }),
    );
});

test('a discharge waits for a session under way, closes booking and the record, and can be undone', async () => {
    const { client, provider, params } = await bookedPractice(clinic);
    await client.submitAssessment({ body: { instrument: 'PHQ9', answers: [0, 0, 0, 0, 0, 0, 0, 0, 1] } });
    await clinic.setClock(feb(8, '09:10'));
    expect(await outcomeOf(discharge(client))).toBe('409 session_under_way');
    // The job that completes the session is late.
    clinic.standIn.clock.hold(Date.parse(feb(8, '10:05')));

    expect(await discharge(client)).toMatchObject({ standing: 'discharged', provider: null });
    expect((await client.getAppointment({ params })).status).toBe('completed');
    expect(await outcomeOf(provider.getAppointmentActivity({ params }))).toBe('404 not_found');
    expect((await provider.listAppointments()).items).toEqual([]);
    expect(await outcomeOf(book(client, feb(15)))).toMatch(/ discharged$/);
    expect((await client.listAssessments()).items).toHaveLength(1);
    expect(await outcomeOf(provider.getChart({ params: client }))).toBe('404 not_found');
    expect(await waitingIds()).not.toContain(client.id);

    const next = await providerIn('NY');
    await assign(client, next);
    expect((await next.listFlags()).items).toMatchObject([{ client: { id: client.id } }]);
    expect(await outcomeOf(book(client, feb(15)))).toBe('ok');
});

test('a copay of their own applies to new bookings alone, and only with insurance', async () => {
    const { client, params } = await bookedPractice(clinic);
    const setCopay = (who, copayCents) => operator.setCopay({ params: who, body: { copayCents } });

    await setCopay(client, 0);
    expect((await book(client, feb(9))).copayCents).toBe(0);
    expect((await client.getAppointment({ params })).copayCents).toBe(2500);
    expect((await setCopay(client, null)).prices).toEqual({ therapy50: 2500, checkin25: 1500 });

    await client.savePaymentChoice({ body: { paymentMode: 'self_pay' } });
    expect(await outcomeOf(setCopay(client, 1000))).toBe('409 no_copay_for_self_pay');
});
