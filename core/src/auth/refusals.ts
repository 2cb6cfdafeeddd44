export const authRefusals = {
    code_wrong: 400,
    code_expired: 400,
    sign_in_ended: 401,
    account_deleted: 401,
    sign_up_closed: 403,
    too_many_tries: 429,
    too_many_codes: 429,
    address_refused: 422,
    code_not_sent: 503,
} as const;
