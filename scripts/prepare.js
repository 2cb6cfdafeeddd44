// npm runs this after an install in the checkout, before packing, and when it installs this package from git.

import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const run = (command) => execSync(command, { stdio: ['ignore', 2, 2] });

if (existsSync('node_modules/patch-package')) run('patch-package');
else await import('./install.js');

const { npm_command: command, INIT_CWD: startedIn = process.cwd() } = process.env;
if (command === 'pack' || command === 'publish' || !startedIn.startsWith(process.cwd())) run('tsx scripts/build.ts');
