import { type TAction } from '@leeward/core/messaging/actions';
import { type TMessage, type TThreadKind } from '@leeward/core/messaging/schemas';
import { toIso } from '@leeward/core/time/units';
import { uploadUrl } from '@leeward/core/uploads/schemas';

import { type IContext } from '@/platform/context';
import { type ICipher } from '@/platform/keys/cipher';
import { clientCipher, type TClientKey } from '@/platform/keys/clientKeys';

import { type TMessageRow, type TThreadRow } from './tables';

/** All of a message that is sealed. */
export interface IContent {
    text?: string;
    uploadId?: string;
    providerName?: string;
    isFlagged?: boolean;
    actions?: TAction[];
}

export const KEY_OF: Record<TThreadKind, TClientKey> = { provider: 'record', assistant: 'personal' };

type TPlace = Pick<TMessageRow, 'threadId' | 'id'>;

const labelOf = ({ threadId, id }: TPlace): string => `message ${id} in ${threadId}`;

export function threadCipher(context: IContext, { clientId, kind }: TThreadRow): Promise<ICipher> {
    return clientCipher(context, clientId, KEY_OF[kind]);
}

export function sealContent(content: IContent, place: TPlace, cipher: ICipher): Buffer {
    return cipher.sealJson(content, labelOf(place));
}

export function presentMessage(row: TMessageRow, cipher: ICipher): TMessage {
    const { id, threadId, sequence, senderId, author } = row;
    const content = cipher.openJson(row.sealed, labelOf(row)) as IContent;
    return {
        id,
        threadId,
        sequence,
        senderId,
        author,
        providerName: content.providerName ?? null,
        kind: content.uploadId ? 'image' : 'text',
        text: content.text ?? null,
        imageUrl: content.uploadId ? uploadUrl(content.uploadId) : null,
        isFlagged: content.isFlagged ?? false,
        actions: content.actions ?? [],
        sentAt: toIso(row.sentAt),
        readAt: toIso(row.readAt),
    };
}
