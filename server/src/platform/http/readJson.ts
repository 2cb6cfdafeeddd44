import { promisify } from 'node:util';

import { json, type Request, type Response } from 'express';

import { Refusal } from '@/platform/refusal';

import { MAX_BODY_BYTES, MAX_LIST_LENGTH, MAX_NESTING } from './limits';

/** Whatever its stated type: a body that was passed over could hold the amount that the user agreed to. */
const parse = promisify<Request, Response>(json({ limit: MAX_BODY_BYTES, type: () => true, inflate: false }));

function fits(value: unknown, levelsLeft: number): boolean {
    if (typeof value !== 'object' || value === null) return true;
    const parts = Object.values(value);
    return levelsLeft > 0 && parts.length <= MAX_LIST_LENGTH && parts.every((part) => fits(part, levelsLeft - 1));
}

/** Fills `request.body`. The shape is limited here because a schema checks every item before it counts them. */
export async function readJson(request: Request, response: Response): Promise<void> {
    await parse(request, response);
    if (!fits(request.body, MAX_NESTING)) throw new Refusal('too_large');
}
