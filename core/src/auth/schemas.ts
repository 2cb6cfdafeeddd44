import { z } from 'zod';

import { CODE_LENGTH } from './policy';
import { email } from '../api/fields';

export const addressSchema = z.object({ email });

export const codeSchema = z
    .string('code')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code');

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type TAddress = z.infer<typeof addressSchema>;
export type TTokens = z.infer<typeof tokensSchema>;
