import { SOCKET_PATH, STALLED_AFTER } from '@leeward/core/video/policy';

import { test as base, capture, expect } from './support';
import { startAddressMirror } from './support/addressMirror';
import { button, text } from './support/locators';
import { jan } from './support/practice';
import {
    CALL_PERMISSIONS,
    cameraOn,
    enterSession,
    expectLiveMedia,
    joinToFirstFrame,
    openLobby,
    receptionOn,
    reportSlowLink,
    returnFromAnotherApp,
    roomOf,
    sessionInFiveMinutes,
    tileOf,
} from './support/video';
import { COTURN_ADVICE, isRelaySkipped, LOOPBACK, startRelay } from '../support/relay';

const test = base.extend({
    permissions: [CALL_PERMISSIONS, { scope: 'test' }],
    async mirror({ clinic }, use) {
        const mirror = await startAddressMirror();
        await clinic.restartServer(mirror.environment);
        await use(mirror);
        await mirror.stop();
    },
    async relay({ clinic, standIn }, use) {
        if (isRelaySkipped()) console.warn(COTURN_ADVICE);
        base.skip(isRelaySkipped(), COTURN_ADVICE);
        const relay = await startRelay(standIn.caFile);
        await clinic.restartServer({ ...relay.environment, LEEWARD_RELAY_USE: 'always' });
        await use(relay);
        await relay.stop();
    },
    /** Sam is signed in on `page`, and Maya on `mayas`. */
    async session({ clinic, signIn, openPhone }, use) {
        const session = await sessionInFiveMinutes(clinic);
        const [mayas] = await Promise.all([openPhone(session.maya), signIn(session.sam)]);
        await use({ ...session, mayas });
    },
});

test('Acceptance check 7: Join opens video, and the provider’s tile appears once they join', async ({
    page,
    mirror: _,
    session: { mayas },
}) => {
    await capture(page, 'video-home');
    await openLobby(page);
    await expect(page.getByRole('meter', { name: 'Microphone level' })).not.toHaveAttribute('aria-valuenow', '0');
    await capture(page, 'video-lobby');
    await button(page, 'Join now').click();
    await expect(text(page, 'Waiting for Maya to join')).toBeVisible();
    await expect(tileOf(page, 'Maya')).toBeHidden();
    await capture(page, 'video-waiting');

    await expect(text(mayas, 'Sam is waiting')).toBeVisible();
    await capture(mayas, 'video-today');
    await openLobby(mayas);
    await joinToFirstFrame(mayas);
    await expect(tileOf(page, 'Maya')).toBeVisible();
    await expect(tileOf(mayas, 'Sam')).toBeVisible();
    await expectLiveMedia(page, mayas);
    expect(await receptionOn(page)).toMatchObject({ path: 'direct', addresses: [LOOPBACK] });

    await test.step('mute and camera off are seen at the other end', async () => {
        await button(mayas, 'Mute').click();
        await expect(text(page, 'Maya is muted')).toBeVisible();
        await capture(page, 'video-call');
        await button(mayas, 'Unmute').click();
        await expect(text(page, 'Maya is muted')).toBeHidden();

        await button(page, 'Camera off').click();
        await expect(text(mayas, 'Sam’s camera is off')).toBeVisible();
        await expect(roomOf(mayas).locator('#other')).toHaveCSS('opacity', '0');
        expect(await cameraOn(page)).toBeNull();
        await capture(mayas, 'video-camera-off');

        await button(page, 'Camera on').click();
        await expect.poll(() => cameraOn(page)).toBe('fake_device_0');
        // Twice, since Chromium's second fake camera is a depth sensor, whose frames cannot be sent.
        for (const camera of ['fake_device_1', 'fake_device_2']) {
            await button(page, 'Flip').click();
            await expect.poll(() => cameraOn(page)).toBe(camera);
        }
        await expectLiveMedia(page, mayas);
    });

    await test.step('the provider has the client’s details to hand', async () => {
        await button(mayas, 'Safety').click();
        const panel = mayas.getByRole('dialog', { name: 'Reaching Sam' });
        await expect(button(panel, /^\(\d{3}\) 555-\d{4} Sam/)).toBeVisible();
        await expect(button(panel, /^\(\d{3}\) 555-\d{4} Emergency contact: \w+/)).toBeVisible();
        await expect(text(panel, 'New York')).toBeVisible();
        await capture(mayas, 'video-safety');
        await button(panel, 'Close').last().click();
    });

    await test.step('End completes the appointment, and leads the client to the rating and to next week', async () => {
        await button(mayas, 'End').click();
        await capture(mayas, 'video-end');
        await button(mayas, 'End session').click();
        await expect(text(mayas, 'The session has ended')).toBeVisible();
        await expect.poll(() => cameraOn(mayas)).toBeNull();
        await button(mayas, 'Done').click();
        await expect(text(mayas, 'Completed')).toBeVisible();

        await expect(page.getByRole('heading', { name: 'Rate your session' })).toBeVisible();
        await page.getByRole('radio', { name: /^4 stars/ }).click();
        await button(page, 'Send rating').click();
        await expect(text(page, 'Book your next session')).toBeVisible();
    });
});

test('a call outlasts another app, cut signalling, a restart and its own time, and moves to a second device', async ({
    page,
    clinic,
    mirror,
    openPhone,
    session: { sam, mayas, appointment },
}) => {
    await Promise.all([enterSession(page), enterSession(mayas)]);
    await expectLiveMedia(page, mayas);

    await returnFromAnotherApp(page);
    await expect.poll(() => cameraOn(page)).toBe('fake_device_0');
    await expectLiveMedia(page, mayas);

    await clinic.setFaults({ api: { mode: 'drop' } });
    await expect(text(page, 'Reconnecting…')).toBeVisible();
    await button(page, 'Mute').click();
    await expect(text(mayas, 'Sam is muted')).toBeVisible();
    await button(page, 'Unmute').click();
    await clinic.setClock(jan(7, '09:09'));
    await clinic.setFaults({});
    await expect(text(page, 'Reconnecting…')).toBeHidden();
    await expect(text(page, /^4[3-6] of 50 min left/)).toBeVisible();

    await clinic.setClock(jan(7, '10:15'));
    await clinic.setFaults({ api: { mode: 'drop', path: SOCKET_PATH } });
    await expect(text(mayas, 'Reconnecting…')).toBeVisible();
    await expect
        .poll(() => clinic.callAs(sam, 'getCall', { params: appointment }))
        .toEqual({ isOtherPresent: false, isInProgress: true });
    await clinic.restartServer(mirror.environment);
    await clinic.setFaults({});
    for (const phone of [page, mayas]) await expect(text(phone, 'Reconnecting…')).toBeHidden();
    await expectLiveMedia(page, mayas);

    const tablet = await openPhone(sam, { viewport: { width: 844, height: 390 } });
    await capture(tablet, 'video-overrun');
    await button(tablet, 'Maya is ready for you Rejoin session').click();
    await expect(button(tablet, 'Join now')).toBeEnabled();
    await capture(tablet, 'video-lobby-sideways');
    await button(tablet, 'Join now').click();
    await expect(tileOf(tablet, 'Maya')).toBeVisible();
    await capture(tablet, 'video-sideways');
    await expect(text(page, 'You joined on another device')).toBeVisible();
    await capture(page, 'video-replaced');
    await expectLiveMedia(mayas);

    await button(tablet, 'Leave').click();
    await button(tablet, 'Leave session').click();
    await expect(text(mayas, 'Sam has left')).toBeVisible();
});

test('with direct paths forbidden, a call goes through coturn, and finds its way back from a lost network', async ({
    page,
    clinic,
    relay,
    session: { mayas },
}) => {
    await Promise.all([enterSession(page), enterSession(mayas)]);
    await expectLiveMedia(page, mayas);
    for (const phone of [page, mayas])
        expect(await receptionOn(phone)).toMatchObject({ path: 'tls', addresses: [LOOPBACK] });

    // With the signalling cut too, each side's offer of a new path is lost.
    await clinic.setFaults({ api: { mode: 'drop' } });
    await relay.crashDuring(async () => {
        await expect(text(page, 'Waiting for the connection')).toBeVisible();
        await expect(text(page, 'Reconnecting…')).toBeVisible();
        await capture(page, 'video-reconnecting');
    });
    await clinic.setFaults({});
    await expect(tileOf(page, 'Maya')).toBeVisible();
    await expectLiveMedia(page, mayas);

    await test.step('a weak link offers audio only', async () => {
        await reportSlowLink(page);
        await expect(text(page, 'Weak connection')).toBeVisible();
        await capture(page, 'video-weak');
        await button(page, 'Audio only').click();
        for (const phone of [page, mayas]) await expect(text(phone, 'Connected with audio only')).toBeVisible();
        await capture(page, 'video-audio-only');
        await button(page, 'Use video').click();
        await expectLiveMedia(page, mayas);
    });
});

test('alone: too early, blocked, unable to connect, and then a no-show', async ({
    page,
    context,
    clinic,
    session: { mayas, maya, appointment, sam },
}) => {
    await test.step('Join waits for its time, and the camera can be tried meanwhile', async () => {
        await clinic.setClock(jan(7, '08:51'));
        await context.clearPermissions();
        await page.clock.install();
        await page.goto(`/app/appointments/${appointment.id}`);
        await expect(text(page, 'Join opens at 8:55 AM')).toBeVisible();
        await expect(button(page, 'Join session')).toBeDisabled();
        await capture(page, 'video-early');
        await button(page, 'Test camera and microphone').click();
    });

    await test.step('without permission, Join is blocked', async () => {
        await expect(text(page, 'Join blocked')).toBeVisible();
        await clinic.setClock(jan(7, '08:55'));
        await page.clock.fastForward('04:00');
        await expect(text(page, 'Never recorded')).toBeVisible();
        await expect(button(page, 'Join now')).toBeDisabled();
        await capture(page, 'video-blocked');
        await context.grantPermissions(CALL_PERMISSIONS);
        await button(page, 'Retry').click();
    });

    await test.step('a call that cannot connect gives the clinic’s number, and keeps trying', async () => {
        await clinic.setFaults({ api: { mode: 'drop', path: SOCKET_PATH } });
        await Promise.all([page.waitForEvent('websocket'), button(page, 'Join now').click()]);
        await page.clock.fastForward(STALLED_AFTER);
        await expect(text(page, 'We can’t connect the call')).toBeVisible();
        await expect(button(page, /555-\d{4}/)).toBeVisible();
        await capture(page, 'video-stalled');
        await clinic.setFaults({});
        await expect(text(page, 'Waiting for Maya to join')).toBeVisible();

        await clinic.callAs(maya, 'cancelAppointment', { params: appointment });
        await expect(text(page, 'This session was cancelled')).toBeVisible();
        await expect.poll(() => cameraOn(page)).toBeNull();
    });

    await test.step('after 15 minutes, the provider can record a no-show from the room', async () => {
        await clinic.addAppointment(sam, jan(7, '09:00'));
        await clinic.setClock(jan(7, '09:15'));
        await mayas.reload();
        await expect(button(mayas, /^Sam Rivera Today, 9:00/)).toBeVisible();
        await enterSession(mayas);
        await expect(text(mayas, 'Waiting for Sam to join')).toBeVisible();
        await capture(mayas, 'video-no-show');
        await button(mayas, /no-show/).click();
        await button(mayas.getByRole('dialog'), /no-show/).click();
        await expect(text(mayas, 'Marked as a no-show')).toBeVisible();
    });
});
