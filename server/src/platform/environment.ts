/** The environment's variables, and what each may hold. `settings.ts` turns them into the server's settings. */

import { existsSync, statSync } from 'node:fs';

import { z } from 'zod';

/** Words a complaint so that it completes "NAME …". */
const expecting = (what: string): { error: z.core.$ZodErrorMap } => ({
    error: ({ input }) => (input === undefined ? `is missing: give ${what}` : `must be ${what}`),
});

const httpsUrl = z
    .url({ protocol: /^https$/, ...expecting('an https:// address') })
    .transform((url) => url.replace(/\/+$/, ''));
const existingFile = z
    .string()
    .refine(
        (path) => existsSync(path) && statSync(path).isFile(),
        expecting('a file that exists, in a folder that this user may enter'),
    );
const limit = z
    .string()
    .toLowerCase()
    .regex(/^(off|[1-9]\d{0,8})$/, expecting('a whole number above 0, or off'))
    .transform((given) => (given === 'off' ? Infinity : Number(given)));
const addressRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'));
const addressRanges = z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
        (ranges) => ranges.every((range) => addressRange.safeParse(range).success),
        expecting('the proxies’ own addresses or ranges, like 10.0.0.5, 10.1.0.0/16'),
    );

const RELAY_URL = /^turns:(?:\/\/)?([a-z\d.-]+)(?::([1-9]\d*))?\/?(?:\?transport=tcp)?$/;
const relayAddress = z
    .string(expecting('the video relay, like turns:relay.example.com:443'))
    .toLowerCase()
    .transform((url) => {
        const [, host = '', port = '5349'] = RELAY_URL.exec(url) ?? [];
        return { host, port: Number(port) };
    })
    .refine(
        ({ host, port }) => host && port <= 65_535,
        expecting('a turns: address, like turns:relay.example.com:443'),
    );

export const relaySchema = z.object({
    LEEWARD_RELAY_URL: relayAddress,
    LEEWARD_RELAY_SECRET: z
        .string(expecting('32 or more random letters and digits, as from openssl rand -hex 32'))
        .regex(/^[\w+/=-]{32,200}$/),
});

export const environmentSchema = z.object({
    PORT: z
        .string()
        .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, expecting('a port number'))
        .transform(Number)
        .default(8443),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, ...expecting('a postgres:// address') }).optional(),
    LEEWARD_HOST: z.string().default('127.0.0.1'),
    LEEWARD_PUBLIC_URL: httpsUrl.optional(),
    LEEWARD_DATA_DIR: z.string().default('leeward-data'),
    LEEWARD_TLS_CERT_FILE: existingFile.optional(),
    LEEWARD_TLS_KEY_FILE: existingFile.optional(),
    LEEWARD_EXTRA_CA_FILE: existingFile.optional(),
    LEEWARD_SMTP_URL: z.url({
        protocol: /^smtps?$/,
        hostname: /./,
        ...expecting('a mail server, like smtps://user:password@mail.example.com'),
    }),
    LEEWARD_MAIL_FROM: z.email(expecting('the sender’s address, like care@example.com')),
    LEEWARD_TRUSTED_PROXIES: addressRanges.default([]),
    LEEWARD_LIMIT_CODES: limit.default(60),
    LEEWARD_LIMIT_GUESSES: limit.default(200),
    LEEWARD_LIMIT_WRITES: limit.default(600),
    LEEWARD_SMS_URL: httpsUrl.optional(),
    LEEWARD_SMS_KEY: z.string().optional(),
    LEEWARD_GATEWAY_URL: httpsUrl.optional(),
    LEEWARD_GATEWAY_KEY: z.string().optional(),
    ...relaySchema.partial().shape,
    LEEWARD_RELAY_USE: z
        .string()
        .toLowerCase()
        .pipe(z.enum(['when-needed', 'always'], expecting('when-needed or always')))
        .default('when-needed'),
    LEEWARD_ESCALATION_MINUTES: z
        .string()
        .refine((minutes) => /^[1-9]\d*$/.test(minutes) && Number(minutes) <= 1440, expecting('from 1 to 1440 minutes'))
        .transform(Number)
        .default(60),
    LEEWARD_RETENTION_YEARS: z
        .string()
        .regex(/^[1-9]\d?$/, expecting('from 1 to 99 years'))
        .transform(Number)
        .default(7),
    LEEWARD_MASTER_KEY_FILE: z.string().optional(),
    LEEWARD_OPERATOR_KEY_FILE: z.string().optional(),
    LEEWARD_LOG_LEVEL: z
        .string()
        .toLowerCase()
        .pipe(z.enum(['info', 'warn', 'error', 'silent'], expecting('info, warn, error or silent')))
        .default('info'),
});

type TName = keyof typeof environmentSchema.shape;

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

export const GIVEN_TOGETHER: TName[][] = [
    ['LEEWARD_TLS_CERT_FILE', 'LEEWARD_TLS_KEY_FILE'],
    ['LEEWARD_SMS_URL', 'LEEWARD_SMS_KEY'],
    ['LEEWARD_GATEWAY_URL', 'LEEWARD_GATEWAY_KEY'],
    ['LEEWARD_RELAY_URL', 'LEEWARD_RELAY_SECRET'],
];
