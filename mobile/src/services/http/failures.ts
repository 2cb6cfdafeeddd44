import { refusalSchema, refusalStatuses, type TRefusalCode } from '@leeward/core/api/refusals';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { ApiError } from '@/services/apiError';

/** What a proxy answers when the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

// A newer server may refuse with a code that this build has not heard of. Its sentence is still worth showing.
const anyRefusal = refusalSchema.extend({ code: z.string().transform((code) => code as TRefusalCode) });

/** A refused download arrives in the form that its file was asked for. */
function asJson(body: unknown): unknown {
    const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
    try {
        return typeof text === 'string' ? JSON.parse(text) : text;
    } catch {
        return null;
    }
}

export function offlineError(): ApiError {
    return new ApiError('offline', i18n.t('app.offline'));
}

export function untrustedError(): ApiError {
    return new ApiError('offline', `${i18n.t('common.untrustedTitle')}. ${i18n.t('common.untrustedBody')}`);
}

export function errorOfReply(status: number, body: unknown): ApiError {
    const { data: refusal } = anyRefusal.safeParse(asJson(body));
    const isOurs = refusal !== undefined && refusalStatuses[refusal.code] === status;
    if (GATEWAY_STATUSES.includes(status) && !isOurs) return offlineError();
    return refusal
        ? new ApiError(refusal.code, refusal.message, status, refusal.fields)
        : new ApiError('unexpected', i18n.t('app.unexpected'), status);
}
