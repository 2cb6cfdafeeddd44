import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCardGateway, type ICardGateway } from '@leeward/dev/cardGateway';
import { type ICaughtMail } from '@leeward/dev/mailCatcher';
import { type IPeers, startPeers } from '@leeward/dev/peers';
import { Router } from 'express';

import { createFaultSwitch, type IFaultSwitch } from './faults';

/** Everything around a server under test. It outlives the server, as a real gateway outlives a crash. */
export interface IWorld extends IPeers {
    dataDir: string;
    mail: ICaughtMail[];
    gateway: ICardGateway;
    gatewayFaults: IFaultSwitch;
    /** A test can put middleware of its own in front of the gateway. */
    beforeGateway: Router;
}

export async function startWorld(): Promise<IWorld> {
    const dataDir = mkdtempSync(join(tmpdir(), 'leeward-'));
    const mail: ICaughtMail[] = [];
    const gateway = createCardGateway();
    const gatewayFaults = createFaultSwitch();
    const beforeGateway = Router();
    const peers = await startPeers({
        dataDir,
        onMail: (caught) => mail.push(caught),
        gateway: [beforeGateway, gatewayFaults.middleware, gateway.router],
    });

    return {
        ...peers,
        dataDir,
        mail,
        gateway,
        gatewayFaults,
        beforeGateway,
        async close() {
            await peers.close();
            rmSync(dataDir, { recursive: true, force: true });
        },
    };
}
