/* eslint-disable @typescript-eslint/naming-convention -- the library names this interface */
import '@tanstack/react-query';

import type { ApiError } from './apiError';

declare module '@tanstack/react-query' {
    interface Register {
        defaultError: ApiError;
        queryMeta: { isPersisted?: boolean };
    }
}
