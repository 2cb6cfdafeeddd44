import { type TCall } from '@/platform/http/call';
import { sendStream } from '@/platform/http/sendStream';
import { holdMasterKey } from '@/platform/keys/keyring';

import { writeArchive } from './archive';
import { takeSnapshot } from './snapshot';

export async function getBackup(call: TCall<'getBackup'>): Promise<void> {
    // The audit entry commits with this, before any of the backup leaves.
    const master = await call.transaction(holdMasterKey);

    await call.database.withConnection(async (connection) => {
        const { entries, release } = await takeSnapshot(connection, call.clock.now());
        await sendStream(call.response.type('bin'), writeArchive(entries, master)).finally(release);
    });
}
