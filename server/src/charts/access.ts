import { readCare } from '@/accounts/care';
import { type IContext } from '@/platform/context';
import { Refusal } from '@/platform/refusal';

/** Another provider's client looks exactly like one who does not exist. */
export async function requireOwnClient(context: IContext, providerId: string, clientId: string): Promise<void> {
    if ((await readCare(context, clientId)).assignedProviderId !== providerId) throw new Refusal('not_found');
}
