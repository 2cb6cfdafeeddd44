import { gzipSync } from 'node:zlib';

import { auditLog } from '@leeward/server/platform/audit/tables';
import { MAX_BODY_BYTES, MAX_LIST_LENGTH, MAX_NESTING } from '@leeward/server/platform/http/limits';
import { eq, or, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';

import { outcomeOf } from '../../support/api';
import { openClinic } from '../../support/clinic';
import { holdsMarker, MARKER } from '../../support/marker';

const clinic = await openClinic();
const { db } = clinic.context;

describe('headers', () => {
    test.for(['/health', '/me', '/appointments/none', '/nowhere'])(
        '%s is never stored, framed or run',
        async (path) => {
            const { headers } = await (await clinic.client()).http.get(path);
            expect({ ...headers }).toMatchObject({
                'strict-transport-security': 'max-age=63072000; includeSubDomains',
                'cache-control': 'no-store',
                'content-security-policy': "default-src 'none';frame-ancestors 'none'",
                'x-content-type-options': 'nosniff',
                'referrer-policy': 'no-referrer',
            });
            expect(Object.keys(headers).join()).not.toMatch(/x-powered-by|access-control|set-cookie/);
        },
    );
});

describe('limits', () => {
    const change = async (body, headers) =>
        (await (await clinic.client()).http.patch('/me', Buffer.from(body), { headers })).status;

    test.for([
        ['bytes', MAX_BODY_BYTES, (size) => '{"language":"en"}'.padEnd(size)],
        ['levels', MAX_NESTING, (size) => `{"language":"en","x":${'['.repeat(size - 1)}${']'.repeat(size - 1)}}`],
        ['items', MAX_LIST_LENGTH, (size) => JSON.stringify({ language: 'en', x: Array(size).fill(0) })],
    ])('a body may have so many %s, and no more', async ([, limit, bodyOf]) => {
        const statuses = await Promise.all([limit, limit + 1, 100_000 + limit].map((size) => change(bodyOf(size))));
        expect(statuses).toEqual([200, 413, 413]);
    });

    test('a compressed body is not unpacked', async () => {
        expect(await change(gzipSync('{}'), { 'Content-Encoding': 'gzip' })).toBe(400);
    });
});

describe('the audit log', () => {
    async function actionsAbout({ id }) {
        const entries = await db
            .select()
            .from(auditLog)
            .where(or(eq(auditLog.actorId, id), eq(auditLog.targetId, id)))
            .orderBy(auditLog.sequence);
        return entries.map(({ action }) => action);
    }

    test('holds a wrong code, a sign-in and a replayed refresh token, and no address', async () => {
        const client = await clinic.client();
        const { email } = client;
        const refresh = ({ refreshToken }) => clinic.anyone.refreshTokens({ body: { refreshToken } });

        await clinic.anyone.requestCode({ body: { email } });
        const [code] = (await clinic.mailTo(email)).at(-1).text.match(/\d{6}/);
        await outcomeOf(clinic.anyone.verifyCode({ body: { email, code: code === '000000' ? '111111' : '000000' } }));
        const first = await clinic.anyone.verifyCode({ body: { email, code } });
        await refresh(await refresh(first));
        await outcomeOf(refresh(first));

        expect(await actionsAbout(client)).toEqual(['signInFailed', 'verifyCode', 'refreshReplayed']);
        expect(JSON.stringify(await db.select().from(auditLog))).not.toContain(email);
    });

    test.for(["update audit_log set action = 'none'", 'delete from audit_log', 'truncate audit_log'])(
        'refuses "%s"',
        async (statement) => {
            await expect(db.execute(sql.raw(statement))).rejects.toMatchObject({
                cause: { message: 'The audit log is append-only.' },
            });
        },
    );

    test('when it cannot be written, nothing is shown and nothing changes', async () => {
        const provider = await clinic.provider();
        const client = await clinic.client(provider);
        const params = await clinic.appointment(client, '2027-02-08T14:00:00Z');
        await refuseNewRows('audit_log');

        expect(await outcomeOf(provider.getAppointment({ params }))).toBe('500 internal_error');
        expect(await outcomeOf(provider.cancelAppointment({ params }))).toBe('500 internal_error');
        expect(await client.getAppointment({ params })).toMatchObject({ status: 'scheduled' });
        clinic.logs.length = 0;
    });
});

test('a failed query is logged without the values that it carried', async () => {
    const client = await clinic.client();
    await refuseNewRows('cards');
    await outcomeOf(
        client.saveCard({ body: { token: MARKER, brand: 'Visa', last4: '4242', expMonth: 1, expYear: 2040 } }),
    );

    const logged = clinic.logs.splice(0).join();
    expect(logged).toContain('"route":"saveCard"');
    expect(holdsMarker(logged)).toBe(false);
});

async function refuseNewRows(table) {
    await db.execute(sql`alter table ${sql.identifier(table)} add constraint broken check (false) not valid`);
    onTestFinished(
        async () => void (await db.execute(sql`alter table ${sql.identifier(table)} drop constraint broken`)),
    );
}
