import { DAY } from '@leeward/core/time/units';
import { MAX_UPLOADS_KEPT, MAX_UPLOADS_PER_DAY } from '@leeward/core/uploads/policy';
import { type TUpload, uploadUrl } from '@leeward/core/uploads/schemas';
import { eq } from 'drizzle-orm';

import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { lockClient } from '@/scheduling/time/locks';

import { cleanImage } from './cleanImage';
import { findUpload, openImage, storeImage } from './images';
import { receiveFile } from './receiveFile';
import { uploads } from './tables';

async function checkQuota({ db, clock }: ITransaction, clientId: string): Promise<void> {
    const kept = await db.select({ at: uploads.createdAt }).from(uploads).where(eq(uploads.clientId, clientId));
    if (kept.length >= MAX_UPLOADS_KEPT) throw new Refusal('uploads_full');
    const recent = kept.filter(({ at }) => at > clock.now() - DAY);
    if (recent.length >= MAX_UPLOADS_PER_DAY) throw new Refusal('too_many_uploads');
}

export async function createUpload(call: TCall<'createUpload'>): Promise<TUpload> {
    const clientId = call.caller.id;
    const image = await cleanImage(await receiveFile(call));

    let storedId: string | undefined;
    const id = await call.once(async (tx, newId) => {
        await lockClient(tx, clientId);
        await checkQuota(tx, clientId);
        await storeImage(tx, clientId, newId, image);
        storedId = newId;
    });

    // `once` tells requests apart by their JSON, and this one has none.
    if (id !== storedId) {
        const first = await findUpload(call, id);
        if (!first || !image.data.equals(await openImage(call, first))) throw new Refusal('idempotency_key_reused');
    }
    return { id, url: uploadUrl(id) };
}
