import express, { type Express } from 'express';

import { type IContext } from '@/platform/context';
import { type IFeature } from '@/platform/feature';
import { Refusal } from '@/platform/refusal';

import { type TAuthenticate } from './call';
import { answerErrors } from './errors';
import { standardHeaders } from './headers';
import { createRouter } from './router';
import { WEB_APP_PATH, webApp } from './webApp';

export function createApp(context: IContext, features: IFeature[], authenticate: TAuthenticate): Express {
    return express()
        .disable('etag')
        .set('trust proxy', context.settings.trustedProxies)
        .use(standardHeaders(context))
        .use(createRouter(context, features, authenticate))
        .get('/', (_request, response) => response.redirect(`${WEB_APP_PATH}/`))
        .use(WEB_APP_PATH, webApp(context))
        .use(features.flatMap(({ pages }) => pages?.(context) ?? []))
        .use((_request, _response, next) => next(new Refusal('not_found')))
        .use(answerErrors(context, features));
}
