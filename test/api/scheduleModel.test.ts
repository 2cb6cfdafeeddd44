/** Random sequences of every scheduling operation, with gateway faults and clock jumps, against what must always hold. */

import { HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { outcomeOf } from '../support/api';
import { openClinic, START } from '../support/clinic';
import { join } from '../support/scheduling';

const clinic = await openClinic();

const QUARTER = 15 * MINUTE;
const PRICES = { therapy50: 2500, checkin25: 1500 };
const now = () => clinic.context.clock.now();
const isOpen = ({ status }) => status === 'scheduled' || status === 'reschedule_proposed';
const pick = (list, n) => list[n % list.length];
const hoursUntil = (endMinute) => ({
    blocks: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMinute: 0, endMinute })),
    exceptions: [],
});

/** Close together, and starting just inside the lead, so that refusals and late changes are common. */
const startFor = (n) => toIso(Math.ceil(now() / QUARTER) * QUARTER + 24 * HOUR + ((n % 48) - 1) * QUARTER);

/** Acts on an appointment that suits, and now and then on any other. */
const onOne = (suits, act) => (scene, n) => {
    const appointment = pick(n % 7 ? scene.appointments.filter(suits) : scene.appointments, n);
    return (
        appointment &&
        act(
            {
                ...scene,
                appointment,
                params: appointment,
                client: scene.clients.find(({ id }) => id === appointment.clientId),
            },
            n,
        )
    );
};
const onProposal = (act) =>
    onOne(
        ({ proposal }) => proposal,
        (scene) => scene.appointment.proposal && act(scene, { params: scene.appointment.proposal }),
    );
const hasStarted = ({ startAt }) => Date.parse(startAt) <= now();

const OPERATIONS = {
    book: ({ clients }, n) =>
        pick([...clients, clients[0]], n).bookAppointment({
            body: { type: pick(Object.keys(PRICES), n >> 2), startAt: startFor(n >> 3) },
            key: `book ${n}`,
        }),
    move: onOne(isOpen, ({ client, params }, n) => client.moveAppointment({ params, body: { startAt: startFor(n) } })),
    cancel: onOne(isOpen, ({ client, params }) => client.cancelAppointment({ params })),
    cancelAsProvider: onOne(isOpen, ({ provider, params }) =>
        provider.cancelAppointments({ body: { appointmentIds: [params.id] } }),
    ),
    propose: onOne(isOpen, ({ provider, params }, n) =>
        provider.proposeTime({ params, body: { proposedStartAt: startFor(n) } }),
    ),
    accept: onProposal(({ client }, request) => client.acceptProposal(request)),
    decline: onProposal(({ client }, request) => client.declineProposal(request)),
    withdraw: onProposal(({ provider }, request) => provider.withdrawProposal(request)),
    startSession: async ({ appointments }, n) => {
        const next = appointments.find((each) => isOpen(each) && !hasStarted(each));
        if (!next) return;
        await clinic.setClock(Date.parse(next.startAt) + QUARTER);
        for (const role of pick([['provider'], ['provider', 'client'], ['client']], n)) await join(clinic, next, role);
    },
    end: onOne(
        (each) => isOpen(each) && hasStarted(each),
        ({ provider, params }) => provider.endSession({ params }),
    ),
    noShow: onOne(hasStarted, ({ provider, params }) => provider.markNoShow({ params })),
    rate: onOne(hasStarted, ({ client, params }) =>
        client.rateSession({ body: { appointmentId: params.id, stars: 4 } }),
    ),
    refund: onOne(
        (each) => !isOpen(each),
        ({ provider, appointment }) =>
            provider.refundCharge({ params: { id: appointment.paymentId }, body: { reason: 'Goodwill' } }),
    ),
    watch: onOne(isOpen, ({ client, params }) => client.setEarlierAlert({ params, body: { enabled: true } })),
    changeHours: ({ provider }, n) => provider.setAvailability({ body: hoursUntil(pick([720, 1440, 1440], n)) }),
    breakGateway: async (_scene, n) =>
        clinic.setFaults({
            gateway: { mode: pick(['drop', 'drop-reply', 'refuse', 'decline'], n), times: 1 + (n % 3) },
        }),
    jump: (_scene, n) => clinic.advance(pick([MINUTE, HOUR, 9 * HOUR, 20 * HOUR], n)),
};

function expectNoOverlap(appointments) {
    const held = appointments.filter(isOpen).flatMap(({ id, startAt, proposal, durationMin }) =>
        [startAt, ...(proposal ? [proposal.proposedStartAt] : [])].map((start) => ({
            id,
            start: Date.parse(start),
            end: Date.parse(start) + durationMin * MINUTE,
        })),
    );
    expect(held.filter((a) => held.some((b) => a.id !== b.id && a.start < b.end && b.start < a.end))).toEqual([]);
}

/** Whether the rules, written out again here, give back the charge for an appointment's present time unasked. */
function isOwedRefund({ status, startAt, cancelledAt, providerJoined }) {
    if (status === 'cancelled_client') return Date.parse(startAt) - Date.parse(cancelledAt) >= 24 * HOUR;
    if (status === 'completed' || status === 'no_show') return !providerJoined;
    return status === 'cancelled_provider';
}

async function expectMoneyToAgree(client, appointments) {
    const gateway = await clinic.gatewayTotals(client);
    const { items: payments } = await client.listPayments();
    const total = (kind, ...statuses) =>
        payments.reduce(
            (sum, each) => sum + (each.kind === kind && statuses.includes(each.status) ? each.amountCents : 0),
            0,
        );

    // The two are equal, but for entries whose outcome the server is still asking about.
    for (const [kind, moved] of [
        ['charge', gateway.chargedCents],
        ['refund', gateway.refundedCents],
    ]) {
        expect(moved).toBeGreaterThanOrEqual(total(kind, 'succeeded'));
        expect(moved).toBeLessThanOrEqual(total(kind, 'succeeded', 'pending'));
    }
    const paidBookings = payments.filter(({ cause, status }) => cause === 'booking' && status === 'succeeded');
    expect(paidBookings.map(({ appointmentId }) => appointmentId).sort()).toEqual(
        appointments.map(({ id }) => id).sort(),
    );
    for (const appointment of appointments) {
        expect(payments.find(({ id }) => id === appointment.paymentId)).toMatchObject({
            status: 'succeeded',
            amountCents: PRICES[appointment.type],
        });
        expect(payments.some(({ chargeId, cause }) => chargeId === appointment.paymentId && cause !== 'goodwill')).toBe(
            isOwedRefund(appointment),
        );
    }
    return payments;
}

async function inspect(scene) {
    await clinic.standIn.server.sweep();
    const { items: appointments } = await scene.provider.listAppointments();
    expectNoOverlap(appointments);

    for (const { id, status, startAt } of scene.appointments.filter((each) => !isOpen(each))) {
        const allowed = status === 'completed' ? /^(completed|no_show)$/ : status;
        expect(appointments.find((each) => each.id === id)).toMatchObject({
            startAt,
            status: expect.stringMatching(allowed),
        });
    }
    const payments = [];
    for (const client of scene.clients) {
        const own = appointments.filter(({ clientId }) => clientId === client.id);
        expect(own.filter((each) => isOpen(each) && !hasStarted(each)).length).toBeLessThanOrEqual(4);
        payments.push(...(await expectMoneyToAgree(client, own)));
    }
    return { ...scene, appointments, payments };
}

test('no sequence of operations gives an overlap, a fifth appointment, or a cent out of place', async () => {
    const names = [
        ...Object.keys(OPERATIONS),
        ...Array(7).fill('book'),
        'move',
        'move',
        'propose',
        'propose',
        'breakGateway',
        'end',
    ];
    const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(9999)), { minLength: 70, maxLength: 70 });
    const seen = new Set();

    const property = fc.asyncProperty(fc.noBias(steps), async (sequence) => {
        await clinic.setClock(START);
        const provider = await clinic.provider({ hours: hoursUntil(1440) });
        let scene = {
            provider,
            clients: [await clinic.client(provider), await clinic.client(provider)],
            appointments: [],
        };

        for (const [name, n] of sequence) {
            const attempt = OPERATIONS[name](scene, n);
            if (!attempt) continue;
            const outcome = await outcomeOf(attempt);
            expect(outcome).toMatch(/^(ok|4\d\d \w+|503 payment_pending)$/);
            seen.add(outcome === 'ok' ? name : outcome);
            scene = await inspect(scene);
        }

        clinic.setFaults({});
        await clinic.advance(HOUR);
        const { payments } = await inspect(scene);
        expect(payments.filter(({ status }) => status === 'pending')).toEqual([]);
        for (const { cause } of payments) seen.add(cause);
    });

    await fc.assert(property, { seed: 20270107, numRuns: 8, endOnFailure: true });
    const mustBeMet = [
        '409 slot_taken',
        '409 too_many_appointments',
        '402 card_declined',
        '503 payment_pending',
        'late_move',
        'provider_absent',
    ];
    expect([...Object.keys(OPERATIONS), ...mustBeMet].filter((each) => !seen.has(each))).toEqual([]);
}, 600_000);
