const { isIP } = require('node:net');

const { withInfoPlist } = require('expo/config-plugins');

const withAndroidXml = require('./withAndroidXml');

const SHA_256_IN_BASE64 = /^[A-Za-z\d+/]{43}=$/;

/** A wrong pin locks every user out until the next release, so anything doubtful stops the build. */
function readPinning({ apiUrl = '', pins: listed = '' }) {
    const pins = [...new Set(listed.match(/[^\s,]+/g)?.map((pin) => pin.replace(/^sha256\//, '')))];
    if (pins.length === 0) return null;

    const url = URL.parse(apiUrl);
    if (url?.protocol !== 'https:' || isIP(url.hostname.replace(/^\[|]$/g, '')))
        throw new Error('LEEWARD_TLS_PINS needs EXPO_PUBLIC_API_URL to be an https:// address with a domain name.');
    if (!pins.every((pin) => SHA_256_IN_BASE64.test(pin)))
        throw new Error('Each of LEEWARD_TLS_PINS must be the SHA-256 of a public key, in base64.');
    if (pins.length < 2) throw new Error('LEEWARD_TLS_PINS needs a backup pin: that of a second key, kept offline.');
    return { host: url.hostname, pins };
}

function appTransportSecurity(pinning) {
    const NSPinnedLeafIdentities = pinning?.pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
    return {
        NSAllowsArbitraryLoads: false,
        ...(pinning && { NSPinnedDomains: { [pinning.host]: { NSPinnedLeafIdentities } } }),
    };
}

function networkSecurityConfig({ allowsClearText, authorities, pinning }) {
    return {
        'network-security-config': {
            'base-config': {
                $: { cleartextTrafficPermitted: allowsClearText },
                'trust-anchors': { certificates: authorities.map((src) => ({ $: { src } })) },
            },
            ...(pinning && {
                'domain-config': {
                    domain: { $: { includeSubdomains: false }, _: pinning.host },
                    'pin-set': { pin: pinning.pins.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) },
                },
            }),
        },
    };
}

module.exports = (config, settings = {}) => {
    const pinning = readPinning(settings);
    const main = networkSecurityConfig({ allowsClearText: false, authorities: ['system'], pinning });
    // A debug build loads its code from Metro over plain HTTP, and meets a development server's own authority.
    const debug = networkSecurityConfig({ allowsClearText: true, authorities: ['system', 'user'] });

    const withIos = withInfoPlist(config, (plist) => {
        plist.modResults.NSAppTransportSecurity = appTransportSecurity(pinning);
        return plist;
    });
    return withAndroidXml(withIos, {
        attribute: 'android:networkSecurityConfig',
        name: 'network_security_config',
        sourceSets: { main, debug, debugOptimized: debug },
    });
};
