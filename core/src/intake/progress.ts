import { CARD_SIDES, type TCardSide, type TInsuranceCard } from './schemas';
import { type TIntakeStatus } from '../accounts/schemas';

export function isSubmitted(status: TIntakeStatus | null): boolean {
    return status === 'submitted' || status === 'complete';
}

export function missingSides(card: TInsuranceCard): TCardSide[] {
    return CARD_SIDES.filter((side) => card[`${side}ImageUrl`] === null);
}
