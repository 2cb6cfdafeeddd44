import { randomUUID } from 'node:crypto';

import { DAY, MINUTE } from '@leeward/core/time/units';
import { RETURN_GRACE } from '@leeward/core/video/policy';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { relaySettings } from '@leeward/test/support/relay';
import { openRoomPage } from '@leeward/test/support/roomPage';
import { bookedPractice, feb } from '@leeward/test/support/scheduling';
import { describe, expect, onTestFinished, test } from 'vitest';

import { toUser } from '@/platform/live/channels';

import { findSeats } from './seats';

// Nothing here connects to the relay: pages are only told of it.
const clinic = await openClinic(relaySettings(5349));

const eventually = (read) => expect.poll(read, { timeout: 60_000 });
const open = (pass, pageId?) => openRoomPage(clinic.standIn, pass, pageId);

/** Monday's session from 9:00 to 9:50, five minutes before it. */
async function session() {
    const booked = await bookedPractice(clinic);
    const { params, appointment } = booked;
    await clinic.setClock(feb(8, '08:55'));
    const passFor = async (person) => ({
        channel: appointment.videoChannel,
        token: (await person.joinSession({ params })).token,
    });
    const enter = async (person) => {
        const pass = await passFor(person);
        return { ...(await open(pass)), pass };
    };
    return { ...booked, passFor, enter };
}

async function callUnderWay() {
    const scene = await session();
    const [sam, maya] = [await scene.enter(scene.client), await scene.enter(scene.provider)];
    await sam.until(() => sam.view().other);
    return { ...scene, sam, maya };
}

describe('joining', () => {
    test('opens ten minutes before the start, and closes at the end', async () => {
        const { client, params } = await bookedPractice(clinic);
        const outcomes = [];
        for (const [time, offset] of [
            ['08:50', -1],
            ['08:50', 0],
            ['09:50', 0],
            ['09:50', 1],
        ]) {
            await clinic.setClock(Date.parse(feb(8, time)) + offset);
            outcomes.push(await outcomeOf(client.joinSession({ params })));
        }
        expect(outcomes).toEqual(['409 join_too_early', 'ok', 'ok', '409 join_too_late']);
    });

    test('is refused to a stranger, and once the session is cancelled', async () => {
        const { client, provider, params } = await session();
        const stranger = await clinic.client(provider);
        expect(await outcomeOf(stranger.joinSession({ params }))).toBe('404 not_found');

        await provider.cancelAppointment({ params });
        expect(await outcomeOf(client.joinSession({ params }))).toBe('409 appointment_closed');
    });

    test('is recorded, and names a page that needs no token and that only the app may frame', async () => {
        const { client, params } = await session();
        const { roomUrl } = await client.joinSession({ params });
        expect(await client.getAppointment({ params })).toMatchObject({ clientJoined: true, providerJoined: false });

        const { status, data, headers } = await clinic.anyone.http.get(roomUrl);
        expect(roomUrl).toBe(`${clinic.standIn.url}/room/`);
        expect([status, data]).toEqual([200, expect.stringContaining('<video')]);
        expect(headers['content-security-policy']).toContain("frame-ancestors 'self'");
    });

    test('tells the other person that someone is waiting, once', async () => {
        const { client, provider, params } = await session();
        const news = [];
        for (const { id } of [client, provider])
            onTestFinished(clinic.context.bus.subscribe(toUser(id), ({ kind }) => kind && news.push([id, kind])));

        for (const person of [client, client, provider]) await person.joinSession({ params });
        await eventually(() => news).toEqual([[provider.id, 'waiting']]);
    });

    test('gives a token that opens its own room alone, and is neither stored nor logged', async () => {
        const elsewhere = (await bookedPractice(clinic)).appointment.videoChannel;
        const { client, params, passFor } = await session();
        const pass = await passFor(client);

        expect(await (await open({ ...pass, channel: elsewhere })).closure).toBe('refused');
        expect(await (await open({ ...pass, token: 'made-up' })).closure).toBe('refused');
        expect(await outcomeOf(clinic.withToken(pass.token).getMe())).toMatch(/^401/);
        expect((await open(pass)).view()).toMatchObject({ other: null });
        expect(JSON.stringify([clinic.logs, await findSeats(clinic.context, params.id)])).not.toContain(pass.token);
    });

    test('tells the page of the clinic’s relay alone, with credentials that last minutes and name no one', async () => {
        const { client, enter } = await session();
        const [stun, turn] = (await enter(client)).view().ice.iceServers;

        expect([stun.urls, turn.urls]).toEqual(['stun:127.0.0.1:5349', 'turns:127.0.0.1:5349?transport=tcp']);
        expect(turn.username).toMatch(/^\d+:seat-\d+$/);
        expect(parseInt(turn.username) * 1000).toBeLessThanOrEqual(Date.now() + 10 * MINUTE);
    });
});

describe('the room', () => {
    test('shows the provider that the client is waiting, for as long as they are', async () => {
        const { client, provider, params, passFor } = await session();
        const isWaiting = async () => (await provider.getCall({ params })).isOtherPresent;
        const pass = await passFor(client);
        expect(await isWaiting()).toBe(false);

        const sam = await open(pass);
        expect(await isWaiting()).toBe(true);
        sam.socket.terminate();
        await eventually(isWaiting).toBe(false);
    });

    test('passes signals of any size in order, to the page that they name', async () => {
        const { sam, maya } = await callUnderWay();
        const offer = { type: 'signal', to: sam.id, description: { type: 'offer', sdp: 'a=é"\r\n'.repeat(5000) } };
        const candidate = { type: 'signal', to: sam.id, candidate: { candidate: 'candidate:1', sdpMid: '0' } };
        for (const signal of [{ ...offer, to: randomUUID() }, offer, candidate]) maya.send(signal);

        await sam.until(() => sam.signals.length === 2);
        expect([sam.signals, maya.signals]).toEqual([[offer, candidate], []]);
        expect([sam.view().isPolite, maya.view().isPolite]).toEqual([true, false]);
    });

    test('tells a dropped line from leaving, and lets someone who left join again', async () => {
        const { sam, maya, client, enter } = await callUnderWay();
        sam.socket.terminate();
        await maya.until(() => maya.view().other.lineId === null);

        const back = await open(sam.pass, sam.id);
        await maya.until(() => maya.view().other.lineId);
        back.send({ type: 'leave' });
        await maya.until(() => maya.view().other === null);

        expect(await (await open(sam.pass, sam.id)).closure).toBe('left');
        expect((await enter(client)).view().other.pageId).toBe(maya.id);
    });

    test('gives way to a second device once it connects, and tells the first', async () => {
        const { sam, maya, client, provider, params, passFor } = await callUnderWay();
        const pass = await passFor(client);
        expect(await provider.getCall({ params })).toEqual({ isOtherPresent: true, isInProgress: true });

        const tablet = await open(pass);
        expect(await sam.closure).toBe('replaced');
        expect(await (await open(sam.pass, sam.id)).closure).toBe('replaced');
        await maya.until(() => maya.view().other.pageId === tablet.id);
    });

    test.for([
        ['ended', ({ provider, params }) => provider.endSession({ params })],
        ['cancelled', ({ provider, params }) => provider.cancelAppointment({ params })],
        ['moved', ({ client, params }) => client.moveAppointment({ params, body: { startAt: feb(15) } })],
    ])('closes on both when the session is %s', async ([closure, act]) => {
        const scene = await callUnderWay();
        await act(scene);
        const again = await open(scene.sam.pass, scene.sam.id);
        expect(await Promise.all([scene.sam, scene.maya, again].map((page) => page.closure))).toEqual(
            Array(3).fill(closure),
        );
    });

    test('closes at a no-show', async () => {
        const { provider, params, enter } = await session();
        const maya = await enter(provider);
        await clinic.setClock(feb(8, '09:15'));
        await provider.markNoShow({ params });
        expect(await maya.closure).toBe('noShow');
    });

    test('closes on someone who signs out', async () => {
        const { sam, maya, client } = await callUnderWay();
        await client.logOut();
        expect(await sam.closure).toBe('refused');
        await maya.until(() => maya.view().other === null);
    });

    test('closes on someone still waiting when the other can no longer come', async () => {
        const { client, enter } = await session();
        const sam = await enter(client);
        await clinic.setClock(feb(8, '09:51'));
        sam.send({ type: 'beat' });
        expect(await sam.closure).toBe('over');
    });

    test.for([
        ['is not JSON', 'hello', 'refused'],
        ['is of no known kind', '{"type":"record"}', 'refused'],
        ['is too large', 'x'.repeat(70_000), null],
    ])('drops a line whose message %s, and keeps the other', async ([, message, closure]) => {
        const { sam, maya } = await callUnderWay();
        sam.socket.send(message);
        expect(await sam.closure).toBe(closure);
        await maya.until(() => maya.view().other.lineId === null);
    });

    test('forgets its seats after a day', async () => {
        const { client, params, passFor } = await session();
        await passFor(client);
        await clinic.advance(DAY + 1);
        await clinic.standIn.server.tidy();
        expect(await findSeats(clinic.context, params.id)).toEqual([]);
    });
});

describe('a call that runs on after the clock completed its appointment', () => {
    async function overrun() {
        const scene = await callUnderWay();
        await clinic.setClock(feb(8, '10:10'));
        for (const page of [scene.sam, scene.maya]) page.send({ type: 'beat' });
        await eventually(async () =>
            (await findSeats(clinic.context, scene.params.id)).map((seat) => seat.seenAt),
        ).toEqual(Array(2).fill(Date.parse(feb(8, '10:10'))));
        expect(await scene.client.getAppointment(scene)).toMatchObject({ status: 'completed', completedBy: 'system' });
        return scene;
    }

    test('takes back a dropped line and a restarted app, until the provider ends it', async () => {
        const { sam, maya, client, provider, params, enter } = await overrun();
        sam.socket.terminate();
        expect((await open(sam.pass, sam.id)).view().other.pageId).toBe(maya.id);
        const restarted = await enter(client);

        await provider.endSession({ params });
        expect([await restarted.closure, await maya.closure]).toEqual(['ended', 'ended']);
        expect(await outcomeOf(client.joinSession({ params }))).toBe('409 appointment_closed');
    });

    test('holds off a discharge and a deletion, until the provider ends it', async () => {
        const { client, provider, params } = await overrun();
        const request = await client.requestDeletion();
        const endCare = async () => [
            await outcomeOf(clinic.operator.dischargeClient({ params: client, body: {} })),
            await outcomeOf(clinic.operator.carryOutDeletion({ params: request })),
        ];
        expect(await endCare()).toEqual(['409 session_under_way', '409 session_under_way']);

        await provider.endSession({ params });
        expect(await endCare()).toEqual(['ok', 'ok']);
    });

    test('is over once both have left', async () => {
        const { sam, maya, client, params, passFor } = await overrun();
        const spare = await passFor(client);
        for (const page of [sam, maya]) page.send({ type: 'leave' });
        await Promise.all([sam.closure, maya.closure]);

        expect(await outcomeOf(client.joinSession({ params }))).toBe('409 appointment_closed');
        expect(await (await open(spare)).closure).toBe('over');
    });

    test('is over once neither has come back for ten minutes', async () => {
        const { sam, maya, params } = await overrun();
        for (const page of [sam, maya]) page.socket.terminate();
        await eventually(async () => (await findSeats(clinic.context, params.id)).some((seat) => seat.lineId)).toBe(
            false,
        );

        await clinic.advance(RETURN_GRACE + 1);
        expect(await (await open(sam.pass, sam.id)).closure).toBe('over');
    });
});
