import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@leeward/core/time/units';
import { SAMPLE_CLINIC } from '@leeward/dev/sample/clinic';
import { openClinic } from '@leeward/test/support/clinic';
import { book, feb, practice } from '@leeward/test/support/scheduling';
import { newPhone, sentTo } from '@leeward/test/support/signIn';
import { eq, gt } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { saveClinic } from '@/clinic/clinic';
import { jobs } from '@/platform/jobs/tables';
import { createMailer } from '@/platform/mail';
import { createTrust } from '@/platform/tls/outgoing';

import { users } from './tables';

const clinic = await openClinic();
const { context, operator } = clinic;

const BOOKED_THEN_CANCELLED = [expect.stringMatching(/^You have an appointment/), expect.stringMatching(/cancelled/)];

const filtered = () => `${randomUUID()}@example.filtered`;
const changeUser = ({ id }, values) => context.db.update(users).set(values).where(eq(users.id, id));
const bookAndCancel = async (client) => client.cancelAppointment({ params: await book(client, feb(8)) });

test('a message that is refused for good goes by text if it can, is logged, and holds up nothing', async () => {
    const { provider, client } = await practice(clinic);
    const phone = newPhone();
    await changeUser(client, { email: filtered(), phone });
    await changeUser(provider, { email: filtered() });

    await bookAndCancel(client);

    expect(await sentTo(clinic, { phone })).toEqual(BOOKED_THEN_CANCELLED);
    expect(await context.db.$count(jobs, gt(jobs.attempts, 0))).toBe(0);
    expect(clinic.logs.filter((line) => line.includes('message_refused'))).toHaveLength(4);
});

test('a safety alert that is refused so goes to the on-call clinician, and is tried until it arrives', async () => {
    const { provider, client } = await practice(clinic);
    await changeUser(provider, { email: filtered() });
    await saveClinic(context, { ...SAMPLE_CLINIC, onCallEmail: filtered() });

    await client.reportCrisisAnswer({ body: { sittingId: randomUUID(), answer: 1 } });
    await clinic.advance(MINUTE);
    expect((await operator.listEscalatedFlags()).items).toMatchObject([
        { escalation: { reason: 'unreachable' }, providerToldAt: null, onCallToldAt: null },
    ]);

    await saveClinic(context, SAMPLE_CLINIC);
    await clinic.advance(MINUTE);
    expect(await sentTo(clinic, { email: SAMPLE_CLINIC.onCallEmail })).toEqual([expect.stringMatching(/^Urgent/)]);
});

test('while the sender is refused, notices go by text if they can, and otherwise wait in order', async () => {
    const mailer = createMailer(
        { ...context.settings, mailFrom: 'care@example.invalid' },
        createTrust(clinic.standIn.caFile),
    );
    onTestFinished(mailer.close);
    const wrongSender = vi.spyOn(context.mailer, 'send').mockImplementation(mailer.send);
    const { provider, client } = await practice(clinic);
    const phone = newPhone();
    await changeUser(client, { phone });

    await bookAndCancel(client);
    expect(await sentTo(clinic, { phone })).toEqual(BOOKED_THEN_CANCELLED);
    expect(await sentTo(clinic, provider)).toEqual([]);
    expect(clinic.logs.join()).toContain('sender_refused');

    wrongSender.mockRestore();
    await clinic.advance(HOUR);
    expect(await sentTo(clinic, provider)).toEqual(BOOKED_THEN_CANCELLED);
});
