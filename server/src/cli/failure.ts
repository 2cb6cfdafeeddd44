import { SetupError } from '@/platform/setupError';

export const EXIT_CODES = { failed: 1, misused: 2, unreachable: 3 } as const;

/** Why a command stopped, in a sentence. `code` is for programs: a refusal's own, or else the kind. */
export class Failure extends Error {
    constructor(
        readonly kind: keyof typeof EXIT_CODES,
        message: string,
        readonly code: string = kind,
    ) {
        super(message);
    }
}

const FILE_FAULTS: Record<string, string> = {
    ENOENT: 'there is no such file or folder',
    EACCES: 'this user has no access to it',
};

/** Nothing for a fault in Leeward itself, which should show its stack. */
export function asFailure(error: unknown): Failure | undefined {
    if (error instanceof Failure) return error;
    if (error instanceof SetupError) return new Failure('failed', error.message);
    if (!(error instanceof Error)) return undefined;

    const { syscall, path, code = '', message, cause } = error as NodeJS.ErrnoException;
    if (syscall) return new Failure('failed', path && code in FILE_FAULTS ? `${path}: ${FILE_FAULTS[code]}.` : message);
    // Drizzle's own message would quote every row that it was sending.
    if ('params' in error && cause instanceof Error)
        return new Failure('failed', `The database says: ${cause.message}`);
    return undefined;
}
