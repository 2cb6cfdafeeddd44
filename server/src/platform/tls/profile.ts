import { constants } from 'node:crypto';
import { type SecureContextOptions } from 'node:tls';

/** Mozilla's intermediate protocols and suites, for connections in and out. Node's own list includes CBC suites. */
export const TLS_PROFILE: SecureContextOptions = {
    minVersion: 'TLSv1.2',
    ciphers: 'TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384:TLS_CHACHA20_POLY1305_SHA256:ECDHE+AESGCM:ECDHE+CHACHA20',
    secureOptions: constants.SSL_OP_NO_RENEGOTIATION,
};
