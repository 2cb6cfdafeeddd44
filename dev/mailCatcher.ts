import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { type AddressInfo } from 'node:net';

import { type ICertificateFiles } from '@leeward/server/platform/tls/localAuthority';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerAddress } from 'smtp-server';

export interface ICaughtMail {
    to: string;
    subject: string;
    text: string;
    calendar: string | null;
}

interface IMailCatcher {
    url: string;
    close: () => Promise<void>;
}

function refuseInvalid({ address }: SMTPServerAddress, _session: unknown, done: (error: Error | null) => void): void {
    done(address.endsWith('.invalid') ? new Error('No such mailbox') : null);
}

/**
 * A real SMTP server, with STARTTLS, that delivers to `onMail`. It refuses a sender or recipient that ends in
 * `.invalid`, and whatever is written to one that ends in `.filtered`.
 */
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
        onMailFrom: refuseInvalid,
        onRcptTo: refuseInvalid,
        onData(stream, { envelope }, done) {
            simpleParser(stream)
                .then(({ subject = '', text = '', attachments }) => {
                    if (envelope.rcptTo.some(({ address }) => address.endsWith('.filtered')))
                        throw Object.assign(new Error('Looks like spam'), { responseCode: 554 });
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
