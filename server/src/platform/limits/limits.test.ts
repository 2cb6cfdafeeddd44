import { routes } from '@leeward/core/api/routes';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { newEmail } from '@leeward/test/support/signIn';
import { expect, test } from 'vitest';

import { readSettings } from '@/platform/settings';

import { createLimits } from './limits';

const LIMITS = { LEEWARD_LIMIT_CODES: '2', LEEWARD_LIMIT_GUESSES: '2', LEEWARD_LIMIT_WRITES: '2' };
const REFUSED = '429 too_many_requests';

const proxied = await openClinic({
    ...LIMITS,
    LEEWARD_TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1',
    LEEWARD_SMS_KEY: 'revoked',
});
const direct = await openClinic({ ...LIMITS, LEEWARD_SMS_URL: '', LEEWARD_SMS_KEY: '' });

const from = (network) => ({ 'X-Forwarded-For': network });
const ask = ({ anyone }, network) => anyone.requestCode({ body: { email: newEmail() }, headers: from(network) });
const guess = ({ anyone }, network) =>
    anyone.verifyCode({ body: { email: newEmail(), code: '123456' }, headers: from(network) });

async function inTurn(call, clinic, networks) {
    const outcomes = [];
    for (const network of networks) outcomes.push(await outcomeOf(call(clinic, network)));
    return outcomes;
}

test.each([
    ['one IPv4 address, however it is spelled', ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:50312', '192.0.2.2']],
    ['one IPv6 prefix', ['2001:db8:0:1::1', '2001:db8:0:ff::2', '[2001:db8::3]:443', '2001:db8:0:100::1']],
    [
        'what the proxy saw, not what was claimed',
        ['192.0.2.7, 192.0.2.9', '192.0.2.8, 192.0.2.9', '192.0.2.9, 10.1.1.1', '192.0.2.7'],
    ],
])('a network is %s', async (_, networks) => {
    expect(await inTurn(ask, proxied, networks)).toEqual(['ok', 'ok', REFUSED, 'ok']);
});

test('with no proxy stated, a forwarding header is not believed', async () => {
    expect(await inTurn(guess, direct, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
        '400 code_expired',
        '400 code_expired',
        REFUSED,
    ]);
});

test('another server on the same database goes on from the same count, and says how long to wait', async () => {
    await inTurn(ask, proxied, ['192.0.2.20', '192.0.2.20']);

    const refusal = await createLimits(proxied.context)(routes.requestCode, null, { ip: '192.0.2.20' }).catch(
        (error) => error,
    );

    expect(refusal.code).toBe('too_many_requests');
    expect(refusal.values.waitMinutes).toBeGreaterThan(50);
});

test('a user past the limit on changes can still read and log out, and holds nobody else up', async () => {
    const [busy, calm] = [await direct.client(), await direct.client()];
    const change = (person) => outcomeOf(person.updateMe({ body: {} }));

    expect((await Promise.all([busy, busy, busy].map(change))).sort()).toEqual([REFUSED, 'ok', 'ok']);
    expect([await change(calm), await outcomeOf(busy.getMe()), await outcomeOf(busy.logOut())]).toEqual([
        'ok',
        'ok',
        'ok',
    ]);
});

test('a phone is refused in words when there is no SMS endpoint, or it fails', async () => {
    const body = { phone: '2125550142' };

    expect(await direct.anyone.getSignInMethods()).toEqual({ email: true, phone: false });
    await expect(direct.anyone.requestCode({ body })).rejects.toThrow('Please use your email address.');
    expect(await proxied.anyone.getSignInMethods()).toEqual({ email: true, phone: true });
    expect(await outcomeOf(proxied.anyone.requestCode({ body }))).toBe('503 code_not_sent');
    expect(proxied.logs.join()).not.toMatch(/2125550142|revoked/);
});

test.each([
    ['LEEWARD_TRUSTED_PROXIES', 'true'],
    ['LEEWARD_TRUSTED_PROXIES', '0.0.0.0/0'],
    ['LEEWARD_LIMIT_CODES', '0'],
])('%s=%s stops the start', (name, value) => {
    expect(() => readSettings({ ...direct.standIn.world.environment, [name]: value })).toThrow(`${name} must be`);
});
