/** The steps of a sample appointment's life. */

import { randomUUID } from 'node:crypto';

import { AROUND_THE_CLOCK } from '@leeward/core/scheduling/hours';
import { MAX_FUTURE_APPOINTMENTS, sessionAt, type TAppointmentType } from '@leeward/core/scheduling/policy';
import { findSlots } from '@leeward/core/scheduling/slots';
import { type IInterval } from '@leeward/core/time/intervals';
import { DAY } from '@leeward/core/time/units';
import { readBilling } from '@leeward/server/payments/billing';
import { Refusal } from '@leeward/server/platform/refusal';
import { inTransaction, type ITransaction } from '@leeward/server/platform/transaction';
import { findComing, type IAppointmentRecord } from '@leeward/server/scheduling/appointments/records';
import { lockAndCatchUp } from '@leeward/server/scheduling/lifecycle/catchUp';
import { closeAsCompleted } from '@leeward/server/scheduling/lifecycle/close';
import { awaitCharge, holdForPayment } from '@leeward/server/scheduling/money/charges';
import { recordJoin } from '@leeward/server/scheduling/sessions/recordJoin';
import { type TSession } from '@leeward/server/scheduling/time/claims';
import { readSlotRules } from '@leeward/server/scheduling/time/slotRules';

import { type IStage } from './stage';

/** The first free start in `range`: within Maya's hours if there is one, and otherwise at any hour. */
export async function findFreeStart(
    { context, people }: IStage,
    clientId: string,
    type: TAppointmentType,
    range: IInterval,
): Promise<number | undefined> {
    const rules = {
        ...(await readSlotRules(context, { providerId: people.maya, clientId, type })),
        now: range.start,
        lead: 0,
    };
    return findSlots(rules, range)[0] ?? findSlots({ ...rules, hours: AROUND_THE_CLOCK }, range)[0];
}

/** Whether the client could be given one more appointment, and still book another. */
export async function hasRoomToSpare({ context }: IStage, id: string): Promise<boolean> {
    return (await findComing(context, { id, role: 'client' })).length < MAX_FUTURE_APPOINTMENTS - 1;
}

/** Books the first free start, if there is one. It never takes a client's last place under the cap. */
export async function bookWithin(
    stage: IStage,
    clientId: string,
    type: TAppointmentType,
    range: IInterval,
): Promise<TSession | undefined> {
    const startAt = await findFreeStart(stage, clientId, type, range);
    if (startAt === undefined || (startAt > stage.now && !(await hasRoomToSpare(stage, clientId)))) return undefined;
    return bookAt(stage, clientId, type, startAt);
}

/** Books and pays some days ahead of the start. Returns nothing if the client's card fails. */
export async function bookAt(
    stage: IStage,
    clientId: string,
    type: TAppointmentType,
    startAt: number,
): Promise<TSession | undefined> {
    const { context, people, now } = stage;
    const session = { id: randomUUID(), providerId: people.maya, clientId, type, startAt };
    const amountCents = (await readBilling(context, clientId)).prices[type];
    try {
        await stage.at(Math.min(startAt - 6 * DAY, now - 2 * DAY), async () => {
            await inTransaction(context, (tx) =>
                holdForPayment(tx, session, { id: session.id, amountCents, cause: 'booking' }),
            );
            await awaitCharge(context, session.id);
        });
        return session;
    } catch (error) {
        if (error instanceof Refusal) return undefined;
        throw error;
    }
}

export function actOn(
    stage: IStage,
    session: TSession,
    instant: number,
    act: (tx: ITransaction, appointment: IAppointmentRecord) => Promise<unknown>,
): Promise<unknown> {
    return stage.at(instant, () =>
        inTransaction(stage.context, async (tx) => act(tx, await lockAndCatchUp(tx, session))),
    );
}

export async function attend(stage: IStage, session: TSession): Promise<void> {
    const { start, end } = sessionAt(session.startAt, session.type);
    await actOn(stage, session, start, async (tx, appointment) => {
        await recordJoin(tx, appointment, 'client');
        await recordJoin(tx, appointment, 'provider');
    });
    await actOn(stage, session, end, (tx, appointment) => closeAsCompleted(tx, appointment, 'provider', end));
}
