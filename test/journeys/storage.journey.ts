import { expect, storedText, test } from './support';
import { button, field, tab, text } from './support/locators';
import { holdSession } from './support/practice';
import { holdsMarker, MARKER } from '../support/marker';

/** Returns what reads all that a page has left behind: in storage, in its console and in the addresses it asked for. */
function trace(page) {
    const lines = [];
    page.on('console', (message) => lines.push(message.text()));
    page.on('request', (request) => lines.push(request.url()));
    return async () => [await storedText(page), page.url(), await page.title(), ...lines].filter(holdsMarker);
}

async function untilSaved(page, act) {
    const before = await storedText(page);
    await act();
    await expect.poll(() => storedText(page)).not.toBe(before);
}

test('What a client types leaves no readable trace on their phone, or on their provider’s', async ({
    page,
    clinic,
    practice: { maya, sam, signInBoth },
}) => {
    await holdSession(clinic, maya, sam);
    const provider = await signInBoth();
    const [clientLeaks, providerLeaks] = [trace(page), trace(provider)];

    await test.step('a comment with a rating', async () => {
        await button(page, 'Rate').click();
        await page.getByRole('radio', { name: '5 stars' }).check();
        await page.getByRole('textbox', { name: 'Comment for Maya' }).fill(MARKER);
        expect(await clientLeaks()).toEqual([]);
        await untilSaved(page, () => button(page, 'Send rating').click());
        await button(page, 'Done').click();

        await untilSaved(provider, async () => {
            await button(provider, /Sam Rivera.*Completed/).click();
            await expect(text(provider, MARKER)).toBeVisible();
        });
    });

    await test.step('a message to the provider, and one to the assistant', async () => {
        await tab(page, 'Messages').click();
        for (const [thread, prompt] of [
            [/^Maya Okafor/, 'Write a message'],
            [/^Care assistant/, 'Ask a question'],
        ]) {
            await button(page, thread).click();
            await untilSaved(page, () => field(page, prompt).fill(MARKER));
            expect(await clientLeaks()).toEqual([]);
            await button(page, 'Send').click();
            await expect(text(page, /^Sent /)).toBeVisible();
            await button(page, 'Back').click();
        }
        await button(provider, 'Back').click();
        await untilSaved(provider, async () => {
            await button(provider, /^1 unread message/).click();
            await expect(text(provider.getByRole('log'), MARKER)).toBeVisible();
        });
    });

    expect([await clientLeaks(), await providerLeaks()]).toEqual([[], []]);
});
