import { randomUUID } from 'node:crypto';

import { DAY, toIso } from '@leeward/core/time/units';
import { SAMPLE_CLINIC } from '@leeward/dev/sample/clinic';
import { SAMPLE_CONSENT } from '@leeward/dev/sample/consent';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic, START } from '@leeward/test/support/clinic';
import { openEventStream } from '@leeward/test/support/events';
import { book, bookedPractice, feb, OFFICE_HOURS, practice } from '@leeward/test/support/scheduling';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { users } from '@/accounts/tables';
import { readCoveredStates } from '@/clinic/coveredStates';

import { BATCH_SIZE } from './exports/csv';

const clinic = await openClinic({ LEEWARD_SMS_URL: '', LEEWARD_SMS_KEY: '' });
const { operator, anyone, context } = clinic;

describe('set-up', () => {
    const save = (changes) =>
        operator.saveClinicSetup({ body: { ...SAMPLE_CLINIC, consent: SAMPLE_CONSENT, ...changes } });

    test('only changed words make a new version of the consent, and the old one stays readable', async () => {
        const { telehealth, privacy } = SAMPLE_CONSENT.en;
        const savedOnWindows = { telehealth: `\uFEFF${telehealth.replaceAll('\n', '\r\n')}\r\n`, privacy };
        expect(
            (await save({ name: 'Harbor', consent: { ...SAMPLE_CONSENT, en: savedOnWindows } })).consentVersion,
        ).toBe(1);
        expect((await save({ consent: { en: { telehealth: 'Shorter.', privacy } } })).consentVersion).toBe(2);

        expect(await anyone.getConsent({ query: { language: 'es' } })).toMatchObject({
            version: 2,
            language: 'en',
            telehealth: 'Shorter.',
        });
        expect(await anyone.getConsent({ query: { language: 'es', version: 1 } })).toMatchObject(SAMPLE_CONSENT.es);
    });

    test('the on-call address must be one that this server can reach', async () => {
        expect(await outcomeOf(save({ onCallEmail: null }))).toBe('400 invalid_request');
        expect(await outcomeOf(save({ onCallEmail: null, onCallPhone: '212 555 0199' }))).toBe(
            '422 on_call_unreachable',
        );
    });

    test('an open app hears of new prices', async () => {
        const stream = await openEventStream(await clinic.client());
        await save({});
        await expect.poll(() => stream.events, { timeout: 60_000 }).toContainEqual({ topic: 'billing' });
        stream.close();
    });
});

describe('providers', () => {
    const details = (changes) => ({
        displayName: 'Ines Duarte',
        email: `${randomUUID()}@example.com`,
        credentials: 'PhD',
        licensedStates: ['NY'],
        timeZone: 'America/Chicago',
        ...changes,
    });

    test('one is added once, invited, and found by whatever is typed', async () => {
        const body = details({
            email: ' Ines@Example.COM ',
            phone: '(312) 555-0188',
            licensedStates: ['ny', 'IL', 'NY'],
        });
        const added = await operator.addProvider({ body, key: 'ines' });

        expect(added).toMatchObject({
            email: 'ines@example.com',
            licensedStates: ['IL', 'NY'],
            clientCount: 0,
            hasWeeklyHours: false,
        });
        expect(await operator.addProvider({ body, key: 'ines' })).toEqual(added);
        expect(await outcomeOf(operator.addProvider({ body }))).toBe('409 address_in_use');
        expect(await clinic.mailTo(added.email)).toMatchObject([{ subject: 'Your Leeward account is ready' }]);
        for (const who of [added.id.toUpperCase(), 'INES@example.com ', '312.555.0188']) {
            expect((await operator.lookUpPerson({ body: { role: 'provider', who } })).id).toBe(added.id);
            expect(await outcomeOf(operator.lookUpPerson({ body: { role: 'client', who } }))).toBe('404 nobody_named');
        }
    });

    test('a change leaves the rest alone, keeps licences that are in use, and signs out on a new address', async () => {
        const { provider, client } = await practice(clinic);
        const change = (body) => operator.changeProvider({ params: provider, body });
        const { bio } = (await client.getMe()).provider;

        expect(await change({ credentials: 'LMHC', licensedStates: ['NY'] })).toMatchObject({
            clientCount: 1,
            hasWeeklyHours: true,
        });
        expect((await client.getMe()).provider).toMatchObject({ credentials: 'LMHC', bio });
        await expect(change({ licensedStates: ['NJ'] })).rejects.toThrow('still has clients in New York');
        expect(await outcomeOf(change({ email: client.email }))).toBe('409 address_in_use');
        expect(await outcomeOf(provider.getMe())).toBe('ok');

        await change({ email: details().email });
        expect(await outcomeOf(provider.getMe())).toBe('401 unauthenticated');
    });

    test('retiring waits until no client is left, and then ends their access and their cover', async () => {
        const { provider, client } = await practice(clinic);
        await operator.changeProvider({ params: provider, body: { licensedStates: ['NY', 'WY'] } });
        expect(await outcomeOf(operator.retireProvider({ params: provider }))).toBe('409 provider_has_clients');
        expect(await readCoveredStates(context)).toContain('WY');

        await operator.dischargeClient({ params: client });
        expect(await operator.retireProvider({ params: provider })).toMatchObject({
            retiredAt: toIso(START),
            email: null,
        });
        expect(await outcomeOf(provider.getMe())).toBe('401 unauthenticated');
        expect(await readCoveredStates(context)).not.toContain('WY');
        expect(await outcomeOf(operator.assignClient({ params: client, body: { providerId: provider.id } }))).toBe(
            '409 provider_retired',
        );
    });
});

describe('exports', () => {
    /** For sheets with no comma in any cell. */
    function rowsIn(csv) {
        const [names, ...lines] = csv
            .trim()
            .split('\n')
            .map((line) => line.split(','));
        return lines.map((cells) => Object.fromEntries(names.map((name, index) => [name, cells[index]])));
    }

    test('the ledger has each charge and refund of a period, and no name once the client is deleted', async () => {
        const { client, appointment, params } = await bookedPractice(clinic);
        await clinic.advance(DAY);
        await client.cancelAppointment({ params });
        await clinic.advance(0);
        const ledger = async (query) =>
            rowsIn(await operator.exportLedger({ query: { clientId: client.id, ...query } }));

        const both = {
            amount_usd: '25.00',
            status: 'succeeded',
            client_email: client.email,
            appointment_start_at: feb(8),
        };
        expect(await ledger()).toMatchObject([
            { ...both, kind: 'charge', id: appointment.paymentId },
            { ...both, kind: 'refund', refund_of: appointment.paymentId },
        ]);
        expect(await ledger({ before: toIso(START + DAY) })).toMatchObject([{ kind: 'charge' }]);
        expect(await ledger({ from: toIso(START + DAY) })).toMatchObject([{ kind: 'refund' }]);

        await context.db.update(users).set({ deletedAt: START }).where(eq(users.id, client.id));
        expect(await ledger()).toMatchObject(
            Array(2).fill({ client_id: client.id, client_name: '', client_email: '' }),
        );
    });

    test.for([
        ['=HYPERLINK(A1)', "'=HYPERLINK(A1)"],
        ['+1+1', "'+1+1"],
        ['-2+3', "'-2+3"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['＝1+1', "'＝1+1"],
        ['Sam; =1+1', "Sam; '=1+1"],
        ['Zoë Day-Lewis', 'Zoë Day-Lewis'],
    ])('a client named %s is exported as text', async ([displayName, cell]) => {
        const client = await clinic.client(await clinic.provider({ hours: OFFICE_HOURS }), { displayName });
        await book(client, feb(8));
        expect(rowsIn(await operator.exportLedger({ query: { clientId: client.id } }))).toMatchObject([
            { client_name: cell },
        ]);
    });

    test('the audit log comes whole and in order across batches, and ends with the export itself', async () => {
        const [clientId, otherId] = [randomUUID(), randomUUID()];
        const total = 2 * BATCH_SIZE + 1;
        await context.db.execute(sql`insert into audit_log (at, action, target_id, client_ids)
            select ${toIso(START)}, 'filler', n, array[${clientId}, ${otherId}]::uuid[] from generate_series(1, ${total}::int) as n`);

        const theirs = rowsIn(await operator.exportAuditLog({ query: { clientId } }));
        expect(theirs.pop()).toMatchObject({ action: 'exportAuditLog', actor_role: 'operator', client_id: clientId });
        expect(theirs.map((row) => `${row.target_id} ${row.client_id}`)).toEqual(
            Array.from({ length: total }, (_, index) => `${index + 1} ${clientId}`),
        );
        expect(rowsIn(await operator.exportAuditLog()).filter(({ action }) => action === 'filler')).toHaveLength(
            2 * total,
        );
    });
});
