import { openClinic, START } from '@leeward/test/support/clinic';
import { bookedPractice } from '@leeward/test/support/scheduling';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from './tables';

const clinic = await openClinic();
const { db } = clinic.context;

const rowOf = async ({ id }) => (await db.select().from(users).where(eq(users.id, id)))[0];
const storeInClear = ({ id }, more) =>
    db
        .update(users)
        .set({ displayName: 'Zoë Ng', sealedName: null, ...more })
        .where(eq(users.id, id));

test('a client’s name is sealed, and opens wherever the provider or the operator meets them', async () => {
    const { operator } = clinic;
    const { provider, client, params } = await bookedPractice(clinic);
    await client.reportCrisisAnswer({ body: { sittingId: params.id, answer: 1 } });
    await client.requestDeletion();

    const people = [
        await client.getMe(),
        (await provider.getAppointment({ params })).client,
        (await provider.getChart({ params: { id: client.id } })).flags[0].client,
        (await provider.listOwnClients()).items[0],
        (await provider.listThreads()).items[0].client,
        (await provider.listFlags()).items[0].client,
        (await operator.listEscalatedFlags({ query: { scope: 'open' } })).items[0].client,
        (await operator.listDeletionRequests()).items[0],
        await operator.getClientFile({ params: { id: client.id } }),
        await operator.lookUpPerson({ body: { role: 'client', who: client.email } }),
    ];

    expect(people.map(({ displayName }) => displayName)).toEqual(people.map(() => 'Sam Rivera'));
    expect((await rowOf(client)).displayName).toBe('');
});

test('a name that is stored in clear still reads, and is then sealed, or erased if the account was deleted', async () => {
    const provider = await clinic.provider();
    const [client, deleted] = [await clinic.client(provider), await clinic.client(provider)];
    await storeInClear(client);
    await storeInClear(deleted, { deletedAt: START });
    expect((await client.getMe()).displayName).toBe('Zoë Ng');

    await clinic.standIn.server.tidy();

    expect((await client.getMe()).displayName).toBe('Zoë Ng');
    expect((await rowOf(client)).displayName).toBe('');
    expect(await rowOf(deleted)).toMatchObject({ displayName: '', sealedName: null });
    expect(await rowOf(provider)).toMatchObject({ displayName: 'Maya Okafor', sealedName: null });
});
