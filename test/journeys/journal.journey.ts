import { capture, expect, storedText, test } from './support';
import { button, field, tab, text } from './support/locators';
import { scriptSpeech } from './support/speech';

const card = (page, words) => page.getByRole('button').filter({ hasText: words, visible: true });
const bodiesOf = async (clinic, client) =>
    (await clinic.callAs(client, 'listJournal', {})).items.map(({ body }) => body);

async function write(page, body, mood = 'Low') {
    await button(page, 'New entry').click();
    await page.getByRole('radio', { name: mood, exact: true }).click();
    await field(page, 'Entry').fill(body);
    await button(page, 'Save entry').click();
}

test('Acceptance check 10: an entry written in airplane mode is pending, and syncs on reconnecting', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient();
    await clinic.addAppointment(client, '2027-01-12T19:00:00Z');
    await clinic.callAs(client, 'submitAssessment', { body: { instrument: 'GAD7', answers: [1, 1, 1, 1, 1, 1, 1] } });
    await signIn(client);
    await tab(page, 'Journal').click();
    await expect(text(page, 'A page of your own')).toBeVisible();
    await capture(page, 'journal-empty');

    await page.context().setOffline(true);
    await write(page, 'Kept replaying the meeting.');
    await expect(card(page, 'Kept replaying')).toContainText('Pending');
    await expect(text(page, 'You’re offline. New entries will sync later.')).toBeVisible();
    await capture(page, 'journal-offline');
    await page.context().setOffline(false);
    await expect(card(page, 'Kept replaying')).not.toContainText('Pending');

    await test.step('and through a reload while every call is dropped', async () => {
        await clinic.setFaults({ api: { mode: 'drop' } });
        await write(page, 'Awake at three.');
        await expect(card(page, 'Awake at three')).toContainText('Pending');
        // The browser goes back a moment after the app, and would reload the editor.
        await expect(page).toHaveURL('/app/journal');
        await page.reload();
        await expect(card(page, 'Awake at three')).toContainText('Pending');
        await expect(card(page, 'Kept replaying')).toBeVisible();
        expect(await storedText(page)).not.toMatch(/Awake at|replaying/);

        await tab(page, 'Home').click();
        await expect(text(page, /Jan 12/).first()).toBeVisible();
        await tab(page, 'Calendar').click();
        await expect(button(page, /January 12, Scheduled/)).toBeVisible();
        await tab(page, 'Progress').click();
        await expect(text(page, /Mild/).first()).toBeVisible();

        await button(page, /^Account/).click();
        await button(page, 'Log out').click();
        await expect(text(page, '1 journal entry hasn’t synced yet')).toBeVisible();
        await button(page, 'Cancel').click();

        await clinic.setFaults({});
        await expect.poll(() => bodiesOf(clinic, client)).toEqual(['Awake at three.', 'Kept replaying the meeting.']);
    });
});

test('A draft survives a reload; entries are found by word, mood and tag, and deleted after a question', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient();
    for (const [day, mood, title, body, ...tags] of [
        ['2026-12-21', 1, 'Could not get going', 'Stayed in bed until noon.', 'sleep'],
        ['2027-01-03', 5, 'Dinner with my sister', 'We laughed in the Café until the pasta went cold.', 'family'],
        ['2027-01-05', 2, 'Hard to switch off', 'Kept replaying the meeting. Writing helped.', 'sleep', 'work'],
    ]) {
        await clinic.callAs(client, 'saveJournalEntry', {
            body: { mood, title, body, tags, createdAt: `${day}T23:10:00Z` },
        });
    }
    const speech = await scriptSpeech(page);
    await signIn(client);

    await button(page, /^Journal/).click();
    await expect(button(page, 'What helped today?')).toBeVisible();
    await capture(page, 'journal-new');
    await field(page, /^Title/).fill('A walk before work');
    await page.getByRole('radio', { name: 'Good' }).click();
    await button(page, 'Add tag').click();
    await field(page, 'Tag').fill('#Outdoors, breathing');
    await capture(page, 'journal-tag');
    await field(page, 'Tag').press('Enter');
    await button(page, 'Dictate').click();
    await button(page, 'Start dictating').click();
    await speech.say('I took the long way by the water this morning');
    await capture(page, 'journal-dictating');

    await page.reload();
    await expect(field(page, 'Entry')).toHaveValue('I took the long way by the water this morning');
    await button(page, 'Save entry').dblclick();
    await expect(card(page, 'A walk before work')).toContainText('outdoors');
    await expect(text(page, 'Pending')).toBeHidden();
    await capture(page, 'journal');

    await field(page, 'Search your entries').fill('PASTA cafe');
    await expect(text(page, '1 entry')).toBeVisible();
    await field(page, 'Search your entries').fill('zebra');
    await expect(text(page, 'No entries match')).toBeVisible();
    await field(page, 'Search your entries').clear();
    await button(page, 'Filter entries').click();
    await button(page, 'sleep').click();
    await button(page, /^\S+ Low$/).click();
    await capture(page, 'journal-filter');
    await button(page, 'Done').click();
    await expect(text(page, '1 entry')).toBeVisible();

    await card(page, 'Hard to switch off').click();
    await button(page, 'Delete entry').click();
    await capture(page, 'journal-delete');
    await button(page.getByRole('dialog').or(page.getByRole('alertdialog')), 'Delete entry').click();
    await expect(text(page, 'No entries match')).toBeVisible();
    await expect.poll(() => bodiesOf(clinic, client)).toHaveLength(3);
});

test('An unsynced edit outlives a forced sign-out, and is kept beside another device’s', async ({
    page,
    clinic,
    signIn,
}) => {
    const client = await clinic.addClient();
    const content = { title: '', body: 'First words', mood: 3, tags: [] };
    const { id } = await clinic.callAs(client, 'saveJournalEntry', { body: content });
    await signIn(client);
    await tab(page, 'Journal').click();
    await card(page, 'First words').click();

    await clinic.setFaults({ api: { mode: 'drop' } });
    await field(page, 'Entry').fill('From the phone');
    await button(page, 'Save entry').click();
    await expect(card(page, 'From the phone')).toContainText('Pending');

    await clinic.setClock('2027-03-01T14:00:00Z');
    await clinic.setFaults({});
    await expect(button(page, 'Send me a code')).toBeVisible();
    await clinic.callAs(client, 'saveJournalEntry', { body: { ...content, id, body: 'From the tablet' } });

    await signIn(client);
    await tab(page, 'Journal').click();
    await expect(card(page, 'From the phone')).toContainText('Kept copy');
    expect(await bodiesOf(clinic, client)).toEqual(['From the phone', 'From the tablet']);
});
