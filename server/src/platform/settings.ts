import { join, resolve } from 'node:path';

import { type z } from 'zod';

import { environmentSchema, GIVEN_TOGETHER, relaySchema, SETTING_NAMES } from './environment';
import { SetupError } from './setupError';

const CLEAR_TEXT_ADDRESS = /\b(http|ws):\/\//i;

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
