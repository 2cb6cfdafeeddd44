import { z } from 'zod';

import { authRefusals } from '../auth/refusals';
import { intakeRefusals } from '../intake/refusals';
import { journalRefusals } from '../journal/refusals';
import { messagingRefusals } from '../messaging/refusals';
import { operatorRefusals } from '../operator/refusals';
import { paymentRefusals } from '../payments/refusals';
import { privacyRefusals } from '../privacy/refusals';
import { schedulingRefusals } from '../scheduling/refusals';
import { systemRefusals } from '../system/refusals';
import { uploadRefusals } from '../uploads/refusals';

/** Every stable error code, with its HTTP status. */
export const refusalStatuses = {
    ...systemRefusals,
    ...authRefusals,
    ...uploadRefusals,
    ...intakeRefusals,
    ...schedulingRefusals,
    ...paymentRefusals,
    ...journalRefusals,
    ...messagingRefusals,
    ...privacyRefusals,
    ...operatorRefusals,
};

export type TRefusalCode = keyof typeof refusalStatuses;

export const refusalSchema = z
    .object({
        code: z.enum(Object.keys(refusalStatuses) as TRefusalCode[]),
        message: z.string(),
        /** With `invalid_request`: a sentence for each field at fault, by its dotted path. */
        fields: z.record(z.string(), z.string()).optional(),
    })
    .meta({ id: 'Refusal' });

export type TRefusal = z.infer<typeof refusalSchema>;
