export const privacyRefusals = {
    deletion_requested: 409,
    deletion_begun: 409,
    flag_open: 409,
} as const;
