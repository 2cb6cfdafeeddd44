import { workingCard } from '@leeward/dev/cardGateway';

import { ANY_CLIENT, type TRouteCases } from '../routeCase';

export const cases: TRouteCases = {
    getBilling: { allowed: ANY_CLIENT },
    saveCard: { allowed: ANY_CLIENT, arrange: () => ({ body: workingCard() }) },
    listPayments: { allowed: ANY_CLIENT },
};
