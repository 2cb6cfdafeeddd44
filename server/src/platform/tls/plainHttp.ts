import { type Socket } from 'node:net';

/** OpenSSL knows GET, POST, PUT and HEAD by name, and takes any other method for a bad version number. */
const SIGNS_OF_HTTP = ['ERR_SSL_HTTP_REQUEST', 'ERR_SSL_WRONG_VERSION_NUMBER'];

const ADVICE = 'Leeward speaks only HTTPS. Use https:// in the address.\n';

/** Never a redirect, which would let a caller go on sending its first request in clear text without noticing. */
const REPLY = [
    'HTTP/1.1 400 Bad Request',
    'Content-Type: text/plain',
    `Content-Length: ${ADVICE.length}`,
    'Connection: close',
    '',
    ADVICE,
].join('\r\n');

export function answerPlainHttp({ code = '' }: NodeJS.ErrnoException, connection: Socket | undefined): void {
    if (SIGNS_OF_HTTP.includes(code) && connection?.writable) connection.write(REPLY);
}
