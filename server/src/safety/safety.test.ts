import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import { SAMPLE_CLINIC } from '@leeward/dev/sample/clinic';
import { outcomeOf } from '@leeward/test/support/api';
import { answering } from '@leeward/test/support/assessments';
import { openClinic, START } from '@leeward/test/support/clinic';
import { fillIntake, newcomer } from '@leeward/test/support/intake';
import { OFFICE_HOURS, practice } from '@leeward/test/support/scheduling';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { users } from '@/accounts/tables';
import { saveClinic } from '@/clinic/clinic';
import { readSettings } from '@/platform/settings';
import { inTransaction } from '@/platform/transaction';

import { raiseFlag } from './raiseFlag';

const clinic = await openClinic();
const { context, operator } = clinic;
afterEach(() => vi.restoreAllMocks());

const tap = (client, answer = 1, sittingId = randomUUID()) =>
    client.reportCrisisAnswer({ body: { sittingId, answer } });
const flagsOf = async ({ provider, client }) => (await provider.getChart({ params: { id: client.id } })).flags;
const alertsTo = async ({ email }) =>
    (await clinic.mailTo(email)).filter(({ subject }) => subject.startsWith('Urgent'));
const onCallAlerts = async ({ id }) =>
    (await clinic.mailTo(SAMPLE_CLINIC.onCallEmail)).filter(({ text }) => text.includes(id));
const escalatedFor = async ({ id }) =>
    (await operator.listEscalatedFlags()).items.filter(({ client }) => client.id === id);
const changeUser = ({ id }, values) => context.db.update(users).set(values).where(eq(users.id, id));

async function flagged(people) {
    const { provider, client } = people ?? (await practice(clinic));
    await tap(client);
    const [flag] = await flagsOf({ provider, client });
    return { provider, client, flag, params: { id: flag.id } };
}

async function expectEscalated({ client, flag }, reason) {
    expect(await onCallAlerts(flag)).toHaveLength(1);
    expect(await escalatedFor(client)).toMatchObject([{ id: flag.id, escalation: { reason } }]);
}

describe('raising a flag', () => {
    test('item 9 alone mails the provider at once, whatever their switches, with nothing clinical', async () => {
        const { provider, client } = await practice(clinic);
        await provider.updateMe({
            body: { notifications: { reminders: false, messages: false, questionnaires: false } },
        });

        expect(await client.submitAssessment(answering('000000001'))).toMatchObject({ band: 'minimal', crisis: true });

        expect((await provider.listFlags()).items).toMatchObject([{ cause: 'questionnaire', escalation: null }]);
        const alerts = await alertsTo(provider);
        expect(alerts).toMatchObject([{ text: expect.stringContaining(`/app/clients/${client.id}`) }]);
        expect(JSON.stringify(alerts)).not.toMatch(/Sam|Rivera|PHQ|harm|suicid|crisis|risk|question/i);
    });

    test('the highest total with item 9 at 0 raises none', async () => {
        const people = await practice(clinic);
        await people.client.submitAssessment(answering('333333330'));
        expect(await flagsOf(people)).toEqual([]);
    });

    test('the taps and the result of one sitting raise one flag, even when they race', async () => {
        const { provider, client } = await practice(clinic);
        const sittingId = randomUUID();
        const [result] = await Promise.all([
            client.submitAssessment(answering('111111111', sittingId)),
            ...[1, 3, 2, 1].map((answer) => tap(client, answer, sittingId)),
        ]);

        expect(await flagsOf({ provider, client })).toMatchObject([{ item: { answer: 3, resultId: result.id } }]);
        expect(await alertsTo(provider)).toHaveLength(1);
    });

    test('once acknowledged, a sitting raises another only for a worse answer, or a day later', async () => {
        const { provider, client } = await practice(clinic);
        const sittingId = randomUUID();
        const acknowledgeAfter = async (answer) => {
            await tap(client, answer, sittingId);
            const { items } = await provider.listFlags();
            for (const { id } of items) await provider.acknowledgeFlag({ params: { id } });
            return items.length;
        };

        expect([await acknowledgeAfter(1), await acknowledgeAfter(1), await acknowledgeAfter(3)]).toEqual([1, 0, 1]);
        await clinic.advance(DAY);
        expect(await acknowledgeAfter(1)).toBe(1);
    });

    test('a flag stands when the answer is taken back, and one client’s sitting never hides another’s', async () => {
        const { provider, client } = await practice(clinic);
        const sittingId = randomUUID();
        await tap(client, 2, sittingId);
        await client.submitAssessment(answering('111111110', sittingId));
        await tap(await clinic.client(provider), 1, sittingId);
        expect((await provider.listFlags()).items).toHaveLength(2);
    });

    test('an answer that waited offline keeps its time, and a fast clock is not believed', async () => {
        const people = await practice(clinic);
        for (const at of [START - 3 * HOUR, START + DAY])
            await people.client.reportCrisisAnswer({
                body: { sittingId: randomUUID(), answer: 1, answeredAt: toIso(at) },
            });
        expect((await flagsOf(people)).map(({ item }) => Date.parse(item.answeredAt))).toEqual([
            START,
            START - 3 * HOUR,
        ]);
    });

    test('one from the assistant’s thread gives only the time and the cause', async () => {
        const people = await practice(clinic);
        await inTransaction(context, (tx) => raiseFlag(tx, { clientId: people.client.id, cause: 'assistant' }));
        const [{ id, client, ...shown }] = await flagsOf(people);
        expect(shown).toEqual({
            cause: 'assistant',
            raisedAt: toIso(START),
            item: null,
            escalation: null,
            acknowledgement: null,
        });
    });
});

describe('escalation', () => {
    test('comes at exactly an hour, even if the job is late, and once', async () => {
        const scene = await flagged();
        await clinic.advance(HOUR - 1);
        expect([await escalatedFor(scene.client), await onCallAlerts(scene.flag)]).toEqual([[], []]);

        clinic.standIn.clock.hold(START + HOUR);
        expect(await escalatedFor(scene.client)).toHaveLength(1);

        await clinic.advance(DAY);
        await expectEscalated(scene, 'unacknowledged');
        expect(JSON.stringify(await onCallAlerts(scene.flag))).not.toMatch(/Sam|Rivera|PHQ|harm|question/i);
        expect((await scene.provider.listFlags()).items).toMatchObject([{ escalation: { at: toIso(START + HOUR) } }]);
    });

    test('the hour is a setting', async () => {
        const mail = { LEEWARD_SMTP_URL: context.settings.smtpUrl, LEEWARD_MAIL_FROM: context.settings.mailFrom };
        const read = (minutes) => readSettings({ ...mail, LEEWARD_ESCALATION_MINUTES: minutes }).escalationMinutes;
        expect(() => read('0')).toThrow('LEEWARD_ESCALATION_MINUTES must be from 1 to 1440 minutes');
        vi.spyOn(context.settings, 'escalationMinutes', 'get').mockReturnValue(read('15'));

        const scene = await flagged();
        await clinic.advance(15 * MINUTE);
        await expectEscalated(scene, 'unacknowledged');
    });

    test('acknowledging in time stops it, and the first acknowledgement stands', async () => {
        const scene = await flagged();
        await clinic.advance(59 * MINUTE);
        await scene.provider.acknowledgeFlag(scene);
        await clinic.advance(DAY);
        await operator.acknowledgeFlagAsOperator(scene);

        expect(await onCallAlerts(scene.flag)).toEqual([]);
        expect(await flagsOf(scene)).toMatchObject([
            { escalation: null, acknowledgement: { by: 'provider', at: toIso(START + 59 * MINUTE) } },
        ]);
    });

    test('is immediate on the provider’s day off, and the clinic can acknowledge', async () => {
        const exceptions = [{ date: '2027-02-01', unavailable: true }];
        const scene = await flagged(await practice(clinic, { ...OFFICE_HOURS, exceptions }));
        await expectEscalated(scene, 'day_off');
        expect(await alertsTo(scene.provider)).toHaveLength(1);

        await operator.acknowledgeFlagAsOperator(scene);
        expect([await escalatedFor(scene.client), (await scene.provider.listFlags()).items]).toEqual([[], []]);
    });

    test('is immediate during intake, with a number to call, and the first provider inherits the flag', async () => {
        const client = await newcomer(clinic);
        await fillIntake(client, 'baseline');
        await tap(client);
        const [flag] = await escalatedFor(client);
        expect(flag).toMatchObject({
            provider: null,
            contact: { phone: '+12125550142', emergencyName: 'Rami Haddad' },
        });
        await expectEscalated({ client, flag }, 'no_provider');

        await fillIntake(client);
        const provider = await clinic.provider({ hours: OFFICE_HOURS });
        await operator.assignClient({ params: { id: client.id }, body: { providerId: provider.id } });

        expect((await provider.listFlags()).items).toMatchObject([{ id: flag.id }]);
        expect(await alertsTo(provider)).toHaveLength(1);
    });

    test('a flag follows a reassignment, and its hour does not start again', async () => {
        const scene = await flagged();
        const next = await clinic.provider({ hours: OFFICE_HOURS });
        await clinic.advance(40 * MINUTE);
        await operator.reassignClient({ params: { id: scene.client.id }, body: { providerId: next.id } });

        expect((await next.listFlags()).items).toMatchObject([{ id: scene.flag.id, escalation: null }]);
        expect(await alertsTo(next)).toHaveLength(1);
        expect((await scene.provider.listFlags()).items).toEqual([]);
        expect(await outcomeOf(scene.provider.acknowledgeFlag(scene))).toBe('404 not_found');
        await clinic.advance(20 * MINUTE);
        await expectEscalated(scene, 'unacknowledged');
    });

    test('a discharge hands an open flag to the on-call clinician', async () => {
        const scene = await flagged();
        await operator.dischargeClient({ params: { id: scene.client.id }, body: {} });
        await expectEscalated(scene, 'no_provider');
    });

    test('a deleted account’s open flag leaves the provider’s app, and is still escalated', async () => {
        const scene = await flagged();
        await changeUser(scene.client, { deletedAt: START });
        expect((await scene.provider.listFlags()).items).toEqual([]);
        await clinic.advance(HOUR);
        await expectEscalated(scene, 'unacknowledged');
    });
});

describe('when an alert cannot be delivered', () => {
    test('a provider whose address is refused is passed over at once', async () => {
        const people = await practice(clinic);
        await changeUser(people.provider, { email: `${randomUUID()}@example.invalid` });
        await expectEscalated(await flagged(people), 'unreachable');
    });

    test('while mail is down a text goes out, and without a number the flag is escalated and the mail tried again', async () => {
        const outage = vi.spyOn(context.mailer, 'send').mockRejectedValue(new Error('down'));
        const withNumber = await practice(clinic);
        await changeUser(withNumber.provider, { phone: '+12125550190' });
        await flagged(withNumber);
        const { provider, ...scene } = await flagged();
        expect(await alertsTo(provider)).toEqual([]);
        expect(clinic.standIn.world.texts).toMatchObject([
            { to: '+12125550190', text: expect.stringMatching(/^Urgent/) },
        ]);

        outage.mockRestore();
        await clinic.advance(MINUTE);
        expect(await alertsTo(provider)).toHaveLength(1);
        await expectEscalated(scene, 'unreachable');
    });

    test('a refused on-call address shows in the operator’s list, and is tried until it is put right', async () => {
        onTestFinished(() => saveClinic(context, SAMPLE_CLINIC));
        await saveClinic(context, { ...SAMPLE_CLINIC, onCallEmail: 'on-call@example.invalid' });
        const scene = await flagged();
        await clinic.advance(HOUR);
        expect(await escalatedFor(scene.client)).toMatchObject([{ providerToldAt: toIso(START), onCallToldAt: null }]);

        await saveClinic(context, SAMPLE_CLINIC);
        await clinic.advance(MINUTE);
        await expectEscalated(scene, 'unacknowledged');
    });
});
