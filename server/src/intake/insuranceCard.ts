import { isSubmitted } from '@leeward/core/intake/progress';
import { type TCardSide, type TInsuranceCard } from '@leeward/core/intake/schemas';
import { toIso } from '@leeward/core/time/units';
import { uploadUrl } from '@leeward/core/uploads/schemas';
import { eq, sql } from 'drizzle-orm';

import { readCare } from '@/accounts/care';
import { tellCoordinator } from '@/clinic/coordinator';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';
import { lockClient } from '@/scheduling/time/locks';
import { attachUpload, detachUploads } from '@/uploads/attach';

import { insuranceCards } from './tables';

const cardOf = prepared('insurance_card', (db) =>
    db
        .select()
        .from(insuranceCards)
        .where(eq(insuranceCards.clientId, sql.placeholder('clientId'))),
);

export async function readInsuranceCard({ db }: IContext, clientId: string): Promise<TInsuranceCard> {
    const [card] = await cardOf(db).execute({ clientId });
    return {
        frontImageUrl: card?.frontId ? uploadUrl(card.frontId) : null,
        backImageUrl: card?.backId ? uploadUrl(card.backId) : null,
        uploadedAt: toIso(card?.uploadedAt ?? null),
    };
}

export async function setCardSide(
    tx: ITransaction,
    clientId: string,
    side: TCardSide,
    uploadId: string,
): Promise<void> {
    await lockClient(tx, clientId);
    const before = await readInsuranceCard(tx, clientId);
    if (before[`${side}ImageUrl`] === uploadUrl(uploadId)) return;

    await detachUploads(tx, clientId, `card_${side}`);
    await attachUpload(tx, clientId, uploadId, `card_${side}`);
    const change = { [`${side}Id`]: uploadId, uploadedAt: tx.clock.now() };
    await tx.db
        .insert(insuranceCards)
        .values({ ...change, clientId })
        .onConflictDoUpdate({ target: insuranceCards.clientId, set: change });

    tx.publish(toUser(clientId), { topic: 'me' });
    if (isSubmitted((await readCare(tx, clientId)).intakeStatus)) tellCoordinator(tx, 'insuranceChanged', clientId);
}
