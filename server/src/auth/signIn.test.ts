import { DAY, HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import { UNREACHABLE_NUMBER } from '@leeward/dev/smsCatcher';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic, START } from '@leeward/test/support/clinic';
import { openEventStream } from '@leeward/test/support/events';
import { lastCode, newEmail, newPhone, otherCode, sentTo, signIn, signInCode } from '@leeward/test/support/signIn';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { users } from '@/accounts/tables';

import { signInCodes, tokenPairs } from './tables';

const clinic = await openClinic();
const { anyone } = clinic;
const { db } = clinic.context;

const verify = (address, code) => outcomeOf(anyone.verifyCode({ body: { ...address, code } }));
const refresh = ({ refreshToken }) => anyone.refreshTokens({ body: { refreshToken } });
const holder = ({ accessToken }) => clinic.withToken(accessToken);
const use = (tokens) => outcomeOf(holder(tokens).getMe());
const atOnce = async (times, call) => (await Promise.all(Array.from({ length: times }, call))).sort();

describe('codes', () => {
    test.each([
        [{ email: ' Sam@Example.COM ' }, { email: 'sam@example.com' }],
        [{ phone: '(212) 555-0142' }, { phone: '+12125550142' }],
    ])('%j signs up a client, who is the same person at %j', async (typed, clean) => {
        await anyone.requestCode({ body: typed });
        const code = (await lastCode(clinic, clean)).replace(/^.../, '$& ');

        const { user } = await anyone.verifyCode({
            body: { ...typed, code, role: 'provider', timeZone: 'America/Denver' },
        });

        expect(user).toMatchObject({
            ...clean,
            role: 'client',
            intakeStatus: 'not_started',
            timeZone: 'America/Denver',
        });
        expect((await signIn(clinic, clean)).user.id).toBe(user.id);
    });

    test('known and unknown addresses get the same replies', async () => {
        const repliesTo = async (email) => {
            const asked = await anyone.http.post('/auth/code', { email });
            const code = otherCode(await lastCode(clinic, { email }));
            const tried = await anyone.http.post('/auth/verify', { email, code });
            return [asked, tried].map(({ status, data }) => ({ status, data }));
        };
        expect(await repliesTo((await clinic.provider()).email)).toEqual(await repliesTo(newEmail()));
    });

    test('no code, token or unverified address is stored as it is', async () => {
        const email = newEmail();
        const code = await signInCode(clinic, { email });
        const { accessToken, refreshToken } = await signIn(clinic, { phone: newPhone() });

        const stored = [...(await db.select().from(signInCodes)), ...(await db.select().from(tokenPairs))]
            .flatMap(Object.values)
            .flatMap((value) => (value instanceof Uint8Array ? Buffer.from(value).toString('latin1') : []));

        expect(stored.length).toBeGreaterThanOrEqual(4);
        for (const secret of [code, email, accessToken, refreshToken]) expect(stored.join()).not.toContain(secret);
    });

    test('a code works for 10 minutes, once, and only at its own address', async () => {
        const [early, late] = [{ email: newEmail() }, { phone: newPhone() }];
        const codes = [await signInCode(clinic, early), await signInCode(clinic, late)];
        expect(await verify({ email: newEmail() }, codes[0])).toBe('400 code_expired');

        await clinic.advance(10 * MINUTE - 1);
        expect(await atOnce(2, () => verify(early, codes[0]))).toEqual(['400 code_expired', 'ok']);
        await clinic.advance(1);
        expect(await verify(late, codes[1])).toBe('400 code_expired');
    });

    test('five wrong tries stop an address, even when made at once, and a resend does not reset them', async () => {
        const address = { phone: newPhone() };
        const first = await signInCode(clinic, address);
        expect(await atOnce(3, () => verify(address, otherCode(first)))).toEqual(Array(3).fill('400 code_wrong'));

        const second = await signInCode(clinic, address);
        expect(await atOnce(6, () => verify(address, otherCode(second)))).toEqual([
            '400 code_wrong',
            ...Array(5).fill('429 too_many_tries'),
        ]);
        expect(await verify(address, second)).toBe('429 too_many_tries');
    });

    test('the count clears after 15 minutes, longer each time, and the refusal says when', async () => {
        const address = { email: newEmail() };
        for (const minutes of [15, 30, 60]) {
            const code = await signInCode(clinic, address);
            await atOnce(5, () => verify(address, otherCode(code)));

            const { data, headers } = await anyone.http.post('/auth/verify', { ...address, code });
            expect([data.message, headers['retry-after']]).toEqual([
                `That was too many wrong codes. Try again in ${minutes} minutes.`,
                String(minutes * 60),
            ]);
            await clinic.advance(minutes * MINUTE - 1);
            expect(await verify(address, await signInCode(clinic, address))).toBe('429 too_many_tries');
            await clinic.advance(1);
        }
        expect(await outcomeOf(signIn(clinic, address))).toBe('ok');
    });

    test('an address is sent ten different codes an hour, and no more', async () => {
        const body = { phone: newPhone() };
        const ask = () => outcomeOf(anyone.requestCode({ body }));

        expect(await atOnce(11, ask)).toEqual(['429 too_many_codes', ...Array(10).fill('ok')]);
        expect(new Set(await sentTo(clinic, body)).size).toBeGreaterThan(8);
        await clinic.advance(HOUR);
        expect(await ask()).toBe('ok');
    });

    test.each([
        [{}, '400 invalid_request'],
        [{ email: 'sam@example.com', phone: '2125550142' }, '400 invalid_request'],
        [{ phone: '555-0142' }, '400 invalid_request'],
        [{ email: 'sam@example.invalid' }, '422 address_refused'],
        [{ phone: UNREACHABLE_NUMBER }, '422 number_refused'],
    ])('a code for %j is refused with %s', async (body, outcome) => {
        expect(await outcomeOf(anyone.requestCode({ body }))).toBe(outcome);
    });
});

describe('tokens', () => {
    const signUp = () => signIn(clinic, { phone: newPhone() });

    test('an access token lasts 15 minutes, and a refresh token 30 days', async () => {
        const [renewed, left] = [await signUp(), await signUp()];
        await clinic.setClock(START + 15 * MINUTE - 1);
        expect(await use(renewed)).toBe('ok');
        await clinic.advance(1);
        expect(await use(renewed)).toBe('401 unauthenticated');

        await clinic.setClock(START + 30 * DAY - 1);
        const next = await refresh(renewed);
        await clinic.advance(1);
        expect(await outcomeOf(refresh(left))).toBe('401 sign_in_ended');
        await clinic.advance(DAY);
        await clinic.standIn.server.tidy();
        expect(await use(await refresh(next))).toBe('ok');
    });

    test('replaying an old refresh token ends that sign-in, and no other', async () => {
        const first = await signUp();
        const elsewhere = await clinic.tokensFor(first.user.id);
        const third = await refresh(await refresh(first));

        expect(await outcomeOf(refresh(first))).toBe('401 sign_in_ended');

        expect([await use(third), await outcomeOf(refresh(third))]).toEqual([
            '401 unauthenticated',
            '401 sign_in_ended',
        ]);
        expect(await use(elsewhere)).toBe('ok');
    });

    test('a refresh whose reply was lost can be repeated, but only one of its successors may go on', async () => {
        const first = await signUp();
        const lost = await refresh(first);
        const latest = await refresh(await refresh(first));
        expect(await use(latest)).toBe('ok');

        expect(await outcomeOf(refresh(lost))).toBe('401 sign_in_ended');
        expect(await use(latest)).toBe('401 unauthenticated');
    });

    test('logging out takes effect at once', async () => {
        const tokens = await signUp();
        await holder(tokens).logOut();
        expect([await use(tokens), await outcomeOf(refresh(tokens))]).toEqual([
            '401 unauthenticated',
            '401 sign_in_ended',
        ]);
    });

    test('so does deletion, and the phone is told why', async () => {
        const tokens = await signUp();
        await db.update(users).set({ deletedAt: START }).where(eq(users.id, tokens.user.id));

        expect([await use(tokens), await outcomeOf(refresh(tokens))]).toEqual([
            '401 unauthenticated',
            '401 account_deleted',
        ]);
        expect(await outcomeOf(signIn(clinic, { phone: tokens.user.phone }))).toBe('401 account_deleted');
    });
});

test('devices are listed with their last use, and each can be signed out by its owner alone', async () => {
    const address = { phone: newPhone() };
    await signIn(clinic, address, 'Long forgotten');
    await clinic.setClock(START + 30 * DAY);
    const signedIn = await signIn(clinic, address, 'Pixel 9');
    await clinic.advance(MINUTE);
    const laptop = holder(await signIn(clinic, address));
    await clinic.advance(MINUTE);
    const phone = await refresh(signedIn);
    const stream = await openEventStream(holder(phone));

    const { items } = await laptop.listDevices();
    expect(items).toMatchObject([
        { name: null, isThisOne: true },
        {
            name: 'Pixel 9',
            isThisOne: false,
            signedInAt: toIso(START + 30 * DAY),
            lastUsedAt: toIso(START + 30 * DAY + 2 * MINUTE),
        },
    ]);

    const params = { id: items[1].id };
    expect(await outcomeOf((await clinic.client()).signOutDevice({ params }))).toBe('404 not_found');
    expect(await atOnce(2, () => outcomeOf(laptop.signOutDevice({ params })))).toEqual(['ok', 'ok']);
    await stream.ended;
    expect(await use(phone)).toBe('401 unauthenticated');
    expect((await laptop.listDevices()).items).toEqual([items[0]]);
});
