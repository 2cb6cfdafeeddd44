export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 64;

/** The longer side of a kept image, in pixels: enough to read the small print of a card or a letter. */
export const MAX_IMAGE_EDGE = 2048;
export const JPEG_QUALITY = 85;

/** For one client. */
export const MAX_UPLOADS_PER_DAY = 40;
export const MAX_UPLOADS_KEPT = 500;
