/** Runs the built `leeward` command as a process of its own. */

import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { ROOT } from '@leeward/dev/checkout';

export const COMMAND_DIR = join(ROOT, '.dist-under-test');

/** Set LEEWARD_COMMAND to the path of an installed `leeward` to test that one. */
const COMMAND = process.env.LEEWARD_COMMAND ?? join(COMMAND_DIR, 'leeward.js');

export interface IExit {
    code: number | null;
    stdout: string;
    stderr: string;
}

export interface IServerProcess {
    url: string;
    child: ChildProcess;
    stop: (signal?: NodeJS.Signals) => Promise<IExit>;
}

function launch(
    args: string[],
    environment: NodeJS.ProcessEnv,
    input = '',
): { child: ChildProcess; exit: Promise<IExit> } {
    const child = spawn(process.execPath, [COMMAND, ...args], { env: environment });
    const output = { stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr'] as const)
        child[stream].setEncoding('utf8').on('data', (text: string) => (output[stream] += text));
    child.stdin.end(input);
    return { child, exit: once(child, 'close').then(() => ({ code: child.exitCode, ...output })) };
}

export function runCommand(args: string[], environment: NodeJS.ProcessEnv, input?: string): Promise<IExit> {
    return launch(args, environment, input).exit;
}

export function startServerProcess(environment: NodeJS.ProcessEnv): Promise<IServerProcess> {
    const { child, exit } = launch(['serve'], { PORT: '0', ...environment });
    const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<IExit> => {
        child.kill(signal);
        return exit;
    };
    return new Promise((resolve, reject) => {
        child.stdout?.on('data', (text: string) => {
            const url = /is serving (\S+)/.exec(text)?.[1];
            if (url) resolve({ url, child, stop });
        });
        void exit.then(({ stderr }) => reject(new Error(stderr)));
    });
}
