import { type TTokens } from '@leeward/core/auth/schemas';
import { type THours } from '@leeward/core/scheduling/hours';
import { type TAppointmentType } from '@leeward/core/scheduling/policy';
import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { type IGatewayTotals } from '@leeward/dev/cardGateway';
import { type ICaughtMail } from '@leeward/dev/mailCatcher';
import { type IContext } from '@leeward/server/platform/context';
import { type z } from 'zod';

import { createApi, type TApi } from './api';
import { addAppointment, addUser, type INewUser, issueTokens, setClock } from '../stand-in/controls';
import { faultSchema } from '../stand-in/faults';
import { type IStandIn } from '../stand-in/standIn';

/** Someone who is signed in, whatever the clock does. */
export type TPerson = TApi & { id: string; email: string };

type TFault = z.input<typeof faultSchema>;
type TDetails = Pick<INewUser, 'timeZone' | 'displayName'>;

/** A stand-in, in the words that tests use. */
export class TestClinic {
    readonly context: IContext;
    readonly anyone: TApi;
    readonly operator: TApi;

    constructor(readonly standIn: IStandIn) {
        this.context = standIn.server.context;
        this.anyone = createApi(standIn);
        this.operator = createApi(standIn, this.context.keyring.operatorKey);
    }

    withToken(accessToken: string): TApi {
        return createApi(this.standIn, accessToken);
    }

    tokensFor(userId: string): Promise<TTokens> {
        return issueTokens(this.context, userId);
    }

    as(user: { id: string; email: string }): TPerson {
        let held: { at: number; tokens: Promise<TTokens> } | undefined;
        const token = async (): Promise<string> => {
            const at = this.context.clock.now();
            if (held?.at !== at) held = { at, tokens: this.tokensFor(user.id) };
            return (await held.tokens).accessToken;
        };
        return { ...createApi(this.standIn, token), id: user.id, email: user.email };
    }

    async provider({ hours, ...details }: TDetails & { hours?: THours } = {}): Promise<TPerson> {
        const provider = this.as(await addUser(this.context, { ...details, role: 'provider' }));
        if (hours) await provider.setAvailability({ body: hours });
        return provider;
    }

    /** Past intake, assigned, and with a working card. */
    async client(provider?: { id: string }, details: TDetails = {}): Promise<TPerson> {
        return this.as(await addUser(this.context, { ...details, role: 'client', providerId: provider?.id }));
    }

    appointment(client: { id: string }, startAt: string, type: TAppointmentType = 'therapy50'): Promise<TAppointment> {
        return addAppointment(this.context, { clientId: client.id, type, startAt });
    }

    /** Moves the clock and runs what is due. To move it and run nothing, use `standIn.clock.hold`. */
    setClock(now: string | number): Promise<void> {
        return setClock(this.standIn.server, this.standIn.clock, new Date(now).getTime());
    }

    advance(milliseconds: number): Promise<void> {
        return this.setClock(this.context.clock.now() + milliseconds);
    }

    setFaults({ api, gateway }: { api?: TFault; gateway?: TFault }): void {
        this.standIn.apiFaults.set(faultSchema.optional().parse(api));
        this.standIn.world.gatewayFaults.set(faultSchema.optional().parse(gateway));
    }

    /** Oldest first, once the outbox has been run. */
    async mailTo(address: string): Promise<ICaughtMail[]> {
        await this.standIn.server.sweep();
        return this.standIn.world.mail.filter(({ to }) => to === address);
    }

    /** The gateway's own totals, once the outbox has been run. */
    async gatewayTotals(client: { id: string }): Promise<IGatewayTotals> {
        await this.standIn.server.sweep();
        return this.standIn.world.gateway.totalsFor(client.id);
    }
}
