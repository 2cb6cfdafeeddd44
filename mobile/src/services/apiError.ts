import type { TRefusalCode } from '@leeward/core/api/refusals';

import { i18n } from '@/i18n';

type TErrorCode = TRefusalCode | 'offline' | 'unexpected';

/** Every way in which a call fails. `message` is a sentence for the user, in their language. */
export class ApiError extends Error {
    override readonly name = 'ApiError';

    constructor(
        readonly code: TErrorCode,
        message: string,
        readonly status: number | null = null,
        /** A sentence for each field at fault, by its dotted path. */
        readonly fields: Record<string, string> = {},
    ) {
        super(message);
    }

    /** The server said no, so nothing happened. After any other failure, the call may have been carried out. */
    get isDefinite(): boolean {
        return this.code !== 'unexpected' && this.status !== null && this.status < 500;
    }

    get isUnauthorized(): boolean {
        return this.isDefinite && this.status === 401;
    }
}

export function asApiError(cause: unknown): ApiError {
    if (cause instanceof ApiError) return cause;
    return Object.assign(new ApiError('unexpected', i18n.t('app.unexpected')), { cause });
}
