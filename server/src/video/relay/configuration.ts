import { type IRelay } from '@/platform/settings';

export interface IRelayMachine {
    /** Of the machine's own network interface. */
    ip: string;
    /** Where the world reaches it, when that differs. */
    publicIp?: string;
    cert: string;
    key: string;
}

export const MEDIA_PORTS = { first: 49_152, last: 65_535 };

/** Whatever is not the public internet, so that the relay is no way into the network that it stands in. */
const DENIED_PEERS = [
    '0.0.0.0-0.255.255.255',
    '10.0.0.0-10.255.255.255',
    '100.64.0.0-100.127.255.255',
    '127.0.0.0-127.255.255.255',
    '169.254.0.0-169.254.255.255',
    '172.16.0.0-172.31.255.255',
    '192.0.0.0-192.0.0.255',
    '192.168.0.0-192.168.255.255',
    '198.18.0.0-198.19.255.255',
    '224.0.0.0-255.255.255.255',
    // All of IPv6, where an IPv4 address can be written too. The relay itself speaks IPv4.
    '::1-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
];

/** A whole turnserver.conf. */
export function relayConfiguration({ host, port, secret }: IRelay, { ip, publicIp, cert, key }: IRelayMachine): string {
    const sections = {
        'Written by `leeward relay`. It holds a secret: let only coturn read it.': [
            `realm=${host}`,
            `listening-ip=${ip}`,
            `relay-ip=${ip}`,
            ...(publicIp ? [`external-ip=${publicIp}/${ip}`] : []),
            `min-port=${MEDIA_PORTS.first}`,
            `max-port=${MEDIA_PORTS.last}`,
        ],
        'Calls arrive over TLS. Over UDP, on the same port, a phone asks what its own address is.': [
            `tls-listening-port=${port}`,
            `listening-port=${port}`,
            `cert=${cert}`,
            `pkey=${key}`,
            'cipher-list=ECDHE+AESGCM:ECDHE+CHACHA20',
            'no-tlsv1',
            'no-tlsv1_1',
            'no-tcp',
            'no-dtls',
        ],
        'Only with the short-lived credentials that Leeward gives to someone in a session.': [
            'use-auth-secret',
            `static-auth-secret=${secret}`,
            'fingerprint',
            'user-quota=24',
        ],
        'It passes media to public addresses and to itself, and nowhere else.': [
            'no-tcp-relay',
            'no-multicast-peers',
            ...DENIED_PEERS.map((range) => `denied-peer-ip=${range}`),
            `allowed-peer-ip=${ip}`,
        ],
        'No console, and replies as short as they can be.': [
            'no-cli',
            'no-software-attribute',
            'no-rfc5780',
            'no-stun-backward-compatibility',
            'response-origin-only-with-rfc5780',
            'syslog',
        ],
    };
    return Object.entries(sections)
        .map(([comment, lines]) => `# ${comment}\n${lines.join('\n')}\n`)
        .join('\n');
}
