export const intakeRefusals = {
    intake_incomplete: 409,
    consent_changed: 409,
    insurance_card_required: 422,
} as const;
