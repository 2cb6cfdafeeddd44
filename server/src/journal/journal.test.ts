import { randomUUID } from 'node:crypto';

import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { expect, test } from 'vitest';

import { auditLog } from '@/platform/audit/tables';

const clinic = await openClinic();

const write = (client, changes, key) =>
    client.saveJournalEntry({ body: { title: '', body: 'A hard night', mood: 2, tags: [], ...changes }, key });
const bodiesOf = async (client) =>
    (await client.listJournal()).items.map(({ body, isConflict }) => (isConflict ? `${body}!` : body));

test('20,000 characters with emoji, right-to-left text and markup come back unchanged, and one more is refused', async () => {
    const client = await clinic.client();
    const body = Array.from(' 👩🏽‍🦱 ليلة صعبة \u202eשלום <script>"x"</script> e\u0301 \0 \ud83d \r\n'.repeat(600))
        .slice(0, 20_000)
        .join('');

    await write(client, { body, title: ' <b>=1+1 ', tags: ['sueño'] });

    expect((await client.listJournal()).items).toMatchObject([{ body, title: ' <b>=1+1 ', tags: ['sueño'] }]);
    await expect(write(client, { body: `${body}.` })).rejects.toMatchObject({
        status: 400,
        fields: { body: expect.stringContaining('too long') },
    });
});

test('posting one’s own id, or the same key, again leaves one entry; a stranger’s id is not found', async () => {
    const [client, stranger] = [await clinic.client(), await clinic.client()];
    const { id } = await write(client, {}, 'tap');

    await write(client, {}, 'tap');
    await write(client, { id, body: 'Better' });

    expect(await outcomeOf(write(stranger, { id }))).toBe('404 not_found');
    expect(await bodiesOf(client)).toEqual(['Better']);
});

test('edits from two devices keep both texts, and each device goes on with its own', async () => {
    const client = await clinic.client();
    const { id, editId: basedOn } = await write(client);
    const [phone, tablet] = ['Phone', 'Tablet'].map((body) => ({ id, basedOn, editId: randomUUID(), body }));

    for (const edit of [phone, tablet, phone, tablet]) await write(client, edit);
    expect(await bodiesOf(client)).toEqual(['Tablet!', 'Phone']);

    await write(client, { id, basedOn: tablet.editId, editId: randomUUID(), body: 'Tablet again' });
    expect(await bodiesOf(client)).toEqual(['Tablet again', 'Phone']);
});

test('a deleted entry does not come back, and a delete never takes text that the deleter has not seen', async () => {
    const client = await clinic.client();
    const first = { id: randomUUID(), editId: randomUUID() };
    await write(client, first);
    const { editId } = await write(client, { id: first.id, basedOn: first.editId, editId: randomUUID(), body: 'More' });

    await client.deleteJournalEntry({ params: first, query: { basedOn: first.editId } });
    expect(await bodiesOf(client)).toEqual(['More!']);

    await client.deleteJournalEntry({ params: first, query: { basedOn: editId } });
    expect([await outcomeOf(write(client, first)), await outcomeOf(write(client, { id: first.id }))]).toEqual(
        Array(2).fill('410 entry_deleted'),
    );
    expect(await bodiesOf(client)).toEqual([]);
});

test('the list pages newest first, and a sync brings only what changed', async () => {
    const client = await clinic.client();
    const [one, two] = [
        await write(client, { body: '1' }),
        await write(client, { body: '2' }),
        await write(client, { body: '3' }),
    ];
    const { nextCursor } = await client.listJournal({ query: { limit: 2 } });
    expect(await client.listJournal({ query: { cursor: nextCursor } })).toEqual({ items: [one], nextCursor: null });
    const { version } = await client.listJournalChanges();

    const edited = await write(client, { id: one.id, body: '1 again' });
    await client.deleteJournalEntry({ params: two });

    expect(await client.listJournalChanges({ query: { after: version } })).toEqual({
        entries: [edited],
        deletedPositions: [two.position],
        version: version + 2,
        hasMore: false,
    });
});

test('writing changes nothing that a provider or the operator can see, even with crisis wording', async () => {
    const provider = await clinic.provider();
    const client = await clinic.client(provider);
    const seen = () =>
        Promise.all([
            provider.getChart({ params: { id: client.id } }),
            provider.listOwnClients(),
            provider.listFlags(),
            clinic.mailTo(provider.email),
        ]);
    const before = await seen();
    const audited = await clinic.context.db.$count(auditLog);

    await write(client, { body: 'I want to die' });
    await client.deleteJournalEntry({ params: await write(client) });

    expect(await clinic.context.db.$count(auditLog)).toBe(audited);
    expect(await seen()).toEqual(before);
});
