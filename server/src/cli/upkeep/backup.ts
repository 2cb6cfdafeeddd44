import { statSync } from 'node:fs';
import { join } from 'node:path';

import { toIso } from '@leeward/core/time/units';
import { Command } from 'commander';

import { download } from '@/cli/api/client';
import { saveFile } from '@/cli/saveFile';
import { report } from '@/cli/terminal/output';
import { spellBytes } from '@/cli/terminal/spelling';
import { systemClock } from '@/platform/clock';

export const backupCommand = new Command('backup')
    .description('Save an encrypted snapshot of everything, while the server runs')
    .argument('[destination]', 'a new file, or a folder for one that is named by the time', '.')
    .action(async (destination: string, _options, command: Command) => {
        const isFolder = destination.endsWith('/') || statSync(destination, { throwIfNoEntry: false })?.isDirectory();
        const name = `leeward-${toIso(systemClock.now()).replaceAll(':', '')}.backup`;
        const saved = await saveFile(isFolder ? join(destination, name) : destination, download('getBackup', {}));
        report(command, saved, [`Saved ${saved.file} (${spellBytes(saved.bytes)}). Only the master key opens it.`]);
    });
