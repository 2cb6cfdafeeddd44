import { resolve } from 'node:path';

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

const FILE_FAULTS: Partial<Record<string, string>> = {
    ENOENT: 'there is no such file or folder',
    EACCES: 'the user that this command runs as has no access to it',
};

/** The path is given in full, since under sudo the working folder is often the trouble. */
function explainFileFault({ path, code = '', message }: NodeJS.ErrnoException): string {
    if (code === 'EISDIR') return 'That is a folder. Name a file.';
    return path && FILE_FAULTS[code] ? `${resolve(path)}: ${FILE_FAULTS[code]}.` : message;
}

/** Nothing for a fault in Leeward itself, which should show its stack. */
export function asFailure(error: unknown): Failure | undefined {
    if (error instanceof Failure) return error;
    if (error instanceof SetupError) return new Failure('failed', error.message);
    if (!(error instanceof Error)) return undefined;

    if ('syscall' in error) return new Failure('failed', explainFileFault(error as NodeJS.ErrnoException));
    // Drizzle's own message would quote every row that it was sending.
    if ('params' in error && error.cause instanceof Error)
        return new Failure('failed', `The database says: ${error.cause.message}`);
    return undefined;
}
