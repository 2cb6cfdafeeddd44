import { SECOND } from '@leeward/core/time/units';

import { spellBytes } from './spelling';

const CLEAR_LINE = '\r\u001b[K';

/** Shows how many bytes `work` has handled: in place on a terminal, and now and then in a log. */
export async function withProgress<TResult>(
    label: string,
    total: number | undefined,
    work: (onProgress: (bytes: number) => void) => Promise<TResult>,
): Promise<TResult> {
    const { stderr } = process;
    let done = 0;
    const show = (): void => {
        const line = `${label}: ${spellBytes(done)}${total ? ` of ${spellBytes(total)}` : ''}`;
        stderr.write(stderr.isTTY ? CLEAR_LINE + line : `${line}\n`);
    };
    const timer = setInterval(show, stderr.isTTY ? SECOND / 5 : 10 * SECOND);
    try {
        return await work((bytes) => (done = bytes));
    } finally {
        clearInterval(timer);
        if (stderr.isTTY) stderr.write(CLEAR_LINE);
    }
}
