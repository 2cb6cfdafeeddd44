import { type Server } from 'node:https';

import { type TRefusalCode } from '@leeward/core/api/refusals';
import { type TRoutes } from '@leeward/core/api/routes';
import { type TLanguage } from '@leeward/core/text/languages';
import { type RequestHandler } from 'express';

import { type IContext } from './context';
import { type THandlers } from './http/call';
import { type IJob } from './jobs/job';

/** What a feature gives the server. `TTable` is its part of the route table, all of which it must handle. */
export interface IFeature<TTable extends Partial<TRoutes> = object> {
    handlers: THandlers<TTable>;
    refusals?: Record<TLanguage, Partial<Record<TRefusalCode, string>>>;
    jobs?: IJob<never>[];
    /** Removes rows that have outlived their use. Every server runs it at start, and hourly. */
    tidy?: (context: IContext) => Promise<void>;
    /** Serves what is not part of the API, such as a page. */
    pages?: (context: IContext) => RequestHandler;
    /** For what is not a route, such as a WebSocket. Returns what stops it. */
    attach?: (listener: Server, context: IContext) => () => void;
}
