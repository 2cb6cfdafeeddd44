import { existsSync, statSync } from 'node:fs';

import { toIso } from '@leeward/core/time/units';
import { Command } from 'commander';

import { readArchive, type TArchiveEntry } from '@/backup/archive';
import { Failure } from '@/cli/failure';
import { assets } from '@/cli/installation';
import { report } from '@/cli/terminal/output';
import { withProgress } from '@/cli/terminal/progress';
import { createCipher } from '@/platform/keys/cipher';
import { readKeyFile } from '@/platform/keys/keyFile';
import { readLocations } from '@/platform/settings';

import { withDatabase } from './database';

function readMasterKey(file: string): Buffer {
    if (existsSync(file)) return readKeyFile(file);
    throw new Failure(
        'failed',
        `First put your copy of the master key at ${file}, or name it with LEEWARD_MASTER_KEY_FILE.`,
    );
}

export const restoreCommand = new Command('restore')
    .description('Fill an empty database from a backup, before its server first starts')
    .argument('<file>', 'what "leeward backup" saved, from a database of either kind')
    .option('--check', 'Only check that the file is whole, and that the master key opens it')
    .action(async (file: string, { check }: { check?: true }, command: Command) => {
        const locations = readLocations(process.env);
        const master = createCipher(readMasterKey(locations.masterKeyFile));
        const reading = <TResult>(
            label: string,
            use: (entries: AsyncIterable<TArchiveEntry>) => Promise<TResult>,
        ): Promise<TResult> =>
            withProgress(label, statSync(file).size, (onProgress) => use(readArchive(file, master, onProgress)));

        const { checkBackup, restore } = await import('@/backup/restore');
        const backup = await reading('Checking', (entries) => checkBackup(entries, assets.migrations));
        const madeAt = toIso(backup.manifest.madeAt);
        if (check) {
            report(command, { madeAt }, [`The backup of ${madeAt} is whole, and ${locations.masterKeyFile} opens it.`]);
            return;
        }

        const { foreignTables } = await withDatabase(locations, (database) =>
            reading('Restoring', (entries) => restore(database, backup, entries)),
        );
        report(command, { madeAt, foreignTables }, [
            ...foreignTables.map((name) => `The table ${name} is not Leeward’s, and was left out.`),
            `Restored the clinic as it was at ${madeAt}. Now start the server.`,
        ]);
    });
