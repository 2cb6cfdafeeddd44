import { DAY, HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { answering } from '@leeward/test/support/assessments';
import { openClinic, START } from '@leeward/test/support/clinic';
import { feb, join, practice } from '@leeward/test/support/scheduling';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { clientCipher } from '@/platform/keys/clientKeys';

import { assessmentResults } from './tables';

const clinic = await openClinic();

describe('scoring', () => {
    test('the server scores, ignores a score that it is sent, and keeps the answers under the record key', async () => {
        const client = await clinic.client();
        const { body } = answering('221211210');
        const result = await client.submitAssessment({ body: { ...body, score: 0, band: 'minimal' } });

        expect(result).toMatchObject({ score: 12, band: 'moderate', crisis: false, dueAt: toIso(START + 28 * DAY) });
        const [row] = await clinic.context.db
            .select()
            .from(assessmentResults)
            .where(eq(assessmentResults.id, result.id));
        const cipher = await clientCipher(clinic.context, client.id, 'record');
        expect(cipher.openJson(row.sealedAnswers, result.id)).toEqual(body.answers);
    });

    test.for([
        ['PHQ9', [1, 1, 1, 1, 1, 1, 1], 'one answer for each question'],
        ['GAD7', [1, 1, 1, 1, 1, 1, 1, 1, 1], 'one answer for each question'],
        ...[4, -1, 1.5, null, '2'].map((odd) => ['GAD7', [odd, 1, 1, 1, 1, 1, 1], 'whole number from 0 to 3']),
    ])('%s with %j is refused in words', async ([instrument, answers, words]) => {
        const client = await clinic.client();
        const refusal = await client.submitAssessment({ body: { instrument, answers } }).catch((error) => error);
        expect(Object.values(refusal.fields)).toEqual([expect.stringContaining(words)]);
        expect((await client.listAssessments()).items).toEqual([]);
    });

    test('repeats under one key give one result, and the list pages newest first', async () => {
        const client = await clinic.client();
        const repeats = await Promise.all(
            [1, 2, 3].map(() => client.submitAssessment({ ...answering('1111111'), key: 'a' })),
        );
        const later = await client.submitAssessment(answering('2222222'));

        const first = await client.listAssessments({ query: { limit: 1 } });
        expect(first.items).toEqual([later]);
        expect(await client.listAssessments({ query: { cursor: first.nextCursor } })).toEqual({
            items: [repeats[2]],
            nextCursor: null,
        });
    });
});

describe('the reminder', () => {
    test('comes once after 28 days for both questionnaires, and says nothing clinical', async () => {
        const client = await clinic.client();
        await client.submitAssessment(answering('221211210'));
        await clinic.advance(2 * MINUTE);
        await client.submitAssessment(answering('1111111'));

        await clinic.setClock('2027-03-01T08:59-05:00');
        expect(await clinic.mailTo(client.email)).toEqual([]);
        await clinic.advance(MINUTE);

        const mails = await clinic.mailTo(client.email);
        expect(mails).toMatchObject([{ text: expect.stringContaining('/app/progress') }]);
        expect(JSON.stringify(mails)).not.toMatch(/mood|anxi|PHQ|GAD|score/i);
    });

    test('is not sent after a newer result, with its switch off, or after discharge', async () => {
        const [early, silenced, discharged, reminded] = await Promise.all([1, 2, 3, 4].map(() => clinic.client()));
        const all = [early, silenced, discharged, reminded];
        for (const client of all) await client.submitAssessment(answering('1111111'));
        await clinic.advance(10 * DAY);
        await early.submitAssessment(answering('1111111'));
        await silenced.updateMe({ body: { notifications: { questionnaires: false } } });
        await clinic.operator.dischargeClient({ params: { id: discharged.id }, body: {} });

        await clinic.advance(19 * DAY);

        const reminders = async ({ email }) =>
            (await clinic.mailTo(email)).filter(({ text }) => text.includes('/progress')).length;
        expect(await Promise.all(all.map(reminders))).toEqual([0, 0, 0, 1]);
    });
});

describe('the chart', () => {
    test('a provider lists only their own clients, each with the latest scores', async () => {
        const { provider, client } = await practice(clinic);
        const second = await clinic.client(provider);
        await clinic.client();
        for (const digits of ['333333330', '1111111', '221211210']) await client.submitAssessment(answering(digits));

        const first = await provider.listOwnClients({ query: { limit: 1 } });
        const rest = await provider.listOwnClients({ query: { cursor: first.nextCursor } });

        const scores = [...first.items, ...rest.items].map(({ id, scores }) => [id, scores.map(({ score }) => score)]);
        expect(Object.fromEntries(scores)).toEqual({ [client.id]: [7, 12], [second.id]: [] });
    });

    test('it moves with the client, except for what they told the earlier provider', async () => {
        const { provider, client } = await practice(clinic);
        const params = { id: client.id };
        const result = await client.submitAssessment(answering('221211210'));
        const session = await clinic.appointment(client, feb(1));
        await clinic.setClock(feb(1));
        for (const role of ['client', 'provider']) await join(clinic, session, role);
        await clinic.advance(2 * HOUR);
        await client.rateSession({ body: { appointmentId: session.id, stars: 2, comment: 'We did not click.' } });
        const record = { results: [result], intake: { emergencyPhone: '+12125550177' } };
        expect(await provider.getChart({ params })).toMatchObject({
            ...record,
            ratings: [{ stars: 2, comment: 'We did not click.', sessionStartAt: feb(1) }],
        });

        const next = await clinic.provider();
        await clinic.operator.reassignClient({ params, body: { providerId: next.id } });

        expect(await next.getChart({ params })).toMatchObject({ ...record, ratings: [] });
        expect(await outcomeOf(provider.getChart({ params }))).toBe('404 not_found');
    });
});
