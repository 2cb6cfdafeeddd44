import { pipeline } from 'node:stream/promises';

import { type Response } from 'express';

/** Sends at the reader's pace. A fault cuts the connection, so that a part never passes for the whole. */
export async function sendStream(response: Response, content: AsyncIterable<string | Uint8Array>): Promise<void> {
    try {
        await pipeline(content, response);
    } catch (error) {
        // A reader who leaves is no fault of the server's.
        if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    }
}
