import { existsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import { SetupError } from './setupError';

/** Words a complaint so that it completes "NAME …". */
const expecting = (what: string): { error: z.core.$ZodErrorMap } => ({
    error: ({ input }) => (input === undefined ? `is missing: give ${what}` : `must be ${what}`),
});

const httpsUrl = z
    .url({ protocol: /^https$/, ...expecting('an https:// address') })
    .transform((url) => url.replace(/\/+$/, ''));
const existingFile = z
    .string()
    .refine((path) => existsSync(path) && statSync(path).isFile(), expecting('a file that exists'));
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

const relaySchema = z.object({
    LEEWARD_RELAY_URL: relayAddress,
    LEEWARD_RELAY_SECRET: z
        .string(expecting('32 or more random letters and digits, as from openssl rand -hex 32'))
        .regex(/^[\w+/=-]{32,200}$/),
});

const environmentSchema = z.object({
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

const CLEAR_TEXT_ADDRESS = /\b(http|ws):\/\//i;

const GIVEN_TOGETHER: TName[][] = [
    ['LEEWARD_TLS_CERT_FILE', 'LEEWARD_TLS_KEY_FILE'],
    ['LEEWARD_SMS_URL', 'LEEWARD_SMS_KEY'],
    ['LEEWARD_GATEWAY_URL', 'LEEWARD_GATEWAY_KEY'],
    ['LEEWARD_RELAY_URL', 'LEEWARD_RELAY_SECRET'],
];

const locatingSchema = environmentSchema.pick({
    PORT: true,
    LEEWARD_PUBLIC_URL: true,
    LEEWARD_DATA_DIR: true,
    DATABASE_URL: true,
    LEEWARD_EXTRA_CA_FILE: true,
    LEEWARD_MASTER_KEY_FILE: true,
    LEEWARD_OPERATOR_KEY_FILE: true,
});

/** Where the server, its database and its keys are. */
export interface ILocations {
    port: number;
    publicUrl: string | undefined;
    dataDir: string;
    databaseUrl: string | undefined;
    extraCaFile: string | undefined;
    masterKeyFile: string;
    operatorKeyFile: string;
}

function locationsIn(env: z.output<typeof locatingSchema>): ILocations {
    const dataDir = resolve(env.LEEWARD_DATA_DIR);
    return {
        port: env.PORT,
        publicUrl: env.LEEWARD_PUBLIC_URL,
        dataDir,
        databaseUrl: env.DATABASE_URL,
        extraCaFile: env.LEEWARD_EXTRA_CA_FILE,
        masterKeyFile: env.LEEWARD_MASTER_KEY_FILE ?? join(dataDir, 'master.key'),
        operatorKeyFile: env.LEEWARD_OPERATOR_KEY_FILE ?? join(dataDir, 'operator.key'),
    };
}

const settingsSchema = environmentSchema.transform((env) => {
    const { LEEWARD_TLS_CERT_FILE: certFile, LEEWARD_TLS_KEY_FILE: keyFile } = env;
    const { LEEWARD_SMS_URL: smsUrl, LEEWARD_SMS_KEY: smsKey } = env;
    const { LEEWARD_GATEWAY_URL: gatewayUrl, LEEWARD_GATEWAY_KEY: gatewayKey } = env;
    const { LEEWARD_RELAY_URL: relay, LEEWARD_RELAY_SECRET: secret } = env;
    return {
        ...locationsIn(env),
        host: env.LEEWARD_HOST,
        certificate: certFile && keyFile ? { certFile, keyFile } : undefined,
        smtpUrl: env.LEEWARD_SMTP_URL,
        mailFrom: env.LEEWARD_MAIL_FROM,
        trustedProxies: env.LEEWARD_TRUSTED_PROXIES,
        limits: {
            codes: env.LEEWARD_LIMIT_CODES,
            guesses: env.LEEWARD_LIMIT_GUESSES,
            writes: env.LEEWARD_LIMIT_WRITES,
        },
        sms: smsUrl && smsKey ? { url: smsUrl, key: smsKey } : undefined,
        gateway: gatewayUrl && gatewayKey ? { url: gatewayUrl, key: gatewayKey } : undefined,
        relay: relay && secret ? { ...relay, secret } : undefined,
        isAlwaysRelayed: env.LEEWARD_RELAY_USE === 'always',
        retentionYears: env.LEEWARD_RETENTION_YEARS,
        escalationMinutes: env.LEEWARD_ESCALATION_MINUTES,
        logLevel: env.LEEWARD_LOG_LEVEL,
    };
});

export type TSettings = z.output<typeof settingsSchema>;

function givenIn(environment: NodeJS.ProcessEnv): Record<string, string> {
    return Object.fromEntries(
        Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
    );
}

const faultOf = ({ path, message }: z.core.$ZodIssue): string => `${path.join('.')} ${message}`;

function badSettings(faults: string[]): SetupError {
    return new SetupError(['Leeward cannot start with these settings:', ...new Set(faults)].join('\n  - '));
}

/** For the commands that need no mail server or certificate. */
export function readLocations(environment: NodeJS.ProcessEnv): ILocations {
    const result = locatingSchema.safeParse(givenIn(environment));
    if (result.success) return locationsIn(result.data);
    throw badSettings(result.error.issues.map(faultOf));
}

export interface IRelay {
    host: string;
    port: number;
    secret: string;
}

/** For the command that configures the relay, which may run before the server has any other setting. */
export function readRelay(environment: NodeJS.ProcessEnv): IRelay {
    const result = relaySchema.safeParse(givenIn(environment));
    if (result.success) return { ...result.data.LEEWARD_RELAY_URL, secret: result.data.LEEWARD_RELAY_SECRET };
    throw badSettings(result.error.issues.map(faultOf));
}

/** Checks every setting, and names all that are missing or wrong in one message. It never quotes a value. */
export function readSettings(environment: NodeJS.ProcessEnv): TSettings {
    const given = givenIn(environment);
    const result = settingsSchema.safeParse(given);
    const issues = result.error?.issues ?? [];
    const faults = [
        ...issues.map(faultOf),
        ...SETTING_NAMES.filter(
            (name) => CLEAR_TEXT_ADDRESS.test(given[name] ?? '') && !issues.some(({ path }) => path[0] === name),
        ).map((name) => `${name} must not hold an http:// or ws:// address`),
        ...GIVEN_TOGETHER.flatMap((names) => {
            const present = names.find((name) => name in given);
            return present
                ? names.filter((name) => !(name in given)).map((name) => `${name} is missing: ${present} needs it`)
                : [];
        }),
    ];
    if (result.data?.isAlwaysRelayed && !result.data.relay)
        faults.push('LEEWARD_RELAY_USE is always, which needs LEEWARD_RELAY_URL and LEEWARD_RELAY_SECRET');
    if (result.success && faults.length === 0) return result.data;
    throw badSettings(faults);
}
