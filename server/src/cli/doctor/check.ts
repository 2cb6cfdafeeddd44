import { type SecureContext } from 'node:tls';

import { type TSettings } from '@/platform/settings';

export interface IFinding {
    verdict: 'ok' | 'off' | 'warning' | 'FAILED';
    /** What was seen, and what to do if it is not right. */
    detail: string;
}

export interface IInstallation {
    settings: TSettings;
    /** Whom the server trusts when it connects. */
    trust: SecureContext;
}

/** It sends no message and moves no money. Whatever it throws is explained as a failure. */
export type TCheck = (installation: IInstallation) => IFinding | Promise<IFinding>;
