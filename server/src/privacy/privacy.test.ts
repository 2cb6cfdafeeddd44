import { DAY } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { formWith, plainPicture } from '@leeward/test/support/images';
import { newcomer } from '@leeward/test/support/intake';
import { ask, messagesIn, threadIdOf } from '@leeward/test/support/messages';
import { book, bookedPractice, feb, slotsOn } from '@leeward/test/support/scheduling';
import { getTableName, sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { journals } from '@/journal/tables';
import { findCard } from '@/payments/billing';
import { saveCard } from '@/payments/saveCard';
import { inTransaction } from '@/platform/transaction';

import { ERASED, SEALED, UNTOUCHED } from './deletion/rules';

const clinic = await openClinic();

const MARKUP = '<script>alert("ليلة")</script> & more';

/** Every table's rows, as the database itself lists them. */
async function everyTable() {
    const { db } = clinic.context;
    const { rows } = await db.execute(
        sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
    );
    const read = async ({ tablename }) => [
        tablename,
        (await db.execute(sql`select to_jsonb(t) as row from ${sql.identifier(tablename)} t`)).rows.map(
            ({ row }) => row,
        ),
    ];
    return Object.fromEntries(await Promise.all(rows.map(read)));
}

/** Someone who has used every part of Leeward. */
async function longTimeClient() {
    const { provider, client, params } = await bookedPractice(clinic);
    const proposal = await provider.proposeTime({ params, body: { proposedStartAt: feb(9) } });
    await client.declineProposal({ params: proposal, body: { clientNote: 'Mondays suit me' } });
    await clinic.setClock(feb(8));
    for (const person of [client, provider]) await person.joinSession({ params });
    await provider.endSession({ params });
    await client.rateSession({ body: { appointmentId: params.id, stars: 4, comment: 'Kind' }, key: 'rating' });
    await client.setEarlierAlert({ params: await book(client, feb(12)), body: { enabled: true } });
    await client.submitAssessment({ body: { instrument: 'PHQ9', answers: Array(9).fill(1) } });
    await client.saveJournalEntry({ body: { title: 'Night', body: MARKUP, mood: 1, tags: ['sleep'] } });
    await client.http.put('/push-token', { token: 'phone-1', platform: 'ios' });

    const upload = await client.createUpload({ body: formWith(await plainPicture(8, 6).png().toBuffer()) });
    await client.saveCardSide({ body: { side: 'front', uploadId: upload.id } });

    const threadId = await threadIdOf(client);
    await provider.sendMessage({ body: { threadId, text: 'How was the week?' } });
    await ask(client, 'What is my copay?');
    return { provider, client, params, upload, threadId };
}

test('every table has a deletion rule', async () => {
    const ruled = [...ERASED, ...SEALED].flatMap(({ owner, takes = [] }) => [owner.table, ...takes]).concat(UNTOUCHED);

    expect(new Set(ruled.map(getTableName))).toEqual(new Set(Object.keys(await everyTable())));
});

test('a deletion leaves only the sealed clinical record, and the purge leaves only the audit log', async () => {
    const { provider, client, params, threadId } = await longTimeClient();
    const closedPhone = await clinic.tokensFor(client.id);
    const tablesInUse = async () =>
        Object.entries(await everyTable()).flatMap(([name, rows]) => (rows.length > 0 ? name : []));
    const request = await client.requestDeletion();
    const before = await tablesInUse();

    expect(await outcomeOf(clinic.operator.carryOutDeletion({ params: request }))).toBe('409 flag_open');
    expect((await client.getDeletion()).request.status).toBe('processing');
    expect(await outcomeOf(client.withdrawDeletion({ params: request }))).toBe('409 deletion_begun');
    for (const flag of (await provider.listFlags()).items) await provider.acknowledgeFlag({ params: flag });
    expect((await clinic.operator.carryOutDeletion({ params: request })).status).toBe('done');

    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 5000, refundedCents: 2500 });
    const [after, tables] = [await tablesInUse(), await everyTable()];
    expect(new Set(before.filter((name) => !after.includes(name)))).toEqual(
        new Set([
            'cards',
            'earlier_alerts',
            'idempotency_keys',
            'insurance_cards',
            'journal_edits',
            'journal_entries',
            'journals',
            'time_claims',
            'uploads',
        ]),
    );
    expect(tables.client_keys).toEqual([{ client_id: client.id, personal: null, record: expect.any(String) }]);
    expect(tables.threads).toMatchObject([{ id: threadId }]);
    expect(tables.messages).toMatchObject([{ thread_id: threadId }]);
    expect(tables.users.find(({ id }) => id === client.id)).toMatchObject({ display_name: '', sealed_name: null });
    expect(JSON.stringify(tables)).not.toMatch(new RegExp(`${client.email}|Rivera|phone-1|working-`));
    expect(new Set(Object.keys(tables).filter((name) => JSON.stringify(tables[name]).includes(client.id)))).toEqual(
        new Set([
            'appointments',
            'assessment_results',
            'audit_log',
            'client_keys',
            'client_profiles',
            'deletion_requests',
            'intakes',
            'jobs',
            'ledger',
            'safety_flags',
            'sign_ins',
            'threads',
            'users',
        ]),
    );

    expect(await outcomeOf(client.getMe())).toBe('401 unauthenticated');
    expect(await outcomeOf(provider.getAppointment({ params }))).toBe('404 not_found');
    expect(await outcomeOf(provider.getChart({ params: { id: client.id } }))).toBe('404 not_found');
    expect(await outcomeOf(messagesIn(provider, threadId))).toBe('404 not_found');
    expect(await slotsOn(provider, 12)).toContain(feb(12));
    expect(await clinic.mailTo(provider.email)).toContainEqual(
        expect.objectContaining({ subject: 'Your client list has changed' }),
    );
    expect((await clinic.mailTo(client.email)).at(-1).subject).toBe('Your Leeward account was deleted');

    await clinic.setClock('2034-02-07T14:00:00Z');
    await clinic.standIn.server.tidy();
    expect(await outcomeOf(clinic.anyone.refreshTokens({ body: closedPhone }))).toBe('401 account_deleted');
    expect(await tablesInUse()).toEqual(
        expect.arrayContaining(['intakes', 'appointments', 'assessment_results', 'ledger']),
    );

    await clinic.advance(DAY);
    await clinic.standIn.server.tidy();
    expect(new Set(await tablesInUse())).toEqual(
        new Set([
            'audit_log',
            'availability',
            'clinic',
            'consent_versions',
            'provider_profiles',
            'server_keys',
            'users',
        ]),
    );
    expect((await everyTable()).users).toMatchObject([{ id: provider.id }]);
});

test('a row that slipped in during a deletion goes with the purge, and does not block it', async () => {
    const client = await clinic.client();
    await clinic.operator.carryOutDeletion({ params: await client.requestDeletion() });
    await clinic.context.db.insert(journals).values({ clientId: client.id, version: 1 });

    await clinic.setClock('2034-02-02T12:00:00Z');
    await clinic.standIn.server.tidy();

    expect(JSON.stringify({ ...(await everyTable()), audit_log: [] })).not.toContain(client.id);
});

test('an account can be deleted during intake', async () => {
    const client = await newcomer(clinic);
    await clinic.operator.carryOutDeletion({ params: await client.requestDeletion() });
    expect(await outcomeOf(client.getMe())).toBe('401 unauthenticated');
});

test('a card that was still on its way during a deletion is not kept', async () => {
    const { context } = clinic;
    const client = await clinic.client();
    const body = await findCard(context, client.id);
    const admittedCall = { ...context, caller: client, body, transaction: (work) => inTransaction(context, work) };

    await clinic.operator.carryOutDeletion({ params: await client.requestDeletion() });

    await expect(saveCard(admittedCall)).rejects.toThrow('not_found');
    expect(await findCard(context, client.id)).toBeUndefined();
});

test('there is one open request at a time; it mails the coordinator, and can be taken back', async () => {
    const client = await clinic.client();
    const request = await client.requestDeletion();

    expect(await outcomeOf(client.requestDeletion())).toBe('409 deletion_requested');
    expect(await client.getDeletion()).toEqual({ request: { ...request, status: 'received' }, retentionYears: 7 });
    const { coordinatorEmail } = await clinic.operator.getClinicSetup();
    expect((await clinic.mailTo(coordinatorEmail)).at(-1).text).toContain(`leeward deletions carry-out ${client.id}`);

    await client.withdrawDeletion({ params: request });
    expect(await outcomeOf(clinic.operator.carryOutDeletion({ params: request }))).toBe('404 not_found');
    expect(await outcomeOf(client.requestDeletion())).toBe('ok');
});

test('a provider’s deletion retires them, once their clients are reassigned', async () => {
    const { provider, client, params } = await bookedPractice(clinic);
    const request = await provider.requestDeletion();
    expect(await outcomeOf(clinic.operator.carryOutDeletion({ params: request }))).toBe('409 provider_has_clients');

    await clinic.operator.reassignClient({
        params: { id: client.id },
        body: { providerId: (await clinic.provider()).id, shownAppointmentIds: [params.id] },
    });
    await clinic.operator.carryOutDeletion({ params: request });

    expect(await outcomeOf(provider.getMe())).toBe('401 unauthenticated');
    expect((await client.getAppointment({ params })).provider.displayName).toBe('Maya Okafor');
});

test('a download holds everything of the client’s, for a program and for a person, and their text stays text', async () => {
    const { client, upload } = await longTimeClient();

    const files = unzipSync((await client.http.get('/me/data', { responseType: 'arraybuffer' })).data);

    expect(JSON.parse(strFromU8(files['data.json']))).toMatchObject({
        account: { email: client.email, card: { last4: '4242' } },
        intake: { intakeStatus: 'complete' },
        appointments: [{ status: 'completed', rating: { comment: 'Kind' } }, { status: 'scheduled' }],
        payments: [{ amountCents: 2500 }, { amountCents: 2500 }],
        questionnaires: [{ score: 9 }],
        safetyAlerts: [{ cause: 'questionnaire', answer: 1 }],
        consentTexts: { version: 1 },
        journal: [{ body: MARKUP }],
        providerMessages: [{ text: 'How was the week?', providerName: 'Maya Okafor' }],
        assistantMessages: [{ text: 'What is my copay?' }, { author: 'assistant' }],
        images: [{ file: `images/${upload.id}.png`, uses: ['card_front'] }],
    });
    expect(await sharp(files[`images/${upload.id}.png`]).metadata()).toMatchObject({ width: 8, height: 6 });
    const page = strFromU8(files['index.html']);
    for (const words of [
        '&lt;script&gt;alert(&quot;ليلة',
        'February 8, 2027',
        'Mondays suit me',
        'We do not record sessions.',
        'Several days',
        'How was the week?',
        'What is my copay?',
        '$25.00',
    ])
        expect(page).toContain(words);
    expect(page).not.toContain('<script');
});
