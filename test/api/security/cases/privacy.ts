import { MARKER } from '../../../support/marker';
import { ANY_CLIENT, ANY_USER, type IScene, type TRouteCases } from '../routeCase';

const withRequest = async ({ owner }: IScene): Promise<{ params: { id: string } }> => ({
    params: { id: (await owner.requestDeletion()).id },
});

export const cases: TRouteCases = {
    downloadMyData: {
        allowed: ANY_CLIENT,
        arrange: ({ owner }) =>
            owner.saveJournalEntry({ body: { title: '', body: MARKER, mood: 3, tags: [] } }).then(() => ({})),
    },
    getDeletion: { allowed: ANY_USER, arrange: (scene) => withRequest(scene).then(() => ({})) },
    requestDeletion: { allowed: ANY_USER, concernsNoClient: true },
    withdrawDeletion: { allowed: ['owner'], arrange: withRequest },
    listDeletionRequests: { allowed: ['operator'], arrange: (scene) => withRequest(scene).then(() => ({})) },
    carryOutDeletion: { allowed: ['operator'], arrange: withRequest },
};
