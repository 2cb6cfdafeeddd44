import { type AxiosInstance } from 'axios';
import { type Logger } from 'pino';

import { type IClock } from './clock';
import { type IDatabase, type TDb } from './database/database';
import { type IKeyring } from './keys/keyring';
import { type IBus } from './live/bus';
import { type IMailer } from './mail';
import { type TSettings } from './settings';

/** Folders that ship beside the code. */
export interface IAssets {
    migrations: string;
    webApp: string;
    room: string;
}

/** Everything that an operation can reach. */
export interface IContext {
    settings: TSettings;
    assets: IAssets;
    /** This server's address as users know it, with no trailing slash. */
    publicUrl: string;
    clock: IClock;
    log: Logger;
    /** For queries. Inside a transaction, it is that transaction. */
    db: TDb;
    database: IDatabase;
    keyring: IKeyring;
    bus: IBus;
    mailer: IMailer;
    /** For every outgoing HTTPS call. */
    https: AxiosInstance;
    wakeJobs: () => void;
}
