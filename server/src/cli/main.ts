#!/usr/bin/env node
import { Command } from 'commander';

import { SetupError } from '@/platform/setupError';

import { version } from './installation';
import { serveCommand } from './serve';

const program = new Command('leeward')
    .description('Run a Leeward server, and do the care coordinator’s jobs on it.')
    .version(version)
    .addCommand(serveCommand);

try {
    await program.parseAsync();
} catch (error) {
    if (!(error instanceof SetupError)) throw error;
    program.error(error.message);
}
