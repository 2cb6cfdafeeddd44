import { promisify } from 'node:util';

import { MAX_IMAGE_BYTES } from '@leeward/core/uploads/policy';
import { UPLOAD_FIELD } from '@leeward/core/uploads/schemas';
import multer, { MulterError } from 'multer';

import { type ICall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

/** Room for the form's boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

// Held in memory, so that a clear copy never touches the disk.
const readForm = promisify(
    multer({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1024 } }).single(UPLOAD_FIELD),
);

export async function receiveFile({ request, response }: ICall): Promise<Buffer> {
    if (Number(request.get('Content-Length')) > MAX_IMAGE_BYTES + ENVELOPE_BYTES) throw new Refusal('image_too_large');

    await readForm(request, response).catch((error: unknown) => {
        const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
        throw new Refusal(isTooLarge ? 'image_too_large' : 'image_missing');
    });
    if (!request.file) throw new Refusal('image_missing');
    return request.file.buffer;
}
