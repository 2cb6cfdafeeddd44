/** Makes dist/, which is all that the package ships. */

import { cpSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { buildCommand } from './command';
import { buildWebApp, WEB_APP_DIR } from './webApp';

const dist = resolve(import.meta.dirname, '../dist');

rmSync(dist, { recursive: true, force: true });
await buildCommand(dist);
await buildWebApp();
cpSync(WEB_APP_DIR, join(dist, 'web'), { recursive: true });
