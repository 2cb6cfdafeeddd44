import { type TUpload, UPLOAD_FIELD } from '@leeward/core/uploads/schemas';
import sharp, { type Sharp } from 'sharp';

import { type TApi } from './api';

export function plainPicture(width = 320, height = 200, background = 'teal'): Sharp {
    return sharp({ create: { width, height, channels: 3, background } });
}

export function formWith(file: Uint8Array, name = 'photo.jpg', type = 'image/jpeg'): FormData {
    const form = new FormData();
    form.append(UPLOAD_FIELD, new Blob([Uint8Array.from(file)], { type }), name);
    return form;
}

export async function uploadPhoto(client: TApi): Promise<TUpload> {
    return client.createUpload({ body: formWith(await plainPicture().jpeg().toBuffer()) });
}
