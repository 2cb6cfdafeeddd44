import { ANY_USER, EVERYONE, type TRouteCases } from '../routeCase';

export const cases: TRouteCases = {
    getHealth: { allowed: EVERYONE },
    getReadiness: { allowed: EVERYONE },
    getOpenApi: { allowed: EVERYONE },
    getClinic: { allowed: EVERYONE },
    getConsent: { allowed: EVERYONE },
    streamEvents: { allowed: ANY_USER },
};
