import { CODE_LIFETIME } from '@leeward/core/auth/policy';
import { MINUTE } from '@leeward/core/time/units';

import { type TCall } from '@/platform/http/call';
import { languageOf } from '@/platform/http/language';
import { Refusal } from '@/platform/refusal';

import { issueCode } from './codes';
import { mailText } from './text';

/**
 * Never looks for an account, so it cannot tell a stranger who has one. The mail skips the outbox: the code is stored
 * only as a digest, and whoever is waiting for it should hear at once if it could not be sent.
 */
export async function requestCode(call: TCall<'requestCode'>): Promise<void> {
    const { email } = call.body;
    const language = languageOf(call.request);
    const code = await issueCode(call, email);
    const mail = {
        subject: mailText(language, 'subject'),
        text: mailText(language, 'body', { code, minutes: CODE_LIFETIME / MINUTE }),
    };

    const outcome = await call.mailer.send(email, mail).catch((error: unknown) => {
        call.log.error({ error }, 'A sign-in code could not be sent');
        throw new Refusal('code_not_sent');
    });
    if (outcome === 'refused') throw new Refusal('address_refused');
}
