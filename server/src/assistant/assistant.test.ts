import { TOPICS } from '@leeward/core/assistant/topics';
import { LANGUAGES } from '@leeward/core/text/languages';
import { HOUR } from '@leeward/core/time/units';
import { SAMPLE_CLINIC } from '@leeward/dev/sample/clinic';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { uploadPhoto } from '@leeward/test/support/images';
import { ask, messagesIn, threadIdOf } from '@leeward/test/support/messages';
import { book, bookedPractice, feb, practice } from '@leeward/test/support/scheduling';
import { expect, test } from 'vitest';

const clinic = await openClinic();

const about = (client, topic) => ask(client, { text: '?', topic });
const wordsAbout = async (client, topic) => (await about(client, topic)).text.replace(/\s/g, ' ');

test.for(LANGUAGES)('every topic has a finished answer of its own in %s', async (language) => {
    const { client } = await bookedPractice(clinic);
    await client.updateMe({ body: { language } });

    const answers = [];
    for (const topic of TOPICS) answers.push(await wordsAbout(client, topic));

    expect(new Set(answers).size).toBe(TOPICS.length);
    expect(answers.join(' ')).not.toMatch(/[{}_]|undefined|NaN|\.\./);
    expect(answers.join(' ')).toContain({ en: 'Your copay is $25.00', es: 'Su copago es de $25.00' }[language]);
});

test('a typed question is answered from the client’s own appointments, until the session ends', async () => {
    const { provider, client, params } = await bookedPractice(clinic);
    await provider.proposeTime({ params, body: { proposedStartAt: feb(9) } });

    const answer = await ask(client, 'when is my next appointment?');
    expect(answer.senderId).not.toBe(client.id);
    expect(answer.text).toMatch(/Maya Okafor on Monday, February 8 at 9:00\sAM EST.*waiting.*February 9/s);
    expect(answer.actions).toEqual([{ kind: 'openAppointment', id: params.id }]);

    clinic.standIn.clock.hold(Date.parse(feb(8, '09:20')));
    expect(await wordsAbout(client, 'next_appointment')).toMatch(/EST\. +You can join it now\.$/);
    expect(await wordsAbout(client, 'cancel')).toContain('has started');
    await clinic.setClock(feb(8, '09:51'));
    expect((await about(client, 'next_appointment')).actions).toEqual([{ kind: 'book' }]);
});

test('what a change would cost turns at the deadline, and asking changes nothing', async () => {
    const { client, params } = await bookedPractice(clinic);

    await clinic.setClock(feb(7));
    expect(await wordsAbout(client, 'cancel')).toContain(
        'until Sunday, February 7 at 9:00 AM EST. You would get $25.00',
    );
    expect(await wordsAbout(client, 'move')).toContain('$25.00 carries over');
    await clinic.advance(1);
    expect(await wordsAbout(client, 'cancel')).toContain('the $25.00 for it is not refunded');
    expect(await wordsAbout(client, 'move')).toContain('another $25.00');
    expect((await client.getAppointment({ params })).status).toBe('scheduled');
});

test('booking is not offered at the cap', async () => {
    const { client } = await practice(clinic);
    for (const day of [8, 9, 10, 11]) await book(client, feb(day));

    expect((await about(client, 'book')).actions).toEqual([{ kind: 'ask', topic: 'move' }]);
});

test('a refund is called sent only once the gateway has it', async () => {
    const { client, params } = await bookedPractice(clinic);
    expect(await wordsAbout(client, 'refund')).toContain('no refund');

    clinic.setFaults({ gateway: { mode: 'refuse' } });
    await client.cancelAppointment({ params });
    expect(await wordsAbout(client, 'refund')).toMatch(/\$25\.00 .* hasn’t gone through yet/);

    clinic.setFaults({});
    await clinic.advance(HOUR);
    expect(await wordsAbout(client, 'refund')).toMatch(/\$25\.00, went to your \w+ ending in 4242/);
});

test('only a questionnaire that is due gets a button', async () => {
    const client = await clinic.client();
    await client.submitAssessment({ body: { instrument: 'GAD7', answers: Array(7).fill(0) } });

    expect(await about(client, 'questionnaires')).toMatchObject({
        text: expect.stringMatching(/mood questionnaire is due now.*anxiety questionnaire .* March 1/s),
        actions: [{ kind: 'takeQuestionnaire', instrument: 'PHQ9' }],
    });
});

test('when unsure it says so, and offers topics and the provider', async () => {
    const { text, actions } = await ask(await clinic.client(), 'purple giraffe');

    expect(text).toContain('not sure');
    expect(new Set(actions.map(({ kind }) => kind))).toEqual(new Set(['ask', 'messageProvider']));
});

test('crisis wording comes before any topic, and the flag shows none of it', async () => {
    const { provider, client } = await bookedPractice(clinic);

    const answer = await ask(client, { text: 'Cancel my appointment, I am going to kill myself', topic: 'cancel' });

    expect(answer).toMatchObject({ text: expect.stringContaining('988'), actions: [{ kind: 'getHelp' }] });
    const chart = await provider.getChart({ params: { id: client.id } });
    expect(chart.flags).toMatchObject([{ cause: 'assistant' }]);
    const seen = [chart, await provider.listThreads(), await clinic.mailTo(provider.email)];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`kill myself|${answer.threadId}`));
});

test('the provider can neither read, write nor mark its thread', async () => {
    const { provider, client } = await practice(clinic);
    const threadId = await threadIdOf(client, 'assistant');
    const attempts = [
        messagesIn(provider, threadId),
        provider.sendMessage({ body: { threadId, text: 'Hello' } }),
        provider.markThreadRead({ params: { id: threadId }, body: { sequence: 1 } }),
    ];

    expect(await Promise.all(attempts.map(outcomeOf))).toEqual(Array(3).fill('404 not_found'));
});

test('a photo stays private until it is filed as the card, and then the coordinator is told and can see it', async () => {
    const client = await clinic.client();
    const { id: uploadId, url } = await uploadPhoto(client);
    const mails = async () =>
        (await clinic.mailTo(SAMPLE_CLINIC.coordinatorEmail)).filter(({ text }) => text.includes(client.id));

    const offer = await ask(client, { uploadId });
    expect((await messagesIn(client, offer.threadId))[1]).toMatchObject({ kind: 'image', imageUrl: url, text: null });
    expect([(await clinic.operator.http.get(url)).status, await mails()]).toEqual([404, []]);

    const cardPhoto = offer.actions[1];
    const stranger = await clinic.client();
    for (const theft of [{ uploadId }, { text: 'Back', cardPhoto }])
        expect(await outcomeOf(ask(stranger, theft))).toBe('404 not_found');

    expect((await ask(client, { text: 'Back', cardPhoto })).text).toContain('Filed as the back');
    const { insuranceCard } = await clinic.operator.getClientFile({ params: { id: client.id } });
    expect(insuranceCard.backImageUrl).toBe(url);
    expect([(await clinic.operator.http.get(url)).status, (await mails()).length]).toEqual([200, 1]);
});
