/** What is installed beside the built command. */

import { createRequire } from 'node:module';
import { join } from 'node:path';

import { type IAssets } from '@/platform/context';

export const { version } = createRequire(import.meta.url)('../package.json') as { version: string };

export const assets: IAssets = {
    migrations: join(import.meta.dirname, 'migrations'),
    webApp: join(import.meta.dirname, 'web'),
    room: join(import.meta.dirname, 'room'),
};
