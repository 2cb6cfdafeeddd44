import { routes } from '@leeward/core/api/routes';
import { HOUR } from '@leeward/core/time/units';
import { broadcast } from '@leeward/server/platform/live/bus';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { allCases } from './allCases';
import { fieldsOf, withValueAt } from './fields';
import { attempt, setStage } from './stage';
import { openClinic } from '../../support/clinic';
import { ANSWERS } from '../../support/intake';
import { holdsMarker, MARKER } from '../../support/marker';
import { ask, threadIdOf } from '../../support/messages';
import { feb, practice } from '../../support/scheduling';

const clinic = await openClinic();
const { db, database } = clinic.context;
/** Live events, which are also what a phone's notifications are made from. */
const events = [];
const LAST_EVENT = '["last"]';

/** On any route, these take any text and are not confidential. */
const LABELS_AND_TOKENS = /^(name|displayName|credentials|brand)$|token$/i;

/** Puts the marker in every field whose schema accepts it, so that a new field is tested without anyone asking. */
function markEveryField({ route, publicText = [] }, body) {
    return fieldsOf(route.body)
        .map(({ path }) => path)
        .filter((path) => !publicText.includes(path.join('.')) && !LABELS_AND_TOKENS.test(path.join('.')))
        .reduce((marked, path) => {
            const candidate = withValueAt(marked, path, MARKER);
            return route.body.safeParse(candidate).success ? candidate : marked;
        }, body);
}

/** Copies each row as it is written, so that one which is soon changed or deleted, as a job is, is searched too. */
async function recordEveryRow() {
    await db.execute(sql`create schema spy`);
    await db.execute(sql`create table spy.written (line text)`);
    await db.execute(sql`create function spy.copy() returns trigger language plpgsql as $$
        begin insert into spy.written values (tg_table_name || new::text); return null; end $$`);
    const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
    for (const { tablename } of rows) {
        await db.execute(sql`create trigger spy after insert or update on ${sql.identifier(tablename)}
            for each row execute function spy.copy()`);
    }
}

/** Every row, log line, event and outgoing message since the last look. */
async function takeTraces() {
    await clinic.standIn.server.sweep();
    // Events arrive in order, so all are here once this one is.
    await broadcast(db, [LAST_EVENT]);
    await expect.poll(() => events, { interval: 5, timeout: 60_000 }).toContain(LAST_EVENT);
    const { rows } = await db.execute(sql`delete from spy.written returning line`);
    const outboxes = Object.values(clinic.standIn.world).filter(Array.isArray);
    const sent = outboxes.flatMap((outbox) => outbox.splice(0)).map((message) => JSON.stringify(message));
    return [...rows.map(({ line }) => line), ...clinic.logs, ...events.splice(0), ...sent];
}

await recordEveryRow();
await database.listen('leeward', { onPayload: (event) => events.push(event) });

test.for(['utf8', 'hex', 'base64', 'base64url'])('the search finds the marker in %s', (encoding) => {
    for (const before of ['', 'a', 'ab'])
        expect(holdsMarker(Buffer.from(`${before}${MARKER}.`).toString(encoding))).toBe(true);
});

test('the search finds the marker in a column that is not encrypted', async () => {
    await clinic.provider({ displayName: MARKER });
    expect((await takeTraces()).filter(holdsMarker)).toContainEqual(expect.stringMatching(/^users/));
});

test('a free-text field that a case leaves out is marked all the same', () => {
    expect(markEveryField({ route: routes.cancelAppointment }, {})).toEqual({ note: MARKER });
});

test.for(allCases)('what is typed into $name leaves no readable trace', async (routeCase) => {
    const { route, allowed } = routeCase;
    const { cast, request } = await setStage(clinic, routeCase);
    const body = markEveryField(routeCase, request.body);

    const { status, text } = await attempt(await cast(allowed[0]), route, { ...request, body });
    // A search for the marker finds no one, and must not be recorded either.
    expect(status, text).toBeOneOf([route.status ?? 200, 404]);
    expect((await takeTraces()).filter(holdsMarker)).toEqual([]);
});

test('nor does a conversation, in either thread or in the notifications, alerts and mail that follow it', async () => {
    const { provider, client } = await practice(clinic);
    const body = { threadId: await threadIdOf(client), text: `I want to die. ${MARKER}` };
    for (const sender of [client, provider]) await sender.sendMessage({ body });
    for (const question of [body.text, `What is my copay? ${MARKER}`, MARKER]) await ask(client, question);
    await clinic.advance(HOUR);

    const traces = await takeTraces();
    for (const sign of [
        '"kind":"message"',
        '"kind":"flag"',
        'You have a new message',
        'needs your attention',
        'on-call clinician',
    ])
        expect(traces).toContainEqual(expect.stringContaining(sign));
    expect(traces.filter(holdsMarker)).toEqual([]);
});

test('nor does a legal name that is also the name that the client goes by', async () => {
    const client = await clinic.client();
    await client.savePersonalDetails({ body: { ...ANSWERS.personal, legalName: MARKER } });

    expect((await client.getMe()).displayName).toBe(MARKER);
    expect((await takeTraces()).filter(holdsMarker)).toEqual([]);
});

test('nor does it in the reminders and other work that fall due later', async () => {
    for (const day of [2, 7, 8, 28]) await clinic.setClock(feb(day));
    const traces = await takeTraces();
    expect(traces).not.toEqual([]);
    expect(traces.filter(holdsMarker)).toEqual([]);
});
