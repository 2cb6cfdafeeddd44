import { FREE_CHANGE_NOTICE } from '@leeward/core/scheduling/policy';
import { HOUR } from '@leeward/core/time/units';

import { usePriceName } from '@/components/payments';
import { useFormat } from '@/hooks/useFormat';

/** The values in a sentence about terms, such as "less than 24 hours from now, so your $25 copay…". */
export function useTermWords(cents: number): Record<'amount' | 'price' | 'label' | 'hours', string> {
    return { ...usePriceName(), amount: useFormat().money(cents), hours: String(FREE_CHANGE_NOTICE / HOUR) };
}
