import { Command } from 'commander';

import { readSettings } from '@/platform/settings';

export const doctorCommand = new Command('doctor')
    .description('Try each connection that the server’s settings name, and say how to mend what fails')
    .action(async () => {
        const settings = readSettings(process.env);
        // Loaded here, so that the other commands start without the server's libraries.
        const { examine } = await import('./doctor/examine');
        const findings = await examine(settings);

        const width = Math.max(...findings.map(({ name }) => name.length));
        for (const { verdict, name, detail } of findings)
            console.log(`${verdict.padEnd(8)}${name.padEnd(width)}  ${detail}`);
        if (findings.some(({ verdict }) => verdict === 'FAILED')) process.exitCode = 1;
    });
