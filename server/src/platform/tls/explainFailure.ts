/** Matched against an error's code and message together, since nodemailer replaces the code with its own. */
const ADVICE: [sign: RegExp, advice: string][] = [
    [/certificate has expired/, 'Its certificate has expired. Have it renewed, and check this machine’s clock.'],
    [/certificate is not yet valid/, 'Its certificate is not valid yet. Check this machine’s clock.'],
    [/does not match certificate/, 'Its certificate is for another name. Use a name that the certificate lists.'],
    [
        /self.signed certificate|unable to (get|verify) .*certificate/,
        'Its certificate is from an unknown authority. If that is the clinic’s own, name it in LEEWARD_EXTRA_CA_FILE.',
    ],
    [
        /wrong version number|packet length too long|STARTTLS|does not support SSL/,
        'It does not offer TLS on that port, and no setting makes Leeward go without. Check the port, or turn TLS on there.',
    ],
    [
        /alert (protocol version|handshake failure)|unsupported protocol/,
        'It offers only outdated TLS. Turn on TLS 1.3 there, or 1.2 with ECDHE and AES-GCM.',
    ],
    [/ENOTFOUND|EAI_AGAIN|EDNS/, 'Its name cannot be found. Check the spelling, and this machine’s DNS.'],
    [/ECONNREFUSED/, 'Nothing is listening there. Check the port, and that the service is running.'],
    [/ETIMEDOUT|UNREACH|timeout/i, 'It does not answer. Check the address, and any firewall on the way.'],
    [/EAUTH|28P01/, 'It refused the user name or password. Write signs such as @ and / in them as %40 and %2F.'],
];

/** Why a connection to another service failed and what to do about it, for the operator's terminal. */
export function explainFailure(error: unknown): string {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return ADVICE.find(([sign]) => sign.test(`${code} ${message}`))?.[1] ?? message;
}
