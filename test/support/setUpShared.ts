import { rmSync } from 'node:fs';

import { COMMAND_DIR } from './command';
import { buildCommand } from '../../scripts/command';
import { emptySnapshot } from '../stand-in/memoryDatabase';

/** Makes once what every test file would otherwise make for itself. */
export async function setup(): Promise<void> {
    rmSync(COMMAND_DIR, { recursive: true, force: true });
    await Promise.all([buildCommand(COMMAND_DIR), emptySnapshot()]);
}
