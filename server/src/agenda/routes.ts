import { type agendaRoutes } from '@leeward/core/agenda/routes';

import { type IFeature } from '@/platform/feature';

import { listProposalAnswers } from './listProposalAnswers';

export const agenda: IFeature<typeof agendaRoutes> = { handlers: { listProposalAnswers } };
