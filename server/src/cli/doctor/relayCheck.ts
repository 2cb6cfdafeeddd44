import ipaddr from 'ipaddr.js';

import { allocate } from '@/video/relay/allocate';

import { type IFinding, type IInstallation } from './check';

export async function checkRelay({ settings: { relay }, trust }: IInstallation): Promise<IFinding> {
    if (!relay) {
        const detail = 'Most calls need one. Set LEEWARD_RELAY_URL and LEEWARD_RELAY_SECRET, then run `leeward relay`.';
        return { verdict: 'FAILED', detail };
    }

    const { given, reached } = await allocate(relay, trust);
    return given === reached || ipaddr.parse(given).range() === 'unicast'
        ? { verdict: 'ok', detail: `It gave an address for a call, on ${given}, over verified TLS.` }
        : {
              verdict: 'FAILED',
              detail: `It offers ${given}, which no phone can reach. Run \`leeward relay\` with --public-ip.`,
          };
}
