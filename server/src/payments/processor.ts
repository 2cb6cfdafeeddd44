import { type TLedgerEntry } from './tables';

export type TChargeOutcome = 'succeeded' | 'declined';

/**
 * Moves the money for a ledger entry. A call that throws has an unknown outcome. Asking again about the same entry
 * gives the first answer, and moves nothing twice.
 */
export interface IPaymentProcessor {
    charge: (charge: TLedgerEntry) => Promise<TChargeOutcome>;
    refund: (refund: TLedgerEntry) => Promise<void>;
}
