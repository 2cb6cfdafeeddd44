import { randomUUID } from 'node:crypto';

import { MAX_MESSAGE_LENGTH, UNREAD_NOTICE_DELAY } from '@leeward/core/messaging/policy';
import { DAY, MINUTE, toIso } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic, START } from '@leeward/test/support/clinic';
import { uploadPhoto } from '@leeward/test/support/images';
import { fillIntake, newcomer } from '@leeward/test/support/intake';
import { ask, messagesIn, threadIdOf } from '@leeward/test/support/messages';
import { feb, OFFICE_HOURS, practice } from '@leeward/test/support/scheduling';
import { describe, expect, test } from 'vitest';

const clinic = await openClinic();

async function conversation(people?) {
    const { provider, client } = people ?? (await practice(clinic));
    const threadId = await threadIdOf(client);
    return {
        provider,
        client,
        threadId,
        send: (who, text, more = {}) => who.sendMessage({ body: { threadId, text, ...more } }),
        read: (who, sequence) => who.markThreadRead({ params: { id: threadId }, body: { sequence } }),
        threadOf: async (who) => (await who.listThreads()).items.find(({ id }) => id === threadId),
        textsFor: async (who) => (await messagesIn(who, threadId)).map(({ text }) => text),
    };
}

const noticesTo = async ({ email }) =>
    (await clinic.mailTo(email)).filter(({ subject }) => subject === 'You have a new message');

describe('sending', () => {
    test('messages sent at one instant from both sides page without a gap or a repeat, newest first', async () => {
        const { provider, client, threadId, send } = await conversation();
        await Promise.all(Array.from({ length: 12 }, (_, index) => send(index % 2 ? client : provider, `#${index}`)));

        const first = await client.listMessages({ query: { threadId, limit: 5 } });
        await send(provider, 'between the pages');
        const rest = await client.listMessages({ query: { threadId, cursor: first.nextCursor } });

        const sequences = [...first.items, ...rest.items].map(({ sequence }) => sequence);
        expect(sequences).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
        expect(rest.nextCursor).toBeNull();
    });

    test('a repeat with the same id or key leaves one message and one flag', async () => {
        const { provider, client, threadId, send, threadOf, textsFor } = await conversation();
        const id = randomUUID();
        const keyed = () => client.sendMessage({ body: { threadId, text: 'By key' }, key: 'twice' });

        const [one, two] = await Promise.all([1, 2].map(() => send(client, 'I want to die', { id })));
        expect(two).toEqual(one);
        expect(await keyed()).toEqual(await keyed());

        expect(await textsFor(provider)).toEqual(['By key', 'I want to die']);
        expect((await threadOf(provider)).unreadCount).toBe(2);
        expect((await provider.listFlags()).items).toHaveLength(1);
        expect(await outcomeOf(send(provider, 'Not mine', { id }))).toBe('404 not_found');
    });

    test('text comes back as written; nothing, too much, or a photo is refused', async () => {
        const { provider, client, send, textsFor } = await conversation();
        const text = '<b>{{name}}</b> $t(crisis)\n\u0000 ليلة 👩🏽‍⚕️';
        const uploadId = (await uploadPhoto(client)).id;
        await send(client, text);

        for (const bad of [undefined, ' \n', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)])
            expect(await outcomeOf(send(client, bad))).toBe('400 invalid_request');
        expect(await outcomeOf(send(client, 'Both', { uploadId }))).toBe('400 invalid_request');
        expect(await outcomeOf(send(client, undefined, { uploadId }))).toBe('400 photo_not_accepted');
        expect(await textsFor(provider)).toEqual([text]);
    });

    test('a client’s crisis wording raises a flag, and a provider’s raises none', async () => {
        const { provider, client, send } = await conversation();

        expect((await send(provider, 'You wrote “I want to kill myself”.')).isFlagged).toBe(false);
        expect((await send(client, 'I want to kill myself')).isFlagged).toBe(true);

        expect((await provider.listFlags()).items).toMatchObject([{ cause: 'message', client: { id: client.id } }]);
        expect(await clinic.mailTo(provider.email)).toMatchObject([{ subject: expect.stringMatching(/^Urgent/) }]);
    });
});

describe('reading', () => {
    test('only what the reader was shown is marked, and only once', async () => {
        const { provider, client, threadId, send, read, threadOf } = await conversation();
        await send(provider, 'One');
        await send(client, 'Two');
        await send(provider, 'Three');

        await read(client, 2);
        await clinic.advance(MINUTE);
        await read(client, 2);

        expect((await messagesIn(provider, threadId)).map(({ readAt }) => readAt)).toEqual([null, null, toIso(START)]);
        expect(await threadOf(client)).toMatchObject({ unreadCount: 1, lastMessage: { text: 'Three' } });
        expect((await threadOf(provider)).unreadCount).toBe(1);
    });

    test('the inbox has unread threads first, then the latest, then empty ones, across pages', async () => {
        const provider = await clinic.provider();
        const open = async (displayName) =>
            conversation({ provider, client: await clinic.client(provider, { displayName }) });
        const [ana, ben, cy] = [await open('Ana'), await open('Ben'), await open('Cy'), await open('Di')];
        await ben.send(ben.client, 'First');
        await ana.send(ana.client, 'Second');
        await cy.send(provider, 'Third');

        const first = await provider.listThreads({ query: { limit: 1 } });
        const rest = await provider.listThreads({ query: { cursor: first.nextCursor } });

        const names = [...first.items, ...rest.items].map(({ client }) => client.displayName);
        expect(names).toEqual(['Ana', 'Ben', 'Cy', 'Di']);
    });
});

describe('a message that stays unread', () => {
    test('is followed by one neutral mail for the whole run, and another after a day of silence', async () => {
        const { provider, client, threadId, send } = await conversation();
        for (const text of ['About your sleep', 'And your sister']) await send(provider, text);

        await clinic.advance(UNREAD_NOTICE_DELAY - 1);
        expect(await noticesTo(client)).toEqual([]);
        await clinic.advance(DAY);
        const notices = await noticesTo(client);
        expect(notices).toMatchObject([{ text: expect.stringContaining(`/app/messages/${threadId}`) }]);
        expect(notices[0].text).not.toMatch(/sleep|sister|Maya/);

        await send(provider, 'Are you there?');
        await clinic.advance(UNREAD_NOTICE_DELAY);
        expect(await noticesTo(client)).toHaveLength(2);
    });

    test('is followed by none once read, or with the switch off', async () => {
        const { provider, client, send, read } = await conversation();
        await provider.updateMe({
            body: { notifications: { reminders: true, messages: false, questionnaires: true } },
        });
        await send(provider, 'Hello');
        await send(client, 'Hello');
        await read(client, 1);

        await clinic.advance(DAY);
        expect([await noticesTo(client), await noticesTo(provider)]).toEqual([[], []]);
    });

    test('is followed by one if it arrived while the one before was being read', async () => {
        const { provider, client, send, read } = await conversation();
        for (const text of ['Seen', 'Missed']) await send(client, text);
        await read(provider, 1);

        await clinic.advance(DAY);
        expect(await noticesTo(provider)).toHaveLength(1);
    });
});

describe('when care changes', () => {
    test('the thread opens at assignment', async () => {
        const [provider, client] = [await clinic.provider(), await newcomer(clinic)];
        await fillIntake(client);
        const { send, textsFor } = await conversation({ provider, client });
        expect(await outcomeOf(send(client, 'Too soon'))).toBe('409 thread_closed');

        await clinic.operator.assignClient({ params: { id: client.id }, body: { providerId: provider.id } });
        await send(client, 'Hello');
        expect(await textsFor(provider)).toEqual(['Hello']);
    });

    test('it passes to the next provider, and the last one loses it', async () => {
        const { provider, client, threadId, send, threadOf } = await conversation();
        const next = await clinic.provider({ displayName: 'Lena Fischer' });
        await send(provider, 'Before');
        await send(client, 'Unanswered');

        const body = { providerId: next.id, shownAppointmentIds: [] };
        await clinic.operator.reassignClient({ params: { id: client.id }, body });
        await send(next, 'After');

        const writers = (await messagesIn(next, threadId)).map(({ providerName }) => providerName);
        expect(writers).toEqual(['Lena Fischer', null, 'Maya Okafor']);
        expect(await threadOf(provider)).toBeUndefined();
        expect(await outcomeOf(messagesIn(provider, threadId))).toBe('404 not_found');
        expect(await outcomeOf(send(provider, 'Still me'))).toBe('404 not_found');
        await clinic.advance(UNREAD_NOTICE_DELAY);
        expect([(await noticesTo(provider)).length, (await noticesTo(next)).length]).toEqual([0, 1]);
    });

    test('after discharge the client can read it, and write only to the assistant', async () => {
        const { provider, client, send, threadOf, textsFor } = await conversation();
        await send(provider, 'Take care');
        await clinic.operator.dischargeClient({ params: { id: client.id }, body: { shownAppointmentIds: [] } });

        expect(await textsFor(client)).toEqual(['Take care']);
        expect((await threadOf(client)).isOpen).toBe(false);
        await expect(send(client, 'Hello?')).rejects.toThrow('988');
        expect(await outcomeOf(textsFor(provider))).toBe('404 not_found');
        expect((await ask(client, { text: 'Anyone?', topic: 'human' })).actions).toEqual([{ kind: 'callClinic' }]);
    });
});

test('a client learns when their provider is next at work', async () => {
    const { client } = await practice(clinic, {
        ...OFFICE_HOURS,
        exceptions: [{ date: '2027-02-08', unavailable: true }],
    });
    const hoursAt = (now) => clinic.setClock(now).then(async () => (await client.getNextHours()).hours);

    expect(await hoursAt(feb(5, '16:59'))).toEqual({ startAt: feb(5), endAt: feb(5, '17:00') });
    expect(await hoursAt(feb(5, '17:00'))).toEqual({ startAt: feb(9), endAt: feb(9, '17:00') });
    expect(await (await clinic.client()).getNextHours()).toEqual({ hours: null });
});
