import type { TAppointment, TProposal } from '@leeward/core/scheduling/schemas';

import { useNow } from '@/hooks/useNow';

/** The appointment's proposal until the instant that it expires, even if the server has not said so yet. */
export function usePendingProposal({ proposal }: TAppointment): TProposal | null {
    const expiresAt = proposal ? Date.parse(proposal.expiresAt) : 0;
    return useNow({ wakeAt: [expiresAt] }) < expiresAt ? proposal : null;
}
