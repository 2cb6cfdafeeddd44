import { CARD_SIDES, type TCardSide, type TInsuranceCard, type TOwnIntake } from './schemas';
import { type TIntakeStatus } from '../accounts/schemas';

export const SUBMITTED_STATUSES: TIntakeStatus[] = ['submitted', 'complete'];

export function isSubmitted(status: TIntakeStatus | null): boolean {
    return status !== null && SUBMITTED_STATUSES.includes(status);
}

export function missingSides(card: TInsuranceCard): TCardSide[] {
    return CARD_SIDES.filter((side) => card[`${side}ImageUrl`] === null);
}

/** Only a newcomer is turned away. A client who has moved must be able to say where they really live. */
export function isTurnedAway(
    state: string,
    { intakeStatus, coveredStates }: Pick<TOwnIntake, 'intakeStatus' | 'coveredStates'>,
): boolean {
    return !isSubmitted(intakeStatus) && !coveredStates.includes(state);
}
