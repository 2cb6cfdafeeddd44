/** Records the sample clinic as this release stores it. Run once for each release: `npm run record-release`. */

import { readFileSync } from 'node:fs';

import { HOUR, toIso } from '@leeward/core/time/units';
import { PEOPLE } from '@leeward/dev/sample/people';
import { topUpSampleClinic } from '@leeward/dev/sample/topUp';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { catalogVersionOf, type IRecording, repliesTo, writeRecording } from './recording';
import manifest from '../../package.json' with { type: 'json' };
import { startStandIn } from '../stand-in/standIn';
import { TestClinic, type TPerson } from '../support/TestClinic';
import { type TApi } from '../support/api';
import { fillIntake, newcomer } from '../support/intake';

const standIn = await startStandIn();
const clinic = new TestClinic(standIn);
const { context, operator } = clinic;

async function samplePerson(name: keyof typeof PEOPLE): Promise<TPerson> {
    const { email } = PEOPLE[name];
    const { id } = await operator.lookUpPerson({ body: { role: name === 'maya' ? 'provider' : 'client', who: email } });
    return clinic.as({ id, email });
}

/** What the sample clinic lacks: a whole intake, a safety flag, a copay, a deletion request and a sealed record. */
async function addRarerRecords(provider: TPerson): Promise<TPerson> {
    const client = await newcomer(clinic);
    await fillIntake(client);
    await operator.assignClient({ params: client, body: { providerId: provider.id } });
    await operator.setCopay({ params: client, body: { copayCents: 1250 } });
    await client.submitAssessment({ body: { instrument: 'PHQ9', answers: [2, 2, 2, 1, 1, 1, 1, 0, 1] } });
    await client.requestDeletion();

    const leaver = await samplePerson('alex');
    await operator.carryOutDeletion({ params: await leaver.requestDeletion() });
    return client;
}

async function sharedPaths(person: TApi): Promise<string[]> {
    const appointments = await person.listAppointments({ query: { from: '2000-01-01', limit: 500 } });
    const threads = await person.listThreads();
    return [
        '/me',
        '/me/deletion',
        ...appointments.items.flatMap(({ id }) => [`/appointments/${id}`, `/appointments/${id}/activity`]),
        ...threads.items.map(({ id }) => `/messages?threadId=${id}`),
    ];
}

async function clientPaths(client: TApi): Promise<string[]> {
    const images = JSON.stringify(await client.getIntake()).match(/\/uploads\/[\w-]+/g) ?? [];
    return [...(await sharedPaths(client)), '/intake', '/assessments', '/journal', '/billing', '/payments', ...images];
}

async function providerPaths(provider: TApi): Promise<string[]> {
    const { items } = await provider.listOwnClients();
    const charts = items.map(({ id }) => `/clients/${id}`);
    return [...(await sharedPaths(provider)), '/availability', '/flags', '/threads', '/clients', ...charts];
}

async function operatorPaths(now: number): Promise<string[]> {
    const { items } = await operator.listClientsAsOperator();
    const lists = ['clinic', 'providers', 'clients', 'flags?scope=open', 'deletion-requests', 'ledger'];
    const files = items.map(({ id }) => `clients/${id}`);
    return [...lists, `audit-log?before=${toIso(now)}`, ...files].map((path) => `/operator/${path}`);
}

await topUpSampleClinic(context, standIn.clock);
const maya = await samplePerson('maya');
const clients = [await samplePerson('sam'), await addRarerRecords(maya)];
await clinic.advance(HOUR);

const readers = [];
for (const person of [maya, ...clients]) {
    const paths = await (person === maya ? providerPaths(person) : clientPaths(person));
    readers.push({ paths, tokens: await clinic.tokensFor(person.id) });
}
const backup = await operator.http.get<Buffer>('/operator/backup', { responseType: 'arraybuffer' });

const people: IRecording['people'] = [];
for (const { tokens, paths } of readers)
    people.push({ tokens, replies: await repliesTo(clinic.withToken(tokens.accessToken), paths) });

writeRecording(manifest.version, backup.data, {
    masterKey: readFileSync(context.settings.masterKeyFile, 'utf8'),
    migrations: readMigrationFiles({ migrationsFolder: context.assets.migrations }).map(({ hash }) => hash),
    catalogVersion: await catalogVersionOf(context.db),
    operator: await repliesTo(operator, await operatorPaths(context.clock.now())),
    people,
});
await standIn.stop();
