import { type TClientEntry } from '@leeward/core/operator/schemas';
import { Command } from 'commander';

import { allOf, call, HOW_TO_NAME, lookUp, readClientFile } from '@/cli/api/client';
import { report } from '@/cli/terminal/output';
import { spellAddresses, spellTime } from '@/cli/terminal/spelling';
import { table, type TColumns } from '@/cli/terminal/tables';

import { fileLines, LANGUAGE_NAMES, PAYMENT_NAMES, STANDING_NAMES } from './clientLines';
import { cardCommand } from './insuranceCard';

const COLUMNS: TColumns<TClientEntry> = {
    Name: (client) => client.displayName,
    Address: spellAddresses,
    State: (client) => client.state ?? '',
    Standing: (client) => STANDING_NAMES[client.standing],
};

const LIST_COLUMNS: TColumns<TClientEntry> = { ...COLUMNS, Provider: (client) => client.provider?.displayName ?? '' };

const WAITING_COLUMNS: TColumns<TClientEntry> = {
    ...COLUMNS,
    Language: (client) => LANGUAGE_NAMES[client.language],
    Pays: (client) => PAYMENT_NAMES[client.paymentMode],
    'Intake sent': ({ submittedAt }) => (submittedAt ? spellTime(submittedAt) : ''),
};

export const clientsCommand = new Command('clients').description('List clients, and see what it takes to match them');

clientsCommand
    .command('waiting')
    .description('List those who need a provider, earliest intake first')
    .action(async (_options, command: Command) => {
        const waiting = await allOf((page) => call('listClientsAsOperator', { query: { ...page, scope: 'waiting' } }));
        report(command, waiting, table(waiting, WAITING_COLUMNS, 'No one is waiting.'));
    });

clientsCommand
    .command('list')
    .description('List every client')
    .option('--provider <provider>', `Only this provider’s: ${HOW_TO_NAME}`)
    .action(async ({ provider }: { provider?: string }, command: Command) => {
        const providerId = provider === undefined ? undefined : (await lookUp('provider', provider)).id;
        const clients = await allOf((page) => call('listClientsAsOperator', { query: { ...page, providerId } }));
        report(command, clients, table(clients, LIST_COLUMNS, 'No clients yet.'));
    });

clientsCommand
    .command('show')
    .description('Show a client’s details, prices and coming appointments')
    .argument('<client>', HOW_TO_NAME)
    .action(async (who: string, _options, command: Command) => {
        const client = await readClientFile(who);
        report(command, client, fileLines(client));
    });

clientsCommand.addCommand(cardCommand);
