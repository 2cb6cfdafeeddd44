import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { capture, expect, storedText, test } from './support';
import { runCommand } from '../support/command';
import { button, text } from './support/locators';

test('A client downloads their data and asks for deletion; the coordinator carries it out, and the phone wipes itself', async ({
    page,
    clinic,
    signIn,
    standIn,
}) => {
    const client = await clinic.addClient();
    await clinic.callAs(client, 'saveJournalEntry', { body: { title: '', body: 'A hard night', mood: 2, tags: [] } });
    await signIn(client);
    await page.goto('/app/profile');
    await button(page, 'Request data deletion').click();
    await expect(text(page, /erased after 7 years/)).toBeVisible();
    await capture(page, 'deletion');

    await button(page, 'Download my data').click();
    await capture(page, 'download');
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
    expect(strFromU8(unzipSync(readFileSync(await download.path()))['index.html'])).toContain('A hard night');

    await button(page, 'Request data deletion').click();
    await capture(page, 'deletion-confirm');
    await button(page, 'Send request').click();
    await expect(button(page, 'Take back my request')).toBeVisible();
    await capture(page, 'deletion-received');
    expect(await storedText(page)).toContain(client.id);

    const environment = { LEEWARD_DATA_DIR: dirname(dirname(standIn.caFile)), LEEWARD_PUBLIC_URL: standIn.url };
    const { stdout, stderr } = await runCommand(
        ['deletions', 'carry-out', client.email.toUpperCase(), '--yes'],
        environment,
    );
    expect(stdout, stderr).toContain('Deleted.');

    await expect(button(page, 'Send me a code')).toBeVisible();
    await capture(page, 'welcome-deleted');
    expect(await storedText(page)).not.toContain(client.id);
});
