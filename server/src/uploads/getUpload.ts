import { type TCall, type TCaller } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { findUpload, openImage, type TStoredUpload } from './images';

function maySee(caller: TCaller, { clientId, uses }: TStoredUpload): boolean {
    if (caller.role === 'operator') return uses.includes('card_front') || uses.includes('card_back');
    return caller.id === clientId;
}

export async function getUpload(call: TCall<'getUpload'>): Promise<void> {
    const upload = await findUpload(call, call.params.id);
    if (!upload || !maySee(call.caller, upload)) throw new Refusal('not_found');

    call.audit.clientIds.add(upload.clientId);
    // The audit entry commits with this, before any of the image leaves.
    const image = await call.transaction((tx) => openImage(tx, upload));
    call.response.type(upload.format).send(image);
}
