import Constants from 'expo-constants';

import { crashReportAddress } from '@/config/crashReportAddress';
import { secureUrlOf } from '@/config/settings';
import { loadSentry, type TSentry } from '@/native/sentry';

import { outlineOf } from './outline';

let started: Promise<TSentry | undefined> | undefined;

async function start(): Promise<TSentry | undefined> {
    const sentry = secureUrlOf(crashReportAddress) ? await loadSentry() : undefined;
    sentry?.init({
        dsn: crashReportAddress,
        release: `leeward@${Constants.expoConfig?.version ?? ''}`,
        // The native SDK would send crashes, breadcrumbs and a device id of its own, none of which pass `beforeSend`.
        enableNative: false,
        defaultIntegrations: false,
        integrations: [
            sentry.reactNativeErrorHandlersIntegration(),
            sentry.createReactNativeRewriteFrames(),
            sentry.dedupeIntegration(),
        ],
        sendClientReports: false,
        beforeSend: outlineOf,
    });
    return sentry;
}

/** From now on, errors that nothing catches are reported too. */
export function startCrashReports(): Promise<TSentry | undefined> {
    return (started ??= start());
}

export async function reportCrash(error: unknown): Promise<void> {
    (await startCrashReports())?.captureException(error);
}
