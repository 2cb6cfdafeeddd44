import { randomUUID } from 'node:crypto';

import { ANY_CLIENT, ANY_PROVIDER, type IScene, type TRouteCases } from '../routeCase';

const body = { instrument: 'PHQ9' as const, answers: [0, 0, 0, 0, 0, 0, 0, 0, 1] };

async function withFlag({ owner, provider }: IScene): Promise<{ params: { id?: string } }> {
    await owner.submitAssessment({ body });
    return { params: { id: (await provider.listFlags()).items[0]?.id } };
}

export const cases: TRouteCases = {
    submitAssessment: { allowed: ANY_CLIENT, arrange: () => ({ body: { ...body, sittingId: randomUUID() } }) },
    listAssessments: { allowed: ANY_CLIENT, arrange: (scene) => withFlag(scene).then(() => ({})) },
    reportCrisisAnswer: {
        allowed: ANY_CLIENT,
        arrange: () => ({ body: { sittingId: randomUUID(), answer: 1, answeredAt: '2027-02-01T11:00:00Z' } }),
    },
    listFlags: { allowed: ANY_PROVIDER, arrange: (scene) => withFlag(scene).then(() => ({})) },
    listEscalatedFlags: {
        allowed: ['operator'],
        arrange: (scene) => withFlag(scene).then(() => ({ query: { scope: 'open' } })),
    },
    acknowledgeFlag: { allowed: ['provider'], arrange: withFlag },
    acknowledgeFlagAsOperator: { allowed: ['operator'], arrange: withFlag },
    listOwnClients: { allowed: ANY_PROVIDER },
    getChart: {
        allowed: ['provider'],
        arrange: (scene) => withFlag(scene).then(() => ({ params: { id: scene.owner.id } })),
    },
};
