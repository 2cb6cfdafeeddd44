/** The steps of a video session, and what the browser itself says of the call. */

import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { ROOM_PATH } from '@leeward/core/video/policy';
import { expect, type Frame, type Locator, type Page } from '@playwright/test';

import { type Clinic, type IPerson } from './clinic';
import { button } from './locators';
import { jan, openPractice } from './practice';

export const CALL_PERMISSIONS = ['camera', 'microphone'];

interface IWatched {
    connection?: RTCPeerConnection;
}

interface IReception {
    frames: number;
    soundEnergy: number;
    /** Of every candidate, ours and theirs, that has one: a socket on 0.0.0.0 or :: is offered to no one. */
    addresses: string[];
    /** How our end of the path in use reaches the relay, or "direct". */
    path: string;
}

type TStat = Partial<
    Record<'framesDecoded' | 'totalAudioEnergy', number> &
        Record<'type' | 'kind' | 'address' | 'selectedCandidatePairId' | 'localCandidateId' | 'relayProtocol', string>
>;

/** Maya and Sam, with a session from 9:05 to 9:55, five minutes after a journey starts. */
export async function sessionInFiveMinutes(
    clinic: Clinic,
): Promise<{ maya: IPerson; sam: IPerson; appointment: TAppointment }> {
    const people = await openPractice(clinic);
    return { ...people, appointment: await clinic.addAppointment(people.sam, jan(7, '09:05')) };
}

export function roomOf(page: Page): Frame {
    const room = page.frame({ url: ({ pathname }) => pathname === ROOM_PATH });
    if (!room) throw new Error('The video room is not open.');
    return room;
}

export const tileOf = (page: Page, name: string): Locator => page.getByRole('img', { name: `${name} is on video` });

/** From Home or Today to the check before joining. */
export async function openLobby(page: Page): Promise<void> {
    await button(page, /^(Join|Start|Rejoin) session$/).click();
    await expect(button(page, 'Join now')).toBeEnabled();
    await roomOf(page).evaluate(() => {
        window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
            construct: (Real, [options]: RTCConfiguration[]) => ((window as IWatched).connection = new Real(options)),
        });
    });
}

export async function enterSession(page: Page): Promise<void> {
    await openLobby(page);
    await button(page, 'Join now').click();
}

/** Joins from the lobby. Resolves to the milliseconds from that tap to the first frame of the person already there. */
export async function joinToFirstFrame(page: Page): Promise<number> {
    const stopwatch = await roomOf(page).evaluateHandle(() => {
        let tappedAt = 0;
        window.parent.addEventListener('pointerup', () => (tappedAt = performance.now()), {
            capture: true,
            once: true,
        });
        const picture = document.getElementById('other') as HTMLVideoElement;
        return {
            elapsed: new Promise<number>((resolve) =>
                picture.requestVideoFrameCallback((at) => resolve(at - tappedAt)),
            ),
        };
    });
    await button(page, 'Join now').click();
    return stopwatch.evaluate(({ elapsed }) => elapsed);
}

export function receptionOn(page: Page): Promise<IReception> {
    return roomOf(page).evaluate(async () => {
        const report = new Map<string | undefined, TStat>(await (window as IWatched).connection?.getStats());
        const stats = [...report.values()];
        const incoming = stats.filter(({ type }) => type === 'inbound-rtp');
        const pair = report.get(stats.find(({ type }) => type === 'transport')?.selectedCandidatePairId);
        return {
            frames: incoming.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
            soundEnergy: incoming.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
            addresses: [
                ...new Set(stats.map(({ address = '' }) => address).filter((address) => /[^0.:]/.test(address))),
            ],
            path: report.get(pair?.localCandidateId)?.relayProtocol ?? 'direct',
        };
    });
}

/** On each page, more frames are decoded and more sound is played than when this was called. */
export async function expectLiveMedia(...pages: Page[]): Promise<void> {
    const rises = async (page: Page): Promise<void> => {
        const before = await receptionOn(page);
        for (const measure of ['frames', 'soundEnergy'] as const)
            await expect.poll(async () => (await receptionOn(page))[measure], measure).toBeGreaterThan(before[measure]);
    };
    await Promise.all(pages.map(rises));
}

/** Has the browser report a round trip of two seconds from now on. Loopback has no way to be slow. */
export function reportSlowLink(page: Page): Promise<void> {
    return roomOf(page).evaluate(() => {
        const { connection } = window as IWatched;
        if (!connection) throw new Error('There is no call.');
        const measure = connection.getStats.bind(connection);
        connection.getStats = async () =>
            new Map([...(await measure())].map(([id, stat]) => [id, { ...stat, roundTripTime: 2 }]));
    });
}

/** As on a phone that took the camera, the microphone and the speaker while the app was out of view. */
export function returnFromAnotherApp(page: Page): Promise<void> {
    return roomOf(page).evaluate(() => {
        for (const { track } of (window as IWatched).connection?.getSenders() ?? []) track?.stop();
        for (const player of document.querySelectorAll<HTMLMediaElement>('audio, video')) player.pause();
        document.dispatchEvent(new Event('visibilitychange'));
    });
}

/** The name of the camera in the preview, or null while it is released. */
export function cameraOn(page: Page): Promise<string | null> {
    return roomOf(page).evaluate(() => {
        const { srcObject } = document.getElementById('self') as HTMLVideoElement;
        return (
            (srcObject as MediaStream | null)?.getTracks().find(({ readyState }) => readyState === 'live')?.label ??
            null
        );
    });
}
