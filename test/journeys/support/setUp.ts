import { buildPackage } from '../../../scripts/package';
import { emptySnapshot } from '../../stand-in/memoryDatabase';
import { COMMAND_DIR } from '../../support/command';

/** Makes once what every worker would otherwise make for itself. */
export default async function setUp(): Promise<void> {
    await Promise.all([buildPackage(COMMAND_DIR), emptySnapshot()]);
}
