import { type TSubmission } from '@leeward/core/assessments/schemas';

/** A request to score a digit for each answer: nine are a PHQ-9, and seven a GAD-7. */
export function answering(digits: string, sittingId?: string): { body: TSubmission } {
    return {
        body: { instrument: digits.length === 9 ? 'PHQ9' : 'GAD7', answers: Array.from(digits, Number), sittingId },
    };
}
