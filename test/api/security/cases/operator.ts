import { randomUUID } from 'node:crypto';

import { SAMPLE_CLINIC } from '@leeward/dev/sample/clinic';
import { SAMPLE_CONSENT } from '@leeward/dev/sample/consent';

import { book, feb } from '../../../support/scheduling';
import { type IRouteCase, type IScene, type TRouteCases } from '../routeCase';

const allowed = ['operator'] as const;
const aboutClinic = { allowed, concernsNoClient: true } as const;

function aboutOwner(bodyFor?: (scene: IScene) => unknown): IRouteCase {
    return { allowed, arrange: async (scene) => ({ params: { id: scene.owner.id }, body: await bodyFor?.(scene) }) };
}

const providerDetails = (): object => ({
    displayName: 'Noor Haddad',
    email: `${randomUUID()}@example.com`,
    credentials: 'PhD',
    licensedStates: ['NY'],
    timeZone: 'America/New_York',
});

export const cases: TRouteCases = {
    getClinicSetup: aboutClinic,
    saveClinicSetup: {
        ...aboutClinic,
        arrange: () => ({ body: { ...SAMPLE_CLINIC, consent: SAMPLE_CONSENT } }),
        publicText: ['consent.en.telehealth', 'consent.en.privacy', 'consent.es.telehealth', 'consent.es.privacy'],
    },
    lookUpPerson: { allowed, arrange: ({ owner }) => ({ body: { role: 'client', who: owner.email } }) },
    listProviders: aboutClinic,
    addProvider: { ...aboutClinic, arrange: () => ({ body: providerDetails() }), publicText: ['bio'] },
    changeProvider: {
        ...aboutClinic,
        arrange: ({ provider }) => ({ params: { id: provider.id }, body: providerDetails() }),
        publicText: ['bio'],
    },
    retireProvider: {
        ...aboutClinic,
        arrange: async ({ clinic }) => ({ params: { id: (await clinic.provider()).id } }),
    },
    listClientsAsOperator: { allowed, arrange: ({ provider }) => ({ query: { providerId: provider.id } }) },
    getClientFile: aboutOwner(),
    assignClient: aboutOwner(async ({ clinic, owner, provider }) => {
        await clinic.operator.dischargeClient({ params: { id: owner.id } });
        return { providerId: provider.id };
    }),
    reassignClient: aboutOwner(async ({ clinic }) => ({ providerId: (await clinic.provider()).id })),
    dischargeClient: aboutOwner(),
    setCopay: aboutOwner(() => ({ copayCents: 1000 })),
    exportLedger: {
        allowed,
        async arrange({ owner }) {
            await book(owner, feb(8));
            return {};
        },
    },
    exportAuditLog: { allowed, arrange: ({ owner }) => ({ query: { clientId: owner.id } }) },
};
