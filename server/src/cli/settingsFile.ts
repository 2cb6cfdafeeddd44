import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { SETTING_NAMES } from '@/platform/environment';

import { remark } from './terminal/output';

/** The environment wins over the file. A mistyped name is pointed out, since a default would quietly take its place. */
export function loadSettingsFile(file: string): void {
    for (const [name, value] of Object.entries(parseEnv(readFileSync(file, 'utf8')))) {
        if (name.startsWith('LEEWARD_') && !SETTING_NAMES.includes(name))
            remark([`${name}, in ${file}, is not a setting and has no effect. Check its spelling.`]);
        process.env[name] ??= value;
    }
}
