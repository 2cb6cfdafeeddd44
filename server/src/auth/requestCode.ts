import { CODE_LIFETIME } from '@leeward/core/auth/policy';
import { MINUTE } from '@leeward/core/time/units';

import { deliver } from '@/accounts/notices';
import { type TCall } from '@/platform/http/call';
import { languageOf } from '@/platform/http/language';
import { Refusal } from '@/platform/refusal';

import { issueCode } from './codes';
import { mailText } from './text';

/**
 * Never looks for an account, so it cannot tell a stranger who has one. The message skips the outbox: the code is stored
 * only as a digest, and whoever is waiting for it should hear at once if it could not be sent.
 */
export async function requestCode(call: TCall<'requestCode' | 'requestAddressCode'>): Promise<void> {
    const { body: address, caller } = call;
    if (address.phone && !call.settings.sms) throw new Refusal('texts_unavailable');

    const language = languageOf(call.request, caller?.language);
    const code = await issueCode(call, { ...address, userId: caller?.id });
    const mail = {
        subject: mailText(language, 'codeSubject'),
        text: mailText(language, caller ? 'addressCode' : 'signInCode', { code, minutes: CODE_LIFETIME / MINUTE }),
    };

    const isSent = await deliver(call, address, mail).catch((error: unknown) => {
        call.log.error({ error }, 'A sign-in code could not be sent');
        throw new Refusal('code_not_sent');
    });
    if (!isSent) throw new Refusal(address.phone ? 'number_refused' : 'address_refused');
}
