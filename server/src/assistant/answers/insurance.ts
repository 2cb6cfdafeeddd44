import { missingSides } from '@leeward/core/intake/progress';
import { CARD_SIDES } from '@leeward/core/intake/schemas';
import { type TAction, type TCardPhoto } from '@leeward/core/messaging/actions';

import { readCare } from '@/accounts/care';
import { type IAnswer, type IAsking } from '@/assistant/answer';
import { readInsuranceCard, setCardSide } from '@/intake/insuranceCard';

const ACTIONS: TAction[] = [{ kind: 'addPhoto' }, { kind: 'openInsurance' }];

/** A card on file changes no price for someone who chose to pay for themselves. */
async function selfPayNote({ tx, client, say }: IAsking): Promise<string | false> {
    return (await readCare(tx, client.id)).paymentMode === 'self_pay' && say('selfPaying');
}

export async function insurance(asking: IAsking): Promise<IAnswer> {
    const { tx, client, say } = asking;
    const isOnFile = missingSides(await readInsuranceCard(tx, client.id)).length === 0;
    return {
        paragraphs: [
            say(isOnFile ? 'insuranceOnFile' : 'insuranceMissing'),
            await selfPayNote(asking),
            say('coverage'),
        ],
        actions: ACTIONS,
    };
}

export function offerToFile({ say }: IAsking, uploadId: string): IAnswer {
    return {
        paragraphs: [say('photoReceived')],
        actions: CARD_SIDES.map((side) => ({ kind: 'fileCard', side, uploadId })),
    };
}

export async function fileCard(asking: IAsking, { side, uploadId }: TCardPhoto): Promise<IAnswer> {
    await setCardSide(asking.tx, asking.client.id, side, uploadId);
    return { paragraphs: [asking.say(`filed_${side}`), await selfPayNote(asking)], actions: ACTIONS };
}
