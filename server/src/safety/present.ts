import { type TChartFlag, type TFlag } from '@leeward/core/safety/schemas';
import { toIso } from '@leeward/core/time/units';

import { type TResultRow } from '@/assessments/tables';
import { type IContext } from '@/platform/context';
import { type ICipher } from '@/platform/keys/cipher';

import { type IFlaggedItem, type TFlagRow } from './tables';

export function openItem({ id, sealedItem }: TFlagRow, recordCipher: ICipher): IFlaggedItem | null {
    return sealedItem && (recordCipher.openJson(sealedItem, id) as IFlaggedItem);
}

export function presentFlag({ clock }: IContext, flag: TFlagRow, client: TFlag['client']): TFlag {
    const isEscalated = flag.escalatesAt <= (flag.acknowledgedAt ?? clock.now());
    return {
        id: flag.id,
        client,
        cause: flag.cause,
        raisedAt: toIso(flag.raisedAt),
        escalation: isEscalated ? { at: toIso(flag.escalatesAt), reason: flag.escalationReason } : null,
    };
}

export function presentChartFlag(
    context: IContext,
    flag: TFlagRow,
    { client, results }: { client: TFlag['client']; results: TResultRow[] },
    recordCipher: ICipher,
): TChartFlag {
    const { acknowledgedAt: at, acknowledgedBy: by } = flag;
    const item = openItem(flag, recordCipher);
    return {
        ...presentFlag(context, flag, client),
        acknowledgement: at && by ? { at: toIso(at), by } : null,
        item: item && {
            answer: item.answer,
            answeredAt: toIso(item.answeredAt),
            resultId: results.find(({ sittingId }) => sittingId === flag.sittingId)?.id ?? null,
        },
    };
}
