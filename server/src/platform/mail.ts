import { unescape } from 'node:querystring';
import { type SecureContext } from 'node:tls';

import { createTransport } from 'nodemailer';

import { type TSettings } from './settings';
import { ALWAYS_VERIFY, OUTGOING_TIMEOUT } from './tls/outgoing';

/** Plain text, with no message, journal or clinical content. */
export interface IMail {
    subject: string;
    text: string;
    calendar?: { method: string; content: string };
}

type TMailOutcome = 'sent' | 'address_refused' | 'message_refused' | 'sender_refused';

/** What a permanent refusal is about, by the first word of the command that it answers. */
const REFUSALS: Partial<Record<string, TMailOutcome>> = {
    AUTH: 'sender_refused',
    MAIL: 'sender_refused',
    RCPT: 'address_refused',
    DATA: 'message_refused',
};

export interface IMailer {
    /** A refusal is the mail server's final word. Any other failure throws, and is worth a retry. */
    send: (to: string, mail: IMail) => Promise<TMailOutcome>;
    /** Connects and signs in, and sends nothing. */
    verify: () => Promise<unknown>;
    close: () => void;
}

export function createMailer({ smtpUrl, mailFrom }: TSettings, secureContext: SecureContext): IMailer {
    // Handed the whole address, nodemailer would take options from its query, such as one that skips verification.
    const { protocol, hostname, port, username, password } = new URL(smtpUrl);
    const transport = createTransport({
        pool: true,
        host: hostname.replace(/^\[|]$/g, ''),
        port: Number(port) || undefined,
        secure: protocol === 'smtps:',
        requireTLS: true,
        tls: { secureContext, ...ALWAYS_VERIFY },
        auth: username ? { user: unescape(username), pass: unescape(password) } : undefined,
        connectionTimeout: OUTGOING_TIMEOUT,
        greetingTimeout: OUTGOING_TIMEOUT,
        socketTimeout: 3 * OUTGOING_TIMEOUT,
    });

    return {
        async send(to, { subject, text, calendar }) {
            try {
                const icalEvent = calendar && { ...calendar, filename: 'appointment.ics' };
                await transport.sendMail({
                    from: { name: 'Leeward', address: mailFrom },
                    to,
                    subject,
                    text,
                    icalEvent,
                });
                return 'sent';
            } catch (error) {
                const { command = '', responseCode = 0 } = error as { command?: string; responseCode?: number };
                const refusal = REFUSALS[command.replace(/ .*/, '')];
                if (refusal && responseCode >= 500) return refusal;
                throw error;
            }
        },
        verify: () => transport.verify(),
        close: () => transport.close(),
    };
}
