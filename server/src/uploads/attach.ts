import { DAY } from '@leeward/core/time/units';
import { and, arrayContains, eq, lte, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { type TUploadUse, uploads } from './tables';

const UNATTACHED_LIFETIME = DAY;

/** Keeps an upload for as long as it has this use. Someone else's upload is not found. */
export async function attachUpload(
    { db }: ITransaction,
    clientId: string,
    uploadId: string,
    use: TUploadUse,
): Promise<void> {
    const attached = await db
        .update(uploads)
        .set({ uses: sql`array_append(array_remove(${uploads.uses}, ${use}), ${use})` })
        .where(and(eq(uploads.id, uploadId), eq(uploads.clientId, clientId)))
        .returning({ id: uploads.id });
    if (attached.length === 0) throw new Refusal('not_found');
}

export async function detachUploads({ db }: ITransaction, clientId: string, use: TUploadUse): Promise<void> {
    await db
        .update(uploads)
        .set({ uses: sql`array_remove(${uploads.uses}, ${use})` })
        .where(and(eq(uploads.clientId, clientId), arrayContains(uploads.uses, [use])));
}

export async function forgetUnattached({ db, clock }: IContext): Promise<void> {
    await db
        .delete(uploads)
        .where(and(eq(uploads.uses, []), lte(uploads.createdAt, clock.now() - UNATTACHED_LIFETIME)));
}
