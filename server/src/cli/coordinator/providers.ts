import { email } from '@leeward/core/api/fields';
import { stateName } from '@leeward/core/intake/states';
import { providerDetailsSchema, type TProviderEntry } from '@leeward/core/operator/schemas';
import { phone } from '@leeward/core/phone/phone';
import { Command } from 'commander';

import { allOf, call, HOW_TO_NAME, lookUp } from '@/cli/api/client';
import { Failure } from '@/cli/failure';
import { report } from '@/cli/terminal/output';
import { agreeOn, ask, yesOption } from '@/cli/terminal/questions';
import { spellAddresses } from '@/cli/terminal/spelling';
import { table, type TColumns } from '@/cli/terminal/tables';
import { readerOf, readStates, readTimeZone, type TReader } from '@/cli/values';

interface IDetail<TValue> {
    flag: string;
    label: string;
    read: TReader<TValue>;
}

const { shape } = providerDetailsSchema;
const NO_PHONE = 'none';

const DETAILS = {
    name: { flag: '--name <name>', label: 'Name, as clients see it', read: readerOf(shape.displayName) },
    email: { flag: '--email <address>', label: 'E-mail address that signs them in', read: readerOf(email) },
    credentials: {
        flag: '--credentials <letters>',
        label: 'Credentials, like LCSW',
        read: readerOf(shape.credentials),
    },
    states: {
        flag: '--states <states>',
        label: 'Every state that licenses them, like "NY, New Jersey"',
        read: readStates,
    },
    bio: { flag: '--bio <text>', label: 'A few sentences that introduce them', read: readerOf(shape.bio) },
    phone: {
        flag: '--phone <number>',
        label: `Mobile number that signs them in too, or "${NO_PHONE}"`,
        read: (typed: string) => (typed.trim().toLowerCase() === NO_PHONE ? NO_PHONE : readerOf(phone)(typed)),
    },
};

const ZONE = { flag: '--time-zone <zone>', label: 'Time zone, like America/New_York', read: readTimeZone };

type TGiven = { [TName in keyof typeof DETAILS]?: ReturnType<(typeof DETAILS)[TName]['read']> };

const askFor = <TValue>({ flag, label, read }: IDetail<TValue>): Promise<TValue> => ask(`${label}:`, flag, read);

const phoneIn = (given: TGiven): string | null | undefined => (given.phone === NO_PHONE ? null : given.phone);

function withDetails(command: Command): Command {
    for (const { flag, label, read } of Object.values<IDetail<unknown>>(DETAILS)) command.option(flag, label, read);
    return command;
}

function summaryOf(provider: TProviderEntry): string[] {
    return [
        `${provider.displayName}, ${provider.credentials} (${spellAddresses(provider)})`,
        `Licensed in ${provider.licensedStates.map(stateName).join(', ')}.`,
    ];
}

const COLUMNS: TColumns<TProviderEntry> = {
    Name: ({ displayName, credentials }) => `${displayName}, ${credentials}`,
    Address: spellAddresses,
    Clients: ({ clientCount }) => String(clientCount),
    Hours: ({ hasWeeklyHours }) => (hasWeeklyHours ? 'set' : 'not set'),
    States: ({ licensedStates }) => licensedStates.join(' '),
    'Time zone': ({ timeZone }) => timeZone,
};

export const providersCommand = new Command('providers').description('List, add, change and retire providers');

providersCommand
    .command('list')
    .description('List the working providers')
    .option('--retired', 'List the retired ones instead')
    .action(async ({ retired = false }: { retired?: boolean }, command: Command) => {
        const all = await allOf((query) => call('listProviders', { query }));
        const providers = all.filter(({ retiredAt }) => (retiredAt !== null) === retired);
        report(command, providers, table(providers, COLUMNS));
    });

withDetails(providersCommand.command('add'))
    .description('Add a provider, asking for whatever no flag gives')
    .option(ZONE.flag, ZONE.label, ZONE.read)
    .action(async (given: TGiven & { timeZone?: string }, command: Command) => {
        const body = {
            displayName: given.name ?? (await askFor(DETAILS.name)),
            email: given.email ?? (await askFor(DETAILS.email)),
            credentials: given.credentials ?? (await askFor(DETAILS.credentials)),
            licensedStates: given.states ?? (await askFor(DETAILS.states)),
            timeZone: given.timeZone ?? (await askFor(ZONE)),
            bio: given.bio,
            phone: phoneIn(given),
        };
        const provider = await call('addProvider', { body });
        report(command, provider, [
            ...summaryOf(provider),
            'Added. Leeward invites them to sign in and set their hours.',
        ]);
    });

withDetails(providersCommand.command('change'))
    .description('Change a provider’s details; replacing an address signs them out')
    .argument('<provider>', HOW_TO_NAME)
    .action(async (who: string, given: TGiven, command: Command) => {
        if (Object.keys(given).length === 0) {
            throw new Failure('misused', 'Add a flag for each thing to change. See: leeward providers change --help');
        }
        const { name: displayName, states: licensedStates, ...rest } = given;
        const body = { ...rest, displayName, licensedStates, phone: phoneIn(given) };
        const provider = await call('changeProvider', { params: await lookUp('provider', who), body });
        report(command, provider, [...summaryOf(provider), 'Saved.']);
    });

providersCommand
    .command('retire')
    .description('End the access of a provider who has no clients left')
    .argument('<provider>', HOW_TO_NAME)
    .addOption(yesOption)
    .action(async (who: string, _options, command: Command) => {
        const params = await lookUp('provider', who);
        await agreeOn(command, [
            `${params.displayName} will be signed out for good. Their name stays on past appointments.`,
        ]);
        report(command, await call('retireProvider', { params }), [`${params.displayName} is retired.`]);
    });
