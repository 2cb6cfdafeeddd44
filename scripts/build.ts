import { resolve } from 'node:path';

import { buildPackage } from './package';

await buildPackage(resolve(import.meta.dirname, '../dist'));
