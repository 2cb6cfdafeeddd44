import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCardGateway, type ICardGateway } from '@leeward/dev/cardGateway';
import { type ICaughtMail } from '@leeward/dev/mailCatcher';
import { type IPeers, startPeers } from '@leeward/dev/peers';
import { type TCaughtSms } from '@leeward/dev/smsCatcher';
import { Router } from 'express';

import { createFaultSwitch, type IFaultSwitch } from './faults';

/** Every test calls from one network. The limits on one address's codes are no setting, and stay. */
const NO_LIMITS = { LEEWARD_LIMIT_CODES: 'off', LEEWARD_LIMIT_GUESSES: 'off', LEEWARD_LIMIT_WRITES: 'off' };

/** Everything around a server under test. It outlives the server, as a real gateway outlives a crash. */
export interface IWorld extends IPeers {
    dataDir: string;
    mail: ICaughtMail[];
    texts: TCaughtSms[];
    gateway: ICardGateway;
    gatewayFaults: IFaultSwitch;
    /** A test can put middleware of its own in front of the gateway. */
    beforeGateway: Router;
}

export async function startWorld(): Promise<IWorld> {
    const dataDir = mkdtempSync(join(tmpdir(), 'leeward-'));
    const mail: ICaughtMail[] = [];
    const texts: TCaughtSms[] = [];
    const gateway = createCardGateway();
    const gatewayFaults = createFaultSwitch();
    const beforeGateway = Router();
    const peers = await startPeers({
        dataDir,
        onMail: (caught) => mail.push(caught),
        onSms: (caught) => texts.push(caught),
        gateway: [beforeGateway, gatewayFaults.middleware, gateway.router],
    });

    return {
        ...peers,
        environment: { ...peers.environment, ...NO_LIMITS },
        dataDir,
        mail,
        texts,
        gateway,
        gatewayFaults,
        beforeGateway,
        async close() {
            await peers.close();
            rmSync(dataDir, { recursive: true, force: true });
        },
    };
}
