import { type videoRoutes } from '@leeward/core/video/routes';

import { type IFeature } from '@/platform/feature';

import { getCall } from './getCall';
import { joinSession } from './joinSession';
import { acceptLines } from './line';
import { roomPage } from './roomPage';
import { forgetOldSeats } from './seats';
import { Visit } from './visit';

export const video: IFeature<typeof videoRoutes> = {
    handlers: { joinSession, getCall },
    pages: roomPage,
    attach: (listener, context) => acceptLines(listener, context, (line) => new Visit(context, line)),
    tidy: forgetOldSeats,
};
