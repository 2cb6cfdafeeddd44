import type * as Sentry from '@sentry/react-native';

export type TSentry = typeof Sentry;

export function loadSentry(): Promise<TSentry | undefined> {
    return import('@sentry/react-native');
}
