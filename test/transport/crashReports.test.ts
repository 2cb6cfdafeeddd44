/** Sentry's fetch transport, which the app sends its reports through. Node's `fetch` stands in for the phone's. */

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { makeCertificate, startWebPeer } from '../support/doubtfulPeers';

const SEND_REPORT = `
    const transport = require('@sentry/react').makeFetchTransport({ url: process.argv[1], recordDroppedEvent() {} });
    Promise.allSettled([transport.send([{}, [[{ type: 'event' }, {}]]])]);`;

test.each([
    ['sound', {}, true, 1],
    ['in clear text', undefined, false, 0],
    ['self-signed', {}, false, 0],
    ['expired', { daysLeft: -1 }, true, 0],
    ['wrongly named', { name: 'other.example' }, true, 0],
])('a crash report service that is %s', async (_, details, isTrusted, reports) => {
    const certificate = details && (await makeCertificate(details));
    const peer = await startWebPeer(certificate);
    const env = isTrusted ? { NODE_EXTRA_CA_CERTS: certificate.certFile } : {};

    await promisify(execFile)(process.execPath, ['--eval', SEND_REPORT, `https://${peer.address}/envelope`], { env });

    expect(peer.received).toHaveLength(reports);
});
