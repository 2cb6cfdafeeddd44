import { MARKER } from '../../../support/marker';
import { ask, threadIdOf } from '../../../support/messages';
import { ANY_CLIENT, ANY_USER, type IScene, type TRouteCases } from '../routeCase';

const allowed = ['owner', 'provider'] as const;

/** Writes in both threads, with wording that also sets off the alerts, and returns the provider's. */
async function withMessages({ owner, provider }: IScene): Promise<string> {
    const threadId = await threadIdOf(owner);
    const text = `I want to die. ${MARKER}`;
    await ask(owner, text);
    await provider.sendMessage({ body: { threadId, text: MARKER } });
    await owner.sendMessage({ body: { threadId, text } });
    return threadId;
}

export const cases: TRouteCases = {
    listThreads: { allowed: ANY_USER, arrange: (scene) => withMessages(scene).then(() => ({})) },
    listMessages: { allowed, arrange: async (scene) => ({ query: { threadId: await withMessages(scene) } }) },
    sendMessage: {
        allowed,
        arrange: async ({ owner }) => ({ body: { threadId: await threadIdOf(owner), text: MARKER } }),
    },
    markThreadRead: {
        allowed,
        arrange: async (scene) => ({ params: { id: await withMessages(scene) }, body: { sequence: 2 } }),
    },
    getNextHours: { allowed: ANY_CLIENT },
};
