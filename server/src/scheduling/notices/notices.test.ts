import { HOUR } from '@leeward/core/time/units';
import { openClinic } from '@leeward/test/support/clinic';
import { openEventStream } from '@leeward/test/support/events';
import { book, bookedPractice, feb, OFFICE_HOURS, practice } from '@leeward/test/support/scheduling';
import ICAL from 'ical.js';
import { describe, expect, test, vi } from 'vitest';

const clinic = await openClinic();

const eventIn = (file) => new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent');
const mailAbout = async (person, subject) =>
    (await clinic.mailTo(person.email))
        .filter((mail) => mail.subject.includes(subject))
        .map(({ text }) => text.replace(/\s/g, ' '));

test('book, move, move, cancel is one calendar event that ends cancelled, for both people', async () => {
    const { provider, client, params } = await bookedPractice(clinic);
    for (const day of [9, 10]) await client.moveAppointment({ params, body: { startAt: feb(day) } });
    await client.cancelAppointment({ params });

    for (const { email } of [client, provider]) {
        const mails = await clinic.mailTo(email);
        const column = (name) => mails.map(({ calendar }) => String(eventIn(calendar).getFirstPropertyValue(name)));
        expect(column('uid')).toEqual(Array(4).fill(params.id));
        expect(column('sequence')).toEqual(['0', '1', '2', '3']);
        expect(column('dtstart').map((start) => new Date(start).toISOString())).toEqual([
            feb(8),
            feb(9),
            feb(10),
            feb(10),
        ]);
        expect(column('status')).toEqual(['CONFIRMED', 'CONFIRMED', 'CONFIRMED', 'CANCELLED']);
        expect(mails[3].calendar).toContain('METHOD:CANCEL');
        expect(JSON.stringify(mails)).not.toMatch(/therapy|Maya|Okafor|Rivera/i);
    }
    expect(eventIn(await client.getCalendarFile({ params })).getFirstPropertyValue('sequence')).toBe(3);
});

test('mail keeps its order when the mail server fails in between', async () => {
    vi.spyOn(clinic.context.mailer, 'send')
        .mockRejectedValueOnce(new Error('down'))
        .mockRejectedValueOnce(new Error('down'));
    const { client, params } = await bookedPractice(clinic);
    await client.cancelAppointment({ params });
    expect(await clinic.mailTo(client.email)).toEqual([]);

    await clinic.advance(HOUR);

    expect((await clinic.mailTo(client.email)).map(({ subject }) => subject)).toEqual([
        'Appointment booked',
        'Appointment cancelled',
    ]);
});

test('each person reads the time in their own zone and language', async () => {
    const { provider, client } = await practice(clinic);
    await client.updateMe({ body: { timeZone: 'America/Los_Angeles', language: 'es' } });

    await book(client, feb(8));

    expect((await mailAbout(provider, 'booked'))[0]).toContain('Monday, February 8 at 9:00 AM EST');
    expect((await mailAbout(client, 'reservada'))[0]).toMatch(
        /lunes, 8 de febrero.* 6:00.*PST.*sin costo hasta el domingo, 7 de febrero/,
    );
});

describe('reminders', () => {
    test('go out 48 hours and 1 hour before, once each', async () => {
        const { client } = await bookedPractice(clinic);
        const countAt = async (now) => {
            await clinic.setClock(now);
            return (await mailAbout(client, 'reminder')).length;
        };

        expect([
            await countAt(feb(6, '08:59')),
            await countAt(feb(6)),
            await countAt(feb(8, '07:59')),
            await countAt(feb(8, '08:00')),
            await countAt(feb(9)),
        ]).toEqual([0, 1, 1, 2, 2]);
        expect((await mailAbout(client, 'reminder')).map((text) => text.includes('Free to cancel'))).toEqual([
            true,
            false,
        ]);
    });

    test('follow a move, even one back to the first time, and stop at a cancel', async () => {
        const { client, params } = await bookedPractice(clinic);
        for (const day of [5, 8]) await client.moveAppointment({ params, body: { startAt: feb(day) } });

        for (const now of [feb(3), feb(5, '08:00'), feb(6)]) await clinic.setClock(now);
        await client.cancelAppointment({ params });
        await clinic.setClock(feb(8, '08:00'));

        expect(await mailAbout(client, 'reminder')).toEqual([expect.stringContaining('February 8')]);
    });
});

test('a client who asked hears of a newly opened earlier time, until it is taken', async () => {
    const { provider, client: other, params: othersSession } = await bookedPractice(clinic);
    const client = await clinic.client(provider);
    const params = await book(client, feb(12));
    const offer = async () => {
        await clinic.standIn.server.sweep();
        return (await client.getAppointment({ params })).earlierAlert;
    };

    await client.setEarlierAlert({ params, body: { enabled: true } });
    await other.cancelAppointment({ params: await book(other, feb(15)) });
    expect(await offer()).toEqual({ startAt: null });

    await other.cancelAppointment({ params: othersSession });
    expect(await offer()).toEqual({ startAt: feb(8) });
    await book(other, feb(8));
    expect(await offer()).toEqual({ startAt: null });

    const saturday = { date: '2027-02-06', unavailable: false, blocks: [{ startMinute: 540, endMinute: 660 }] };
    await provider.setAvailability({ body: { ...OFFICE_HOURS, exceptions: [saturday] } });
    expect(await offer()).toEqual({ startAt: feb(6) });
    expect(await mailAbout(client, 'earlier')).toEqual([
        expect.stringMatching(/^Monday/),
        expect.stringMatching(/^Saturday/),
    ]);

    await provider.updateMe({ body: { timeZone: 'America/Chicago' } });
    expect(await offer()).toEqual({ startAt: feb(2, '16:15') });

    await client.moveAppointment({ params, body: { startAt: feb(2, '16:15') } });
    expect(await offer()).toBeNull();
});

describe('the event stream', () => {
    test('tells both people of a booking, and other clients only that times changed', async () => {
        const { provider, client } = await practice(clinic);
        const stranger = await clinic.client();
        const [own, providers, neighbours, strangers] = await Promise.all(
            [client, provider, await clinic.client(provider), stranger].map((person) => openEventStream(person)),
        );

        const { id } = await book(client, feb(8));
        await stranger.updateMe({ body: { language: 'es' } });

        await vi.waitFor(() => {
            expect(own.events).toContainEqual({ topic: 'appointments', id });
            expect(providers.events).toContainEqual(expect.objectContaining({ topic: 'appointments', id }));
            expect(new Set(neighbours.events.map((event) => JSON.stringify(event)))).toEqual(
                new Set(['{"topic":"slots"}']),
            );
            expect(strangers.events).toEqual([{ topic: 'me' }]);
        }, 60_000);
    });

    test('ends at sign-out, and when its token expires', async () => {
        const client = await clinic.client();
        const [first, second] = await Promise.all(
            [1, 2].map(async () => clinic.withToken((await clinic.tokensFor(client.id)).accessToken)),
        );
        const signedOut = await openEventStream(first);
        await first.logOut();
        await expect(signedOut.ended).resolves.toBeUndefined();

        await clinic.advance(HOUR / 4 - 50);
        await expect((await openEventStream(second)).ended).resolves.toBeUndefined();
    });
});
