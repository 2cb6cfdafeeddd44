export const systemRefusals = {
    invalid_request: 400,
    unreadable_request: 400,
    unauthenticated: 401,
    forbidden: 403,
    not_found: 404,
    too_large: 413,
    idempotency_key_reused: 422,
    too_many_requests: 429,
    internal_error: 500,
    not_ready: 503,
} as const;
