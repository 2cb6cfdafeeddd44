import { HOUR } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { openEventStream } from '@leeward/test/support/events';
import { book, feb, practice } from '@leeward/test/support/scheduling';
import { lastCode, newEmail, newPhone, otherCode, sentTo, signIn, signInCode } from '@leeward/test/support/signIn';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { addressNotices, signIns } from '@/auth/tables';

const clinic = await openClinic();
const { db } = clinic.context;

async function codeFor(person, address) {
    await person.requestAddressCode({ body: address });
    return lastCode(clinic, address);
}

const adopt = async (person, address) =>
    person.changeAddress({ body: { ...address, code: await codeFor(person, address) } });

describe('sign-in addresses', () => {
    test('a confirmed e-mail replaces the old one, which is warned and then belongs to nobody', async () => {
        const provider = await clinic.provider();
        const [email, old] = [newEmail(), { email: provider.email }];

        expect(await adopt(provider, { email })).toMatchObject({ email });

        const warnings = await sentTo(clinic, old);
        expect(warnings).toEqual([expect.stringMatching(/was just changed[^]*call us now: \(\d{3}\)/)]);
        expect(warnings[0]).not.toContain(email);
        expect(await db.select().from(addressNotices)).toEqual([]);
        expect((await signIn(clinic, { email })).user.id).toBe(provider.id);
        expect((await signIn(clinic, old)).user).toMatchObject({ role: 'client', intakeStatus: 'not_started' });
    });

    test('a number that was only asked about does not sign the account in', async () => {
        const client = await clinic.client();
        const address = { phone: newPhone() };
        await codeFor(client, address);

        expect((await signIn(clinic, address)).user.id).not.toBe(client.id);
    });

    test('a code serves only the account and the purpose that it was sent for', async () => {
        const [client, other] = [await clinic.client(), await clinic.client()];
        const phone = newPhone();
        const forSignIn = await signInCode(clinic, { phone });
        expect(await outcomeOf(client.changeAddress({ body: { phone, code: forSignIn } }))).toBe('400 code_wrong');

        const body = { phone, code: await codeFor(client, { phone }) };
        expect(await outcomeOf(other.changeAddress({ body }))).toBe('400 code_wrong');
        expect(await outcomeOf(clinic.anyone.verifyCode({ body }))).toBe('400 code_wrong');
        expect(await client.changeAddress({ body })).toMatchObject({ phone, email: client.email });
        expect((await signIn(clinic, { phone })).user.id).toBe(client.id);
    });

    test('only someone who reads an address’s mail learns that it has an account', async () => {
        const [client, { email }] = [await clinic.client(), await clinic.client()];
        const code = await codeFor(client, { email });

        expect(await outcomeOf(client.changeAddress({ body: { email, code: otherCode(code) } }))).toBe(
            '400 code_wrong',
        );
        expect(await outcomeOf(client.changeAddress({ body: { email, code } }))).toBe('409 address_in_use');
        expect((await client.getMe()).email).toBe(client.email);
    });

    test('an address can be removed, but not the last one', async () => {
        const client = await clinic.client();
        await adopt(client, { phone: newPhone() });

        const outcomes = await Promise.all(
            ['email', 'phone'].map((kind) => outcomeOf(client.removeAddress({ params: { kind } }))),
        );

        expect(outcomes.sort()).toEqual(['409 last_address', 'ok']);
    });
});

describe('settings', () => {
    test('the language follows the phone until one is chosen', async () => {
        const client = await clinic.client();
        const languageAfter = async (body) => (await client.updateMe({ body })).language;

        expect(await languageAfter({ phoneLanguage: 'es' })).toBe('es');
        expect(await languageAfter({ language: 'en' })).toBe('en');
        expect(await languageAfter({ timeZone: 'America/Chicago' })).toBe('en');
        expect(await languageAfter({ phoneLanguage: 'es' })).toBe('en');
        expect(await languageAfter({ language: null, phoneLanguage: 'es' })).toBe('es');
    });

    test('a provider’s new name reaches their clients, whose own comes from intake', async () => {
        const { provider, client } = await practice(clinic);
        await provider.updateMe({ body: { displayName: ' Maya Ruiz ' } });
        expect((await client.getMe()).provider.displayName).toBe('Maya Ruiz');
        expect(await outcomeOf(client.updateMe({ body: { displayName: 'Sam' } }))).toBe('403 forbidden');
    });

    test('switches start on, and two that are changed at once both hold', async () => {
        const client = await clinic.client();
        await Promise.all(
            [{ reminders: false }, { messages: false }].map((notifications) =>
                client.updateMe({ body: { notifications } }),
            ),
        );
        expect((await client.getMe()).notifications).toEqual({
            reminders: false,
            messages: false,
            questionnaires: true,
        });
    });
});

describe('notices', () => {
    const anHourBefore = Date.parse(feb(8)) - HOUR;

    test('with reminders off, a booking is still confirmed', async () => {
        const { client } = await practice(clinic);
        await client.updateMe({ body: { notifications: { reminders: false } } });
        await book(client, feb(8));
        await clinic.setClock(anHourBefore);

        expect((await clinic.mailTo(client.email)).map(({ subject }) => subject)).toEqual(['Appointment booked']);
    });

    test('someone with no e-mail is confirmed and reminded by SMS', async () => {
        const { client } = await practice(clinic);
        const address = { phone: newPhone() };
        await adopt(client, address);
        await client.removeAddress({ params: { kind: 'email' } });
        const { length: earlier } = await sentTo(clinic, address);

        await book(client, feb(8));
        await clinic.setClock(anHourBefore);

        expect((await sentTo(clinic, address)).slice(earlier)).toEqual([
            expect.stringMatching(/^You have an appointment on .*9:00/),
            expect.stringMatching(/^A reminder of your appointment on .*9:00/),
        ]);
    });

    test('news goes to the other person, never to the one who acted', async () => {
        const { provider, client } = await practice(clinic);
        const streams = [await openEventStream(provider), await openEventStream(client)];

        const { id } = await book(client, feb(8));
        await provider.cancelAppointment({ params: { id } });
        await Promise.all([provider.logOut(), client.logOut(), ...streams.map(({ ended }) => ended)]);

        expect(streams.map(({ events }) => events.filter(({ topic }) => topic === 'news'))).toEqual([
            [{ topic: 'news', kind: 'booked', id }],
            [{ topic: 'news', kind: 'cancelled', id }],
        ]);
    });

    test('each sign-in keeps its latest push token, until it ends', async () => {
        const client = await clinic.client();
        const tablet = clinic.as(client);
        const kept = async () =>
            (await db.select().from(signIns).where(eq(signIns.userId, client.id)))
                .flatMap(({ pushToken }) => pushToken ?? [])
                .sort();

        for (const token of ['stale', 'phone']) await client.savePushToken({ body: { token, platform: 'ios' } });
        await tablet.savePushToken({ body: { token: 'tablet', platform: 'android' } });
        expect(await kept()).toEqual(['phone', 'tablet']);

        await tablet.logOut();
        expect(await kept()).toEqual(['phone']);
    });
});
