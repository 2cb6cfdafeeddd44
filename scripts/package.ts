import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildCommand } from './command';
import { buildWebApp, WEB_APP_DIR } from './webApp';

/** Everything that the package ships: the command, its migrations, the video room and the web app. */
export async function buildPackage(outdir: string): Promise<void> {
    rmSync(outdir, { recursive: true, force: true });
    await buildCommand(outdir);
    await buildWebApp();
    cpSync(WEB_APP_DIR, join(outdir, 'web'), { recursive: true });
}
