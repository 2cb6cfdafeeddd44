import { z } from 'zod';

import { withinNumberingPlan } from '#numberingPlans';

const SEPARATORS = /[\s\p{Pd}\p{Cf}()./]/gu;
const NORTH_AMERICAN = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/;
const ELSEWHERE = /^(?:\+|011|00)([2-9]\d{6,15})$/;

function toE164(typed: string): string | undefined {
    const dialled = typed.normalize('NFKC').replace(SEPARATORS, '').replace(/^tel:/i, '');
    if (NORTH_AMERICAN.test(dialled)) return dialled.replace(NORTH_AMERICAN, '+1$1$2$3');
    return ELSEWHERE.test(dialled) ? withinNumberingPlan(dialled.replace(ELSEWHERE, '+$1')) : undefined;
}

/** A number as people type or paste it, in E.164. Without a country code it is a US number. */
export const phone = z
    .string('phone')
    .max(40, { error: 'phone', abort: true })
    .overwrite((typed) => toE164(typed) ?? '')
    .min(1, 'phone');

/** An E.164 number as it is shown: "(212) 555-0142". */
export function spellPhone(number: string): string {
    return number.replace(NORTH_AMERICAN, '($1) $2-$3');
}
