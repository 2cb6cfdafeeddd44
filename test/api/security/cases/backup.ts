import { type TRouteCases } from '../routeCase';

export const cases: TRouteCases = { getBackup: { allowed: ['operator'], concernsNoClient: true } };
