#!/usr/bin/env node
import { CommanderError } from 'commander';

import { asFailure, EXIT_CODES, Failure } from './failure';
import { program } from './program';
import { remark } from './terminal/output';
import { stopAsking } from './terminal/questions';

function exitCodeAfter(error: unknown): number {
    // Commander has printed its help or its complaint by now.
    const isFromCommander = error instanceof CommanderError;
    if (isFromCommander && error.exitCode === 0) return 0;
    // Whatever was reading the output, such as `head`, has seen enough.
    if ((error as NodeJS.ErrnoException).code === 'EPIPE') return 0;

    const failure = isFromCommander ? new Failure('misused', error.message) : asFailure(error);
    if (!failure) throw error;
    const { kind, code, message } = failure;
    if (program.getOptionValue('json')) remark([JSON.stringify({ code, message })]);
    else if (!isFromCommander) remark(message.split('\n'));
    return EXIT_CODES[kind];
}

try {
    await program.parseAsync();
} catch (error) {
    process.exitCode = exitCodeAfter(error);
} finally {
    stopAsking();
}
