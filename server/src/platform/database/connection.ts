import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { Client, type ClientConfig } from 'pg';

import { ALWAYS_VERIFY, authoritiesWith } from '@/platform/tls/outgoing';
import { TLS_PROFILE } from '@/platform/tls/profile';

/** A loopback address, or the folder of a Unix socket. */
const THIS_MACHINE = /^(localhost|127(\.\d+){3}|::1|\/.*)$/i;
const TLS_OFF = ['disable', 'false', '0'];

/**
 * Verified TLS to any other machine, and to this one if the address asks for TLS. Given the address's own `ssl…`
 * options, pg would let them overrule that, so they are taken out and only the files that they name are used.
 */
export function connectionTo(databaseUrl: string, extraCaFile: string | undefined): ClientConfig {
    const url = new URL(databaseUrl);
    const tlsOptions = new Map([...url.searchParams].filter(([name]) => name.startsWith('ssl')));
    for (const name of tlsOptions.keys()) url.searchParams.delete(name);
    const plain = { connectionString: url.href, ssl: false };

    const asksForTls = [...tlsOptions.values()].some((value) => !TLS_OFF.includes(value));
    // The host can also come from the query or from PGHOST, so pg is asked which one it would use.
    if (!asksForTls && THIS_MACHINE.test(new Client(plain).host)) return plain;

    const [cert, key] = [tlsOptions.get('sslcert'), tlsOptions.get('sslkey')].map((file) => file && readFileSync(file));
    const ca = authoritiesWith(extraCaFile, tlsOptions.get('sslrootcert'));
    return {
        ...plain,
        ssl: { secureContext: createSecureContext({ ...TLS_PROFILE, ca, cert, key }), ...ALWAYS_VERIFY },
    };
}
