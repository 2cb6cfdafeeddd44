import { z } from 'zod';

import { CODE_LENGTH } from './policy';
import { email, id, instant, line } from '../api/fields';
import { phone } from '../phone/phone';

export const ADDRESS_KINDS = ['email', 'phone'] as const;

/** Where a code goes: an e-mail address or a phone number, and never both. */
export const addressSchema = z
    .object({ email: email.optional(), phone: phone.optional() })
    .refine((given) => (given.email === undefined) !== (given.phone === undefined), 'address');

const codeSchema = z
    .string('code')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code');

export const codeEntrySchema = addressSchema.safeExtend({ code: codeSchema });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const deviceNameSchema = line(80);
export const deviceSchema = z
    .object({ id, name: z.string().nullable(), signedInAt: instant, lastUsedAt: instant, isThisOne: z.boolean() })
    .meta({ id: 'Device' });

export type TAddressKind = (typeof ADDRESS_KINDS)[number];
export type TAddress = z.infer<typeof addressSchema>;
export type TCodeEntry = z.infer<typeof codeEntrySchema>;
export type TTokens = z.infer<typeof tokensSchema>;
export type TDevice = z.infer<typeof deviceSchema>;
