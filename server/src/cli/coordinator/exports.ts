import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { typedDate } from '@leeward/core/intake/typedDate';
import { Command } from 'commander';

import { download, HOW_TO_NAME, lookUp } from '@/cli/api/client';
import { Failure } from '@/cli/failure';
import { saveFile } from '@/cli/saveFile';
import { printableLines, report } from '@/cli/terminal/output';
import { readerOf } from '@/cli/values';

interface IOptions {
    from?: string;
    to?: string;
    client?: string;
    output?: string;
    json?: true;
}

/** With no offset, a time is in this machine's zone. */
const onThisMachine = (date: string | undefined, time: string): string | undefined =>
    date && new Date(`${date}T${time}`).toISOString();

function exportCommand(name: string, route: 'exportLedger' | 'exportAuditLog'): Command {
    return new Command(name)
        .option('--from <date>', 'The first day, in this machine’s time zone', readerOf(typedDate))
        .option('--to <date>', 'The last day', readerOf(typedDate))
        .option('--client <client>', `Only this client’s: ${HOW_TO_NAME}`)
        .option('--output <file>', 'Save to a new file, in place of printing')
        .action(async (_options, command: Command) => {
            const { from, to, client, output, json } = command.optsWithGlobals<IOptions>();
            if (from && to && from > to) throw new Failure('misused', `--from ${from} is after --to ${to}.`);
            if (json && !output) throw new Failure('misused', 'This is CSV, so with --json it needs --output.');

            const clientId = client === undefined ? undefined : (await lookUp('client', client)).id;
            const query = { from: onThisMachine(from, '00:00'), before: onThisMachine(to, '24:00'), clientId };
            const csv = download(route, { query });
            if (output) report(command, await saveFile(output, csv), [`Saved ${output}`]);
            else
                await pipeline(
                    Readable.from(csv, { objectMode: false }).setEncoding('utf8').map(printableLines),
                    process.stdout,
                );
        });
}

export const ledgerCommand = exportCommand('ledger', 'exportLedger').description('Export charges and refunds as CSV');

export const auditLogCommand = exportCommand('audit-log', 'exportAuditLog').description(
    'Export who read or changed what as CSV',
);
