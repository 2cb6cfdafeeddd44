import { z } from 'zod';

import { addressSchema, type TAddress, type TAddressKind } from './schemas';
import { spellPhone } from '../phone/phone';

function guessKind(typed: string): TAddressKind | undefined {
    if (typed.includes('@')) return 'email';
    return /^\P{L}*\d\P{L}*$/u.test(typed) ? 'phone' : undefined;
}

/** One text field as an address. Unless its kind is given, the complaint is about the kind that it looks like. */
export function typedAddress(givenKind?: TAddressKind): z.ZodType<TAddress, string> {
    return z.string().transform((typed, context) => {
        const kind = givenKind ?? guessKind(typed);
        const { data, error } = addressSchema.safeParse(kind ? { [kind]: typed } : {});
        for (const { message } of error?.issues ?? []) context.addIssue(message);
        return data ?? {};
    });
}

/** The e-mail address if there is one, or else the number. */
export function spellAddress({ email, phone }: Partial<Record<TAddressKind, string | null>>): string {
    return email ?? spellPhone(phone ?? '');
}
