import { join, resolve } from 'node:path';

import { type IAssets } from '@leeward/server/platform/context';

export const ROOT = resolve(import.meta.dirname, '..');
export const CACHE_DIR = join(ROOT, '.cache');
export const SAMPLE_DATA_DIR = resolve(process.env.LEEWARD_DATA_DIR ?? join(ROOT, '.data'));

/** Where a server that runs from source finds what a package has in dist/. */
export const checkoutAssets: IAssets = {
    migrations: join(ROOT, 'server/migrations'),
    webApp: join(ROOT, 'mobile/dist'),
    room: join(CACHE_DIR, 'room'),
};
