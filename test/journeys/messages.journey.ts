import { capture, expect, storedText, test } from './support';
import { cardPhoto, pickFile } from './support/intake';
import { button, field, heading, tab, text } from './support/locators';
import { addClientNamed, bookAndPay, jan, openPractice } from './support/practice';
import { scriptSpeech } from './support/speech';

const composer = (page) => field(page, 'Write a message').or(field(page, 'Ask a question'));
const said = (page, words) => text(page.getByRole('log'), words);

async function write(page, words) {
    await composer(page).fill(words);
    await button(page, 'Send').click();
}

async function providerThread(clinic, client) {
    const threadId = (await clinic.callAs(client, 'listThreads')).items.find(({ kind }) => kind === 'provider').id;
    return {
        post: (who, words) => clinic.callAs(who, 'sendMessage', { body: { threadId, text: words } }),
        newest: async (limit) =>
            (await clinic.callAs(client, 'listMessages', { query: { threadId, limit } })).items.map(
                (each) => each.text,
            ),
    };
}

test('a client and their provider write to each other, live', async ({ page, clinic, signIn, openPhone }) => {
    await clinic.setClock(jan(6, '15:10'));
    const { maya, sam } = await openPractice(clinic);
    const thread = await providerThread(clinic, sam);
    const priya = await addClientNamed(clinic, maya, 'Priya Nair');
    await addClientNamed(clinic, maya, 'Alex Moreno');
    await (await providerThread(clinic, priya)).post(priya, 'Could we spend some of next session on sleep?');
    await thread.post(sam, 'The train stopped in the tunnel today and I stayed on.');
    await clinic.setClock(jan(7, '18:30'));
    await thread.post(maya, 'Staying on is a big step.');
    await thread.post(maya, 'What did you tell yourself in that moment?');

    const speech = await scriptSpeech(page);
    await signIn(sam);
    await expect(tab(page, 'Messages, 2 new')).toBeVisible();
    await capture(page, 'messages-home');
    await tab(page, 'Messages').click();
    await expect(text(page, /Maya is away until Fri, Jan 8 at 9:00\sAM EST/)).toBeVisible();
    await capture(page, 'messages');
    await button(page, /Maya Okafor/).click();
    await expect(heading(page, 'Yesterday')).toBeVisible();
    await expect(text(page, 'Not for emergencies. Replies')).toBeVisible();

    const mayas = await openPhone(maya);
    await button(mayas, /2 unread messages/).click();
    await expect(text(mayas, 'Other clients')).toBeVisible();
    await capture(mayas, 'messages-inbox');
    await button(mayas, /Sam Rivera/).click();
    await expect(said(mayas, /6:30\sPM · Read/)).toBeVisible();
    await expect(said(page, /3:10\sPM · Read/)).toBeVisible();

    await test.step('by voice and by keyboard', async () => {
        await button(page, 'Dictate').click();
        await button(page, 'Start dictating').click();
        await speech.say('that it would pass period');
        await capture(page, 'messages-dictating');
        await button(page, 'Send').click();
        await expect(said(mayas, 'That it would pass.')).toBeVisible();
        await expect(composer(page)).toHaveValue('');
        await write(mayas, 'And it did. Well done, Sam.');
        await expect(said(page, 'And it did.')).toBeVisible();
        await capture(page, 'messages-thread');
    });

    await test.step('crisis wording shows the resources even when it cannot be sent', async () => {
        await clinic.setFaults({ api: { mode: 'refuse', path: '/messages' } });
        await write(page, 'Some nights I want to die');
        await expect(text(page, 'assume that no one has been alerted.')).toBeVisible();
        await expect(button(page, 'Call 988')).toBeVisible();
        await capture(page, 'messages-crisis-not-sent');
        await clinic.setFaults({});
        await page.keyboard.press('Escape');
    });

    await test.step('once sent, it flags the message', async () => {
        await button(page, 'Retry').click();
        await expect(text(page, 'Your message was sent, with an alert to your care team.')).toBeVisible();
        await expect(button(page, 'Call 988')).toBeVisible();
        await expect(said(mayas, 'Raised a safety flag')).toBeVisible();
        await capture(mayas, 'messages-thread-provider');
        await button(mayas, /chart/i).click();
        await expect(text(mayas, 'Used crisis wording in a message.')).toBeVisible();
        await button(mayas, 'Message Sam').click();
        await expect(said(mayas, 'Some nights')).toBeVisible();
    });
});

test('no word is lost or doubled, through failures and restarts', async ({ page, clinic, signIn }) => {
    const { maya, sam } = await openPractice(clinic);
    const thread = await providerThread(clinic, sam);
    for (let number = 1; number <= 55; number++) await thread.post(maya, `Note ${number}.`);
    await signIn(sam);
    await button(page, /55 unread/).click();

    await test.step('earlier messages load on scrolling back', async () => {
        await expect(said(page, 'Note 55.')).toBeInViewport();
        await page.getByRole('log').hover();
        await expect(async () => {
            await page.mouse.wheel(0, -1500);
            await expect(said(page, 'Note 1.')).toBeInViewport({ timeout: 500 });
        }).toPass({ timeout: 60_000 });
        const asScreenReadersMeetThem = Array.from({ length: 55 }, (_, index) => `Note ${index + 1}.`);
        await expect(said(page, /^Note/)).toHaveText(asScreenReadersMeetThem);
    });

    await test.step('a refused message and a draft outlast a restart, encrypted', async () => {
        await clinic.setFaults({ api: { mode: 'refuse', path: '/messages' } });
        await write(page, 'Awake at three');
        await expect(said(page, 'Not sent.')).toBeInViewport();
        await clinic.setFaults({});
        await composer(page).fill('Half a thought');
        await capture(page, 'messages-not-sent');
        await page.reload();
        await expect(composer(page)).toHaveValue('Half a thought');
        expect(await storedText(page)).not.toMatch(/Awake at|Half a|Note 5/);
        await button(page, 'Retry').click();
        await expect(said(page, /^Sent 9:/)).toBeVisible();
    });

    await test.step('a message whose reply was lost shows once', async () => {
        // Once this shows, no read is under way for the fault to cut.
        await thread.post(sam, 'From my laptop');
        await expect(said(page, 'From my laptop')).toBeVisible();
        await clinic.setFaults({ api: { mode: 'drop-reply', path: '/messages' } });
        await button(page, 'Send').click();
        await expect(said(page, 'Not sent.')).toBeVisible();
        await clinic.setFaults({});
        await page.reload();
        await expect(said(page, 'Half a thought')).toHaveCount(1);
        await expect(said(page, 'Not sent.')).toBeHidden();
        expect(await thread.newest(4)).toEqual(['Half a thought', 'From my laptop', 'Awake at three', 'Note 55.']);
    });

    await test.step('offline it can be read, and nothing can be sent', async () => {
        await composer(page).fill('For later');
        await page.context().setOffline(true);
        await expect(text(page, 'You’re offline. You can read, but not send.')).toBeVisible();
        await expect(button(page, 'Send')).toBeDisabled();
        await capture(page, 'messages-offline');
        await page.context().setOffline(false);
        await button(page, 'Back').click();
        await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
    });
});

test('the care assistant answers, opens screens, files a card, and puts a crisis first', async ({
    page,
    clinic,
    signIn,
}) => {
    const { sam } = await openPractice(clinic);
    const appointment = await bookAndPay(clinic, sam, jan(12, '14:00'));
    await signIn(sam);
    await tab(page, 'Messages').click();
    await button(page, /^Care assistant/).click();
    await expect(said(page, 'Hi Sam. I’m automated')).toBeVisible();
    await capture(page, 'assistant-empty');

    await button(page, 'What is my copay?').click();
    await expect(said(page, 'Your copay is $25.00')).toBeVisible();
    await write(page, 'I need to cancel my appointment');
    await expect(said(page, 'You would get $25.00 back.')).toBeVisible();
    await capture(page, 'assistant-answer');
    await button(page, 'Open it to cancel').click();
    await expect(page).toHaveURL(`/app/appointments/${appointment.id}`);
    await button(page, 'Message Maya').click();
    await expect(said(page, 'A place for what comes up')).toBeVisible();
    await capture(page, 'messages-thread-empty');
    await button(page, 'Back').click();
    await button(page, 'Back').click();

    await test.step('a photo becomes the front of the insurance card', async () => {
        await button(page, 'Add a photo').click();
        await expect(button(page, 'Take a photo')).toBeInViewport();
        await capture(page, 'assistant-photo-choice');
        await pickFile(button(page, 'Choose from library'), cardPhoto('front'));
        await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
        await button(page, 'Front of my card').click();
        await expect(said(page, 'Filed as the front of your card')).toBeVisible();
        await capture(page, 'assistant-photo');
        expect((await clinic.mailTo('coordinator@example.com')).at(-1).text).toContain(`clients card ${sam.id}`);
    });

    await write(page, 'i want to kill myself');
    await expect(text(page, 'Your care team was sent an alert. They can’t see what you wrote.')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(said(page, 'Call or text 988')).toBeVisible();
    await expect(button(page, 'What is my copay?')).toBeHidden();
    await capture(page, 'assistant-crisis');
});
