export const uploadRefusals = {
    image_missing: 400,
    image_too_large: 413,
    image_too_many_pixels: 413,
    image_wrong_type: 415,
    image_damaged: 422,
    uploads_full: 409,
    too_many_uploads: 429,
} as const;
