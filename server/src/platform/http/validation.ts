import { type IRoute } from '@leeward/core/api/route';
import { type TLanguage } from '@leeward/core/text/languages';
import { isValidationKey, validationText } from '@leeward/core/text/validation';
import { type Request } from 'express';
import { z } from 'zod';

import { Refusal } from '@/platform/refusal';

interface IFault {
    path: PropertyKey[];
    /** A key of the validation catalogue, or a finished sentence. */
    message: string;
}

export interface ICheckedInput {
    params?: { id?: string };
    query?: unknown;
    body?: unknown;
}

const MAX_FAULTS_NAMED = 10;
const ZOD_SENTENCES = { en: z.locales.en().localeError, es: z.locales.es().localeError };

export class InvalidRequest extends Refusal {
    constructor(private readonly faults: IFault[]) {
        super('invalid_request');
    }

    /** A sentence for each field at fault. */
    fieldsIn(language: TLanguage): Record<string, string> {
        const fields: Record<string, string> = {};
        for (const { path, message } of this.faults.slice(0, MAX_FAULTS_NAMED)) {
            fields[path.join('.') || 'body'] ??= isValidationKey(message) ? validationText[language][message] : message;
        }
        return fields;
    }
}

export function checkInput(route: IRoute, request: Request, language: () => TLanguage): ICheckedInput {
    const check = (schema: z.ZodType, value: unknown): unknown => {
        const result = schema.safeParse(value, { error: (issue) => ZOD_SENTENCES[language()](issue) });
        if (result.success) return result.data;
        throw new InvalidRequest(result.error.issues);
    };

    const params = route.params?.safeParse(request.params);
    if (params?.error) throw new Refusal('not_found');
    return {
        params: params?.data,
        query: route.query && check(route.query, request.query),
        body: route.body && check(route.body, request.body ?? {}),
    };
}
