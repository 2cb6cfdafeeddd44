import { refusalStatuses, type TRefusal } from '@leeward/core/api/refusals';
import { type TLanguage } from '@leeward/core/text/languages';
import { type ErrorRequestHandler } from 'express';

import { createCatalogue } from '@/platform/catalogue';
import { type IContext } from '@/platform/context';
import { type IFeature } from '@/platform/feature';
import { Refusal } from '@/platform/refusal';

import { languageOf } from './language';
import { InvalidRequest } from './validation';

/** Express and its body parser mark the caller's mistakes with a 4xx status. */
function asRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    const { status = 500, isAxiosError } = error as { status?: number; isAxiosError?: boolean };
    if (status >= 500 || isAxiosError) return new Refusal('internal_error');
    if (status === 404) return new Refusal('not_found');
    return new Refusal(status === 413 ? 'too_large' : 'unreadable_request');
}

export function answerErrors({ log }: IContext, features: IFeature[]): ErrorRequestHandler {
    const sentencesIn = (language: TLanguage): Record<string, string> =>
        Object.fromEntries(features.flatMap(({ refusals }) => Object.entries(refusals?.[language] ?? {})));
    const sentenceFor = createCatalogue({ en: sentencesIn('en'), es: sentencesIn('es') });

    return (error: unknown, request, response, _next) => {
        const refusal = asRefusal(error);
        const { code, values } = refusal;
        const known = response.locals as { route?: string; language?: TLanguage };
        if (code === 'internal_error') log.error({ error, route: known.route }, 'A request failed');
        if (response.headersSent) {
            response.destroy();
            return;
        }

        const language = languageOf(request, known.language);
        const fields = refusal instanceof InvalidRequest ? refusal.fieldsIn(language) : undefined;
        const faults = Object.entries(fields ?? {})
            .map(([field, sentence]) => `${field}: ${sentence}`)
            .join(' ');

        if (values.waitMinutes) response.set('Retry-After', String(values.waitMinutes * 60));
        if (refusalStatuses[code] === 401) response.set('WWW-Authenticate', 'Bearer');
        const message = sentenceFor(language, code, { ...values, faults });
        response
            .status(refusalStatuses[code])
            .type('json')
            .json({ code, message, fields } satisfies TRefusal);
    };
}
