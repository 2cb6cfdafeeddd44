import { JPEG_QUALITY, MAX_IMAGE_EDGE, MAX_IMAGE_MEGAPIXELS } from '@leeward/core/uploads/policy';
import sharp from 'sharp';

import { Refusal } from '@/platform/refusal';

const MAX_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000;

const FORMATS = [
    { format: 'jpeg', signature: Buffer.from('ffd8ff', 'hex'), options: { quality: JPEG_QUALITY } },
    { format: 'png', signature: Buffer.from('89504e470d0a1a0a', 'hex'), options: {} },
] as const;

export interface IImage {
    format: (typeof FORMATS)[number]['format'];
    data: Buffer;
}

// No other decoder ever sees a user's file, and no decoded picture lingers in memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
sharp.cache(false);

function refuseAsDamaged(): never {
    throw new Refusal('image_damaged');
}

/**
 * Draws the picture afresh, upright and no larger than is useful, so that nothing but its pixels is kept: no place,
 * no camera, nothing appended. The file's name and stated type count for nothing.
 */
export async function cleanImage(file: Buffer): Promise<IImage> {
    const kind = FORMATS.find(({ signature }) => signature.equals(file.subarray(0, signature.length)));
    if (!kind) throw new Refusal('image_wrong_type');

    // This reads the header alone, so a small file that claims a vast size costs nothing.
    const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
    if (width * height > MAX_PIXELS) throw new Refusal('image_too_many_pixels');

    const data = await sharp(file, { limitInputPixels: MAX_PIXELS, autoOrient: true })
        .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: 'inside', withoutEnlargement: true })
        .toFormat(kind.format, kind.options)
        .toBuffer()
        .catch(refuseAsDamaged);
    return { format: kind.format, data };
}
