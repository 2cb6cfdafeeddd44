import { join } from 'node:path';

import { listenSecurely } from '@leeward/server/platform/tls/listener';
import { ensureLocalCertificate } from '@leeward/server/platform/tls/localAuthority';
import express, { type RequestHandler } from 'express';

import { GATEWAY_KEY } from './cardGateway';
import { type ICaughtMail, startMailCatcher } from './mailCatcher';
import { createSmsCatcher, SMS_KEY, type TCaughtSms } from './smsCatcher';

interface IPeerOptions {
    dataDir: string;
    onMail: (mail: ICaughtMail) => void;
    onSms: (sms: TCaughtSms) => void;
    gateway: RequestHandler[];
    /** This machine's network address, when a phone must reach the gateway too. */
    lanAddress?: string;
}

export interface IPeers {
    /** The settings that point a server at them. */
    environment: NodeJS.ProcessEnv;
    caFile: string;
    close: () => Promise<void>;
}

/** Starts the services that a clinic's server talks to, here and over TLS. They share the server's certificate. */
export async function startPeers({ dataDir, onMail, onSms, gateway, lanAddress }: IPeerOptions): Promise<IPeers> {
    const certificate = await ensureLocalCertificate(join(dataDir, 'tls'), lanAddress ? [lanAddress] : []);
    const mail = await startMailCatcher(certificate, onMail);
    const cards = await listenSecurely(certificate, { host: lanAddress ?? '127.0.0.1', port: 0 });
    cards.server.on('request', express().use(gateway));
    const texts = await listenSecurely(certificate, { host: '127.0.0.1', port: 0 });
    texts.server.on('request', express().use(createSmsCatcher(onSms)));

    return {
        environment: {
            LEEWARD_DATA_DIR: dataDir,
            LEEWARD_EXTRA_CA_FILE: certificate.caFile,
            LEEWARD_SMTP_URL: mail.url,
            LEEWARD_MAIL_FROM: 'care@example.com',
            LEEWARD_SMS_URL: `https://localhost:${texts.port}`,
            LEEWARD_SMS_KEY: SMS_KEY,
            LEEWARD_GATEWAY_URL: `https://${lanAddress ?? 'localhost'}:${cards.port}`,
            LEEWARD_GATEWAY_KEY: GATEWAY_KEY,
        },
        caFile: certificate.caFile,
        async close() {
            await Promise.all([mail.close(), cards.close(0), texts.close(0)]);
        },
    };
}
