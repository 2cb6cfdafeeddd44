import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { ROOT } from '@leeward/dev/checkout';
import { SETTING_NAMES } from '@leeward/server/platform/environment';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';

import { runCommand } from '../support/command';

const read = (page) => readFileSync(join(ROOT, page), 'utf8');

const anchorsIn = (page) =>
    read(page)
        .match(/(?<=^#+ ).*/gm)
        .map((heading) =>
            heading
                .toLowerCase()
                .replace(/[^\w -]/g, '')
                .replaceAll(' ', '-'),
        );

function leadsSomewhere(page, link) {
    const [file, anchor] = link.split('#');
    const target = file ? join(dirname(page), file) : page;
    return existsSync(join(ROOT, target)) && (!anchor || anchorsIn(target).includes(anchor));
}

test('the manual names every setting', () => {
    expect(SETTING_NAMES.filter((name) => !read('docs/operations/settings.md').includes(`\`${name}\``))).toEqual([]);
});

test('the manual names every command', async () => {
    const commands = (await runCommand(['help'], {})).stdout.match(/(?<=^ {2})\w[\w-]+/gm);
    expect(commands).toContain('rotate-key');
    expect(commands.filter((name) => !read('docs/operations/command.md').includes(`\`${name}`))).toEqual([]);
});

test('every link in the manual leads somewhere', () => {
    const links = globSync(['*.md', 'docs/**/*.md'], { cwd: ROOT }).flatMap((page) =>
        [...read(page).matchAll(/]\((?!https:)([^)]+)\)/g)].map(([, link]) => [page, link]),
    );
    expect(links).toContainEqual(['README.md', 'docs/README.md']);
    expect(links.filter((each) => !leadsSomewhere(...each))).toEqual([]);
});

test('the manual’s first page lists every other', () => {
    const pages = globSync('*/*.md', { cwd: join(ROOT, 'docs') });
    expect(pages.filter((page) => !read('docs/README.md').includes(`](${page})`))).toEqual([]);
});
