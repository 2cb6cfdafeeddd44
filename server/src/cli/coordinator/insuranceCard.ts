import { join, posix } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { CARD_SIDES } from '@leeward/core/intake/schemas';
import { Command } from 'commander';

import { download, HOW_TO_NAME, readClientFile } from '@/cli/api/client';
import { Failure } from '@/cli/failure';
import { saveFile } from '@/cli/saveFile';
import { report } from '@/cli/terminal/output';

import { nameOf } from './clientLines';

export const cardCommand = new Command('card')
    .description('Save the photos of a client’s insurance card')
    .argument('<client>', HOW_TO_NAME)
    .option('--output <folder>', 'Where to save them', '.')
    .action(async (who: string, { output }: { output: string }, command: Command) => {
        const client = await readClientFile(who);
        const files: string[] = [];
        for (const side of CARD_SIDES) {
            const url = client.insuranceCard[`${side}ImageUrl`];
            if (!url) continue;
            const id = posix.basename(url);
            const image = await buffer(download('getUpload', { params: { id } }));
            const extension = image.toString('latin1', 1, 4) === 'PNG' ? 'png' : 'jpg';
            const name = `card-${side}-${id.slice(0, 8)}.${extension}`;
            files.push((await saveFile(join(output, name), [image])).file);
        }
        if (files.length === 0) throw new Failure('failed', `${nameOf(client)} has not added an insurance card.`);
        report(command, { files }, [...files, 'These are not encrypted. Delete them when you are done.']);
    });
