import { type TRefusalCode } from '@leeward/core/api/refusals';

import { type TTextValues } from './catalogue';

/** A "no" for the caller. It rolls the transaction back, and reaches them as the code's sentence in their language. */
export class Refusal extends Error {
    constructor(
        readonly code: TRefusalCode,
        /** Fill the sentence. `waitMinutes` also becomes the Retry-After header. */
        readonly values: TTextValues & { waitMinutes?: number } = {},
    ) {
        super(code);
    }
}
