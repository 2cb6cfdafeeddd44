import ipaddr from 'ipaddr.js';

/** One home or office is commonly given a /56, and can use any address in it. */
const IPV6_PREFIX_BYTES = 56 / 8;

/** Some proxies report an address with its port, which differs for every connection. */
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

/** A name that is the same for every address that one subscriber holds. */
export function networkOf(reported = ''): string {
    const text = reported.replace(WITH_PORT, '$1$2');
    return ipaddr.isValid(text) ? ipaddr.process(text).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.') : 'unknown';
}
