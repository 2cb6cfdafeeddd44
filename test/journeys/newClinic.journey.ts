import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { expectText, tap } from './support/booking';
import { test } from './support/installation';
import { answerQuestionnaire, cardPhoto, goOnTo, pickFile, reachReasons } from './support/intake';
import { button, heading, tab } from './support/locators';
import { runCommand } from '../support/command';

const [MAYA, SAM] = ['maya@example.com', 'sam@example.com'];
const CONSENT = 'Fairwinds Therapy gives care by video.';
const ENTRY = 'Booked my first session today.';

function commandFor({ caFile }, dataDir, server) {
    return async (line, answers = []) => {
        const settings = { LEEWARD_DATA_DIR: dataDir, LEEWARD_PUBLIC_URL: server?.url, LEEWARD_EXTRA_CA_FILE: caFile };
        const { code, stdout, stderr } = await runCommand(line, settings, answers.join('\n'));
        expect(code, stderr).toBe(0);
        return stdout;
    };
}

async function finishIntake(page) {
    await reachReasons(page);
    await tap(page, 'Anxiety');
    await goOnTo(page, 'How will you pay?');
    for (const side of ['front', 'back']) {
        await pickFile(button(page, 'Choose from library'), cardPhoto(side));
        await expect(button(page, `Check or replace the ${side}`)).toBeVisible();
    }
    await goOnTo(page, 'Your consent');
    await tap(page, 'Read: Telehealth consent');
    await expect(page.getByRole('dialog')).toContainText(CONSENT);
    await tap(page, 'Done');
    for (const name of [/telehealth/, /privacy/]) await page.getByRole('checkbox', { name }).click();
    await goOnTo(page, 'How you’ve been lately');
    await answerQuestionnaire(page, /^Mood/, Array(9).fill(0));
    await answerQuestionnaire(page, /^Anxiety/, Array(7).fill(1));
    await expectText(page, 'That’s everything');
    await tap(page, 'Finish');
    await expect(heading(page, /matching you/)).toBeVisible();
}

async function recordsFrom(leeward, folder) {
    const { files } = JSON.parse(await leeward(['clients', 'card', SAM, '--output', folder, '--json']));
    return {
        photos: files.map((file) => readFileSync(file, 'base64')),
        client: await leeward(['clients', 'show', SAM]),
        ledger: await leeward(['ledger']),
    };
}

test('With only the command and the app, an empty database becomes a clinic, which then moves house', async ({
    world,
    serve,
    openPhone,
}) => {
    test.slow();
    const [home, newHome, texts, backup] = ['home', 'new-home', 'texts', 'backup'].map((name) =>
        join(world.dataDir, name),
    );
    const server = await serve(home);
    const leeward = commandFor(world, home, server);

    writeFileSync(texts, CONSENT);
    const addresses = ['(212) 555-0100', 'desk@example.com', 'night@example.com'];
    await leeward(['init'], ['Fairwinds Therapy', ...addresses, '$30', '20', '150', '80', texts, texts, 'yes']);
    await leeward(['providers', 'add'], ['Maya Okafor', MAYA, 'LCSW', 'New York', 'America/New_York']);

    const maya = await openPhone(server, MAYA);
    await tab(maya, 'Hours').click();
    await tap(maya, 'Set weekly hours', 'Save');
    await expectText(maya, 'Hours saved');
    await maya.close();

    const sam = await openPhone(server, SAM);
    await finishIntake(sam);
    await expect.poll(() => world.mail.map(({ to }) => to)).toContain('desk@example.com');
    expect(await leeward(['clients', 'waiting'])).toContain(SAM);
    await leeward(['assign', SAM, MAYA]);

    await expect(sam.getByRole('dialog')).toContainText('Maya Okafor, LCSW');
    await tap(sam, 'Book your first session');
    // The clock is real, so the time must be one that stays on offer for hours.
    await button(sam, /, \d\d times$/)
        .first()
        .click();
    await button(sam, /^\d+:\d\d [AP]M$/)
        .last()
        .click();
    await tap(sam, 'Book session');
    await expect(button(sam, 'Cancel appointment')).toBeVisible();

    await sam.goto(server.url);
    await tab(sam, 'Journal').click();
    await tap(sam, 'New entry');
    await sam.getByRole('radio', { name: 'Low', exact: true }).click();
    await sam.getByRole('textbox', { name: 'Entry' }).fill(ENTRY);
    const isEntrySaved = (reply) => reply.url().endsWith('/journal') && reply.request().method() === 'POST';
    await Promise.all([sam.waitForResponse(isEntrySaved), tap(sam, 'Save entry')]);
    await sam.close();

    const records = await recordsFrom(leeward, home);
    expect(records.ledger).toContain('charge,booking,succeeded,30.00,clinic');
    await leeward(['backup', backup]);
    await server.stop();

    mkdirSync(newHome);
    copyFileSync(join(home, 'master.key'), join(newHome, 'master.key'));
    await commandFor(world, newHome)(['restore', backup]);
    const restored = await serve(newHome);
    expect(await recordsFrom(commandFor(world, newHome, restored), newHome)).toEqual(records);
    const newPhone = await openPhone(restored, SAM);
    await expectText(newPhone, /Maya Okafor/);
    await tab(newPhone, 'Journal').click();
    await expectText(newPhone, ENTRY);
});
