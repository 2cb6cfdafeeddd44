import { expect, onTestFinished, test } from 'vitest';

import { openDeployment, signUp } from '../support/deployment';
import { openEventStream } from '../support/events';
import { messagesIn, threadIdOf } from '../support/messages';

const deployment = await openDeployment();

test('a message and its read mark cross between server processes, and racing writers keep the count true', async () => {
    const { client, provider } = await deployment.inside(async (context) => {
        const provider = await signUp(context, { role: 'provider' });
        return { provider, client: await signUp(context, { role: 'client', providerId: provider.id }) };
    });
    const [first, second] = await Promise.all([deployment.serve(), deployment.serve()]);
    const [sam, maya] = [first.as(client), second.as(provider)];
    const threadId = await threadIdOf(sam);
    const streams = await Promise.all([openEventStream(sam), openEventStream(maya)]);
    onTestFinished(() => streams.forEach(({ close }) => close()));
    const [samHears, mayaHears] = streams.map(
        ({ events }) =>
            () =>
                events,
    );
    const send = () => sam.sendMessage({ body: { threadId, text: 'Hello' } });
    const read = (sequence) => maya.markThreadRead({ params: { id: threadId }, body: { sequence } });
    const changed = { topic: 'messages', id: threadId };

    await send();
    await expect
        .poll(mayaHears, { timeout: 30_000 })
        .toEqual([{ topic: 'news', kind: 'message', id: threadId }, changed]);
    await read(1);
    await expect.poll(samHears, { timeout: 30_000 }).toEqual([changed, changed]);

    await Promise.all(Array.from({ length: 30 }, (_, index) => (index % 3 ? send() : read(index))));
    const all = await messagesIn(maya, threadId);
    expect(all).toHaveLength(21);
    expect((await maya.listThreads()).items[0].unreadCount).toBe(all.filter(({ readAt }) => !readAt).length);
});
