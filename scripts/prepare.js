// npm runs this after an install in the checkout, before packing, and when it installs this package from git.

import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { sep } from 'node:path';

const run = (command) => execSync(command, { stdio: ['ignore', 2, 2] });

if (existsSync('node_modules/patch-package')) run('patch-package');
else await import('./install.js');

const { npm_command: command, INIT_CWD: startedIn = process.cwd() } = process.env;
const isInstalledElsewhere = !(startedIn + sep).startsWith(process.cwd() + sep);
if (command === 'pack' || command === 'publish' || isInstalledElsewhere) run('tsx scripts/build.ts');
