/** An SMS endpoint that keeps the contract in docs/operations/sms.md, and sends nothing. */

import { json, Router } from 'express';
import { z } from 'zod';

export const SMS_KEY = 'sample-sms-key';

/** Stands for a landline. */
export const UNREACHABLE_NUMBER = '+12125550199';

const smsSchema = z.object({ to: z.e164(), text: z.string().min(1) });

export type TCaughtSms = z.infer<typeof smsSchema>;

export function createSmsCatcher(onSms: (sms: TCaughtSms) => void): Router {
    return Router().post('/', json(), (request, response) => {
        if (request.get('Authorization') !== `Bearer ${SMS_KEY}`) {
            response.sendStatus(401);
            return;
        }
        const sms = smsSchema.parse(request.body);
        const isReachable = sms.to !== UNREACHABLE_NUMBER;
        if (isReachable) onSms(sms);
        response.sendStatus(isReachable ? 202 : 422);
    });
}
