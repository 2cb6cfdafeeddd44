/** What a change costs. The app shows these amounts, and the server charges them, from this one place. */

import { freeUntil } from './deadlines';
import { type TRole } from '../accounts/schemas';

interface IPriced {
    startAt: number;
    copayCents: number;
}

interface ICancelTerms {
    isLate: boolean;
    refundCents: number;
}

interface IMoveTerms {
    isLate: boolean;
    chargeCents: number;
}

export function cancelTerms({ startAt, copayCents }: IPriced, by: TRole, now: number): ICancelTerms {
    const isLate = by === 'client' && now > freeUntil(startAt);
    return { isLate, refundCents: isLate ? 0 : copayCents };
}

/** An early move carries the copay over. A late one forfeits it, and charges the booked price again. */
export function moveTerms({ startAt, copayCents }: IPriced, now: number): IMoveTerms {
    const isLate = now > freeUntil(startAt);
    return { isLate, chargeCents: isLate ? copayCents : 0 };
}
