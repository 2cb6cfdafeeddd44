import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { clientCipher } from '@/platform/keys/clientKeys';

import { type IImage } from './cleanImage';
import { uploads } from './tables';

export type TStoredUpload = typeof uploads.$inferSelect;

const uploadById = prepared('upload', (db) =>
    db
        .select()
        .from(uploads)
        .where(eq(uploads.id, sql.placeholder('id'))),
);

export async function findUpload({ db }: IContext, id: string): Promise<TStoredUpload | undefined> {
    return (await uploadById(db).execute({ id }))[0];
}

export async function openImage(context: IContext, { id, clientId, image }: TStoredUpload): Promise<Buffer> {
    return (await clientCipher(context, clientId, 'personal')).open(image, id);
}

export async function storeImage(
    context: IContext,
    clientId: string,
    id: string,
    { format, data }: IImage,
): Promise<void> {
    const image = (await clientCipher(context, clientId, 'personal')).seal(data, id);
    await context.db.insert(uploads).values({ id, clientId, format, image, createdAt: context.clock.now() });
}
