import { type TProviderEntry } from '@leeward/core/operator/schemas';

import { refuseAddressInUse } from '@/accounts/addressInUse';
import { createProvider } from '@/accounts/createAccount';
import { queueClinicNews } from '@/operator/notices';
import { type TCall } from '@/platform/http/call';

import { readProvider } from './entries';

export async function addProvider(call: TCall<'addProvider'>): Promise<TProviderEntry> {
    const { credentials, licensedStates, bio, ...account } = call.body;
    const providerId = await call.once(async (tx, id) => {
        await createProvider(tx, { ...account, id }, { credentials, licensedStates, bio }).catch(refuseAddressInUse);
        queueClinicNews(tx, id, 'invited');
    });
    return readProvider(call, providerId);
}
