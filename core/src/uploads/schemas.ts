import { z } from 'zod';

import { id } from '../api/fields';

export const UPLOAD_FIELD = 'file';

/** `url` is a path on this server, and needs the bearer header. */
export const uploadSchema = z.object({ id, url: z.string() }).meta({ id: 'Upload' });

export type TUpload = z.infer<typeof uploadSchema>;

export function uploadUrl(uploadId: string): string {
    return `/uploads/${uploadId}`;
}

export function uploadIdOf(url: string): string {
    return url.slice(url.lastIndexOf('/') + 1);
}
