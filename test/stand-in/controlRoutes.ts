import { ROLES } from '@leeward/core/accounts/schemas';
import { id, instant, timeZone } from '@leeward/core/api/fields';
import { refusalStatuses } from '@leeward/core/api/refusals';
import { consentTextsSchema } from '@leeward/core/clinic/schemas';
import { phone } from '@leeward/core/phone/phone';
import { appointmentType } from '@leeward/core/scheduling/schemas';
import { type IHeldClock } from '@leeward/dev/heldClock';
import { publishConsent } from '@leeward/server/clinic/consent';
import { assign } from '@leeward/server/operator/clients/assignment';
import { Refusal } from '@leeward/server/platform/refusal';
import { inTransaction } from '@leeward/server/platform/transaction';
import { type IRunningServer } from '@leeward/server/server';
import { json, type RequestHandler, Router } from 'express';
import { z } from 'zod';

import { addAppointment, addUser, issueTokens, setClock } from './controls';
import { faultSchema, type IFaultSwitch } from './faults';
import { type IWorld } from './world';

function control<TInput>(schema: z.ZodType<TInput>, act: (input: TInput) => unknown): RequestHandler {
    return async (request, response) => {
        try {
            response.json(
                (await act(schema.parse(request.method === 'GET' ? request.query : (request.body ?? {})))) ?? {},
            );
        } catch (error) {
            const code = error instanceof Refusal ? error.code : 'invalid_request';
            response.status(refusalStatuses[code]).json({ code, message: String(error) });
        }
    };
}

const newUser = z.object({
    role: z.enum(ROLES),
    timeZone: timeZone.optional(),
    providerId: id.optional(),
    displayName: z.string().optional(),
});
const newAppointment = z.object({ clientId: id, type: appointmentType, startAt: instant });
const faults = z.object({ api: faultSchema.optional(), gateway: faultSchema.optional() });

interface IControlled {
    server: IRunningServer;
    world: IWorld;
    clock: IHeldClock;
    apiFaults: IFaultSwitch;
    /** Starts a new server on the same port and database, with these settings added. It cuts its own call too. */
    restart: (environment: NodeJS.ProcessEnv) => Promise<void>;
}

export function controlRoutes({ server, world, clock, apiFaults, restart }: IControlled): Router {
    const { context } = server;
    return Router()
        .use(json({ type: () => true }))
        .put(
            '/clock',
            control(z.object({ now: instant }), ({ now }) => setClock(server, clock, Date.parse(now))),
        )
        .post(
            '/users',
            control(newUser, (user) => addUser(context, user)),
        )
        .post(
            '/tokens',
            control(z.object({ userId: id }), ({ userId }) => issueTokens(context, userId)),
        )
        .post(
            '/assignments',
            control(z.object({ clientId: id, providerId: id }), ({ clientId, providerId }) =>
                inTransaction(context, (tx) => assign(tx, clientId, providerId)),
            ),
        )
        .put(
            '/consent',
            control(consentTextsSchema, (texts) => inTransaction(context, (tx) => publishConsent(tx, texts))),
        )
        .post(
            '/appointments',
            control(newAppointment, (appointment) => addAppointment(context, appointment)),
        )
        .get(
            '/mail',
            control(z.object({ to: z.string().trim().toLowerCase() }), ({ to }) => ({
                items: world.mail.filter((mail) => mail.to === to),
            })),
        )
        .get(
            '/sms',
            control(z.object({ to: phone }), ({ to }) => ({ items: world.texts.filter((sms) => sms.to === to) })),
        )
        .get(
            '/gateway',
            control(z.object({ clientId: id }), ({ clientId }) => world.gateway.totalsFor(clientId)),
        )
        .post('/restart', control(z.record(z.string(), z.string()), restart))
        .put(
            '/faults',
            control(faults, ({ api, gateway }) => {
                apiFaults.set(api);
                world.gatewayFaults.set(gateway);
            }),
        );
}
