import { type TRole } from '@leeward/core/accounts/schemas';
import { phone } from '@leeward/core/phone/phone';
import { type TOpenDeletion } from '@leeward/core/privacy/schemas';
import { Command } from 'commander';

import { allOf, call, HOW_TO_NAME } from '@/cli/api/client';
import { Failure } from '@/cli/failure';
import { report } from '@/cli/terminal/output';
import { agreeOn, yesOption } from '@/cli/terminal/questions';
import { spellAddresses, spellTime } from '@/cli/terminal/spelling';
import { table, type TColumns } from '@/cli/terminal/tables';

const CONSEQUENCES: Record<TRole, string[]> = {
    client: [
        'Erased for good: their journal, assistant thread, images, cards and sign-in.',
        'Coming appointments are cancelled and refunded. The clinical record is sealed until its retention period ends.',
    ],
    provider: ['They are retired, and their sign-in and hours are erased. Their name stays on past appointments.'],
};

const openRequests = (): Promise<TOpenDeletion[]> => allOf((query) => call('listDeletionRequests', { query }));

const COLUMNS: TColumns<TOpenDeletion> = {
    Asked: ({ createdAt }) => spellTime(createdAt),
    Role: ({ role }) => role,
    Name: ({ displayName }) => displayName,
    Address: spellAddresses,
    Status: ({ status }) => status,
};

export const deletionsCommand = new Command('deletions').description(
    'List requests to delete an account, or carry one out',
);

deletionsCommand
    .command('list', { isDefault: true })
    .description('List the open requests')
    .action(async (_options, command: Command) => {
        const requests = await openRequests();
        report(command, requests, table(requests, COLUMNS, 'No one is waiting for a deletion.'));
    });

deletionsCommand
    .command('carry-out')
    .description('Delete the account of someone who asked for it')
    .argument('<person>', HOW_TO_NAME)
    .addOption(yesOption)
    .action(async (who: string, _options, command: Command) => {
        const name = phone.safeParse(who).data ?? who.trim().toLowerCase();
        const request = (await openRequests()).find((each) => [each.userId, each.email, each.phone].includes(name));
        if (!request)
            throw new Failure('failed', `${who} has no open deletion request. "leeward deletions" lists them.`);

        await agreeOn(command, [...table([request], COLUMNS), ...CONSEQUENCES[request.role], 'This cannot be undone.']);
        report(command, await call('carryOutDeletion', { params: request }), [
            'Deleted. Each of their devices signs out and wipes itself.',
        ]);
    });
