import { Command } from 'commander';

import { EXIT_CODES } from '@/cli/failure';
import { report } from '@/cli/terminal/output';
import { inColumns } from '@/cli/terminal/tables';
import { readSettings } from '@/platform/settings';

export const doctorCommand = new Command('doctor')
    .description('Try each connection that the server’s settings name, and say how to mend what fails')
    .action(async (_options, command: Command) => {
        const settings = readSettings(process.env);
        // Loaded here, so that the other commands start without the server's libraries.
        const { examine } = await import('./examine');
        const findings = await examine(settings);

        report(command, findings, inColumns(findings.map(({ verdict, name, detail }) => [verdict, name, detail])));
        if (findings.some(({ verdict }) => verdict === 'FAILED')) process.exitCode = EXIT_CODES.failed;
    });
