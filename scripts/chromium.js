// Plain JavaScript, since `npm test` asks before it installs anything.

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

export function findChromium() {
    const { CHROMIUM_PATH, PATH = '' } = process.env;
    const onPath = PROGRAMS.flatMap((program) => PATH.split(delimiter).map((folder) => join(folder, program)));
    const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...MAC_APPS]).find((file) => existsSync(file));
    if (found) return found;
    throw new Error(
        CHROMIUM_PATH
            ? `CHROMIUM_PATH names ${CHROMIUM_PATH}, which does not exist.`
            : 'The browser tests need Chromium. Install it (apt install chromium), or set CHROMIUM_PATH to a Chrome.',
    );
}
