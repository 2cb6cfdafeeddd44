import { type IRoute } from '@leeward/core/api/route';
import { type TRouteName } from '@leeward/core/api/routes';
import { type TTokens } from '@leeward/core/auth/schemas';
import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { expect } from '@playwright/test';
import { type AxiosInstance } from 'axios';

import { createApi, type IServerAddress, type TApi } from '../../support/api';

const ZONE = 'America/New_York';

export interface IPerson {
    id: string;
    email: string;
}

interface IMail {
    subject: string;
    text: string;
    calendar: string | null;
}

interface IFault {
    mode: 'delay' | 'drop' | 'drop-reply' | 'refuse' | 'decline';
    path?: string;
    ms?: number;
    times?: number;
}

/** What a journey arranges and checks behind the screens: the stand-in's controls, and the API as any user. */
export class Clinic {
    private readonly http: AxiosInstance;

    constructor(private readonly address: IServerAddress) {
        this.http = createApi(address).http;
    }

    setClock(now: string): Promise<void> {
        return this.control('put', 'clock', { now });
    }

    /** `{}` clears them. */
    setFaults(faults: { api?: IFault; gateway?: IFault }): Promise<void> {
        return this.control('put', 'faults', faults);
    }

    /** A new server takes over the port and the database, with these settings added. */
    async restartServer(environment: Record<string, string>): Promise<void> {
        await expect(this.control('post', 'restart', environment)).rejects.toMatchObject({ code: 'ECONNRESET' });
        await expect(() => this.http.get('/health')).toPass({ intervals: [100] });
    }

    /** With no hours yet. */
    addProvider(timeZone = ZONE): Promise<IPerson> {
        return this.control('post', 'users', { role: 'provider', timeZone });
    }

    /** Through intake, with a working card, and assigned to the given provider or a new one. */
    async addClient(provider?: IPerson, timeZone = ZONE): Promise<IPerson> {
        const { id: providerId } = provider ?? (await this.addProvider());
        return this.control('post', 'users', { role: 'client', timeZone, providerId });
    }

    /** As the coordinator does, for a client who has sent their intake. */
    assign(client: IPerson, provider: IPerson): Promise<void> {
        return this.control('post', 'assignments', { clientId: client.id, providerId: provider.id });
    }

    /** Past the slot rules, and free of charge. */
    addAppointment(client: IPerson, startAt: string, type: TAppointment['type'] = 'therapy50'): Promise<TAppointment> {
        return this.control('post', 'appointments', { clientId: client.id, type, startAt });
    }

    /** Oldest first. */
    async mailTo(to: string): Promise<IMail[]> {
        return (await this.control<{ items: IMail[] }>('get', 'mail', { to })).items;
    }

    gatewayTotals(client: IPerson): Promise<{ chargedCents: number; refundedCents: number }> {
        return this.control('get', 'gateway', { clientId: client.id });
    }

    async callAs<TName extends TRouteName>(
        user: IPerson,
        name: TName,
        request?: Parameters<TApi[TName]>[0],
    ): Promise<Awaited<ReturnType<TApi[TName]>>> {
        const { accessToken } = await this.control<TTokens>('post', 'tokens', { userId: user.id });
        return (await createApi(this.address, accessToken)[name](request)) as Awaited<ReturnType<TApi[TName]>>;
    }

    async control<TResult>(method: IRoute['method'], name: string, input: object): Promise<TResult> {
        const request = { method, url: `/__test/${name}`, [method === 'get' ? 'params' : 'data']: input };
        const { status, data } = await this.http.request<TResult>(request);
        if (status >= 300) throw new Error(`The ${name} control answered ${status}: ${JSON.stringify(data)}`);
        return data;
    }
}
