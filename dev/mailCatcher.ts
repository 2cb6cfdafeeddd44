import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { type AddressInfo } from 'node:net';

import { type ICertificateFiles } from '@leeward/server/platform/tls/localAuthority';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ICaughtMail {
    to: string;
    subject: string;
    text: string;
    calendar: string | null;
}

export interface IMailCatcher {
    url: string;
    close: () => Promise<void>;
}

/** A real SMTP server, with STARTTLS, that delivers to `onMail`. It refuses addresses that end in `.invalid`. */
export async function startMailCatcher(
    { certFile, keyFile }: ICertificateFiles,
    onMail: (mail: ICaughtMail) => void,
): Promise<IMailCatcher> {
    const smtp = new SMTPServer({
        cert: readFileSync(certFile),
        key: readFileSync(keyFile),
        authOptional: true,
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo: ({ address }, _session, done) =>
            done(address.endsWith('.invalid') ? new Error('No such mailbox') : null),
        onData(stream, { envelope }, done) {
            simpleParser(stream)
                .then(({ subject = '', text = '', attachments }) => {
                    const calendar =
                        attachments.find(({ filename }) => filename?.endsWith('.ics'))?.content.toString() ?? null;
                    for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text, calendar });
                })
                .then(() => done(), done);
        },
    });
    // A sender that is killed halfway resets its connection, which is no fault of ours.
    smtp.on('error', () => undefined);

    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return {
        url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        close: () => new Promise((closed) => smtp.close(closed)),
    };
}
