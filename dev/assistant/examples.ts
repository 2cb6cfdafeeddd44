import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { globSync } from 'tinyglobby';

export interface IExample {
    text: string;
    /** The file's name up to its first hyphen: a kind of crisis example, or a topic. */
    label: string;
    /** Examples that were written together resemble each other, so they are left out together. */
    batch: string;
}

const LINES_IN_A_BATCH = 10;

function readFolder(folder: 'crisis' | 'topics'): IExample[] {
    const cwd = join(import.meta.dirname, 'examples', folder);
    return globSync('**/*.txt', { cwd })
        .sort()
        .flatMap((file) => {
            const [label = '', ...theme] = basename(file, '.txt').split('-');
            const lines = readFileSync(join(cwd, file), 'utf8').trim().split(/\r?\n/);
            return lines.map((text, line) => ({
                text,
                label,
                batch: theme.length > 0 ? file.replace(label, '') : String(Math.floor(line / LINES_IN_A_BATCH)),
            }));
        });
}

export const topicExamples = (): IExample[] => readFolder('topics');

/** A question to the assistant is ordinary talk too. */
export const crisisExamples = (): IExample[] => [
    ...readFolder('crisis'),
    ...topicExamples().map((example) => ({ ...example, label: 'ordinary' })),
];
