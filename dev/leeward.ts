/** `npm run leeward -- <command>`: the real command, aimed at the sample clinic that `npm start` is serving. */

import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { ROOT, SAMPLE_DATA_DIR } from './checkout';
import { buildCommand } from '../scripts/command';

const dist = join(ROOT, 'dist');
await buildCommand(dist);
process.env.LEEWARD_DATA_DIR = SAMPLE_DATA_DIR;
await import(pathToFileURL(join(dist, 'leeward.js')).href);
