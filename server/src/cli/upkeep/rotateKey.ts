import { Command } from 'commander';

import { report } from '@/cli/terminal/output';
import { agreeOn, yesOption } from '@/cli/terminal/questions';
import { systemClock } from '@/platform/clock';
import { readKeyFile } from '@/platform/keys/keyFile';
import { readLocations } from '@/platform/settings';

import { withDatabase } from './database';
import { keyAdvice } from './keyAdvice';
import { keepRootOutOf } from './ownership';

export const rotateKeyCommand = new Command('rotate-key')
    .description('Replace the master key, while every server is stopped')
    .addOption(yesOption)
    .action(async (_options, command: Command) => {
        const locations = readLocations(process.env);
        const { masterKeyFile } = locations;
        // Under the wrong settings, this stops before a new database is made.
        readKeyFile(masterKeyFile);
        keepRootOutOf(masterKeyFile);
        await agreeOn(command, [
            `${masterKeyFile} will hold a new key. The copy that you keep will no longer open the database.`,
        ]);

        const { rotateMasterKey } = await import('@/platform/keys/rotation');
        const formerKeyFile = await withDatabase(locations, (database) =>
            rotateMasterKey(database, masterKeyFile, systemClock.now()),
        );
        report(command, { masterKeyFile, formerKeyFile }, [
            'The master key has been replaced.',
            ...keyAdvice(masterKeyFile),
            `Earlier backups need the former key. Move ${formerKeyFile} to the same safe place.`,
            'Give every server the new key, start them, and make a backup.',
        ]);
    });
