import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { type TCardSide } from '@leeward/core/intake/schemas';
import { readInsuranceCard } from '@leeward/server/intake/insuranceCard';
import { insuranceCards } from '@leeward/server/intake/tables';
import { inTransaction, type ITransaction } from '@leeward/server/platform/transaction';
import { attachUpload } from '@leeward/server/uploads/attach';
import { storeImage } from '@leeward/server/uploads/images';

import { type IStage } from './stage';

async function addPhoto(tx: ITransaction, clientId: string, side: TCardSide): Promise<string> {
    const id = randomUUID();
    const data = await readFile(new URL(`card-${side}.png`, import.meta.url));
    await storeImage(tx, clientId, id, { format: 'png', data });
    await attachUpload(tx, clientId, id, `card_${side}`);
    return id;
}

/** As if from their intake, so the coordinator is not told of a change. */
export async function topUpInsuranceCards({ context, people: { maya, ...clients }, now }: IStage): Promise<void> {
    for (const clientId of Object.values(clients)) {
        if ((await readInsuranceCard(context, clientId)).uploadedAt) continue;
        await inTransaction(context, async (tx) => {
            const frontId = await addPhoto(tx, clientId, 'front');
            const backId = await addPhoto(tx, clientId, 'back');
            await tx.db.insert(insuranceCards).values({ clientId, frontId, backId, uploadedAt: now });
        });
    }
}
