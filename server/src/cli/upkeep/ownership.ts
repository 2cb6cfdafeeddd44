import { statSync } from 'node:fs';

import { Failure } from '@/cli/failure';

const ROOT = 0;

/** Root would leave files there that their owner cannot read, and the server would never start again. */
export function keepRootOutOf(path: string): void {
    const owner = statSync(path, { throwIfNoEntry: false })?.uid ?? ROOT;
    if (process.getuid?.() !== ROOT || owner === ROOT) return;
    throw new Failure(
        'failed',
        `${path} belongs to another user, who could not read what root writes. Run this as that user, with sudo -u.`,
    );
}
