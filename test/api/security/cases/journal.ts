import { type TJournalContent } from '@leeward/core/journal/schemas';

import { MARKER } from '../../../support/marker';
import { ANY_CLIENT, type IScene, type TRouteCases } from '../routeCase';

const body: TJournalContent = { title: MARKER, body: MARKER, mood: 3, tags: [MARKER] };

const withEntry = async ({ owner }: IScene): Promise<string> => (await owner.saveJournalEntry({ body })).id;

export const cases: TRouteCases = {
    listJournal: { allowed: ANY_CLIENT, arrange: (scene) => withEntry(scene).then(() => ({})) },
    listJournalChanges: {
        allowed: ANY_CLIENT,
        arrange: (scene) => withEntry(scene).then(() => ({ query: { after: 0 } })),
    },
    saveJournalEntry: {
        allowed: ['owner'],
        arrange: async (scene) => ({ body: { ...body, id: await withEntry(scene) } }),
    },
    deleteJournalEntry: { allowed: ['owner'], arrange: async (scene) => ({ params: { id: await withEntry(scene) } }) },
};
