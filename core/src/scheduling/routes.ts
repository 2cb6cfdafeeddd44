import { appointmentRoutes } from './routes/appointments';
import { availabilityRoutes } from './routes/availability';
import { proposalRoutes } from './routes/proposals';
import { sessionRoutes } from './routes/sessions';

export const schedulingRoutes = { ...availabilityRoutes, ...appointmentRoutes, ...proposalRoutes, ...sessionRoutes };
