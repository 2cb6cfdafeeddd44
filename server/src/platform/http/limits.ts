import { type ServerOptions } from 'node:https';

import { MINUTE, SECOND } from '@leeward/core/time/units';

export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_NESTING = 16;
export const MAX_LIST_LENGTH = 1000;

export const CONNECTION_LIMITS = {
    maxHeaderSize: 16 * 1024,
    handshakeTimeout: 20 * SECOND,
    headersTimeout: 20 * SECOND,
    // Time for a photo on a poor connection. It ends with the request, so an event stream's reply outlasts it.
    requestTimeout: 2 * MINUTE,
    connectionsCheckingInterval: 2 * SECOND,
    // Longer than phones and proxies keep an idle connection, so that none sends into one that is closing.
    keepAliveTimeout: 75 * SECOND,
} satisfies ServerOptions;
