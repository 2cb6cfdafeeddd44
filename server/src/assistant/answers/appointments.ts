import { type TAction } from '@leeward/core/messaging/actions';
import { freeUntil } from '@leeward/core/scheduling/deadlines';
import {
    BOOKING_HORIZON,
    BOOKING_LEAD,
    DURATION_MINUTES,
    FREE_CHANGE_NOTICE,
    JOIN_LEAD,
    MAX_FUTURE_APPOINTMENTS,
    sessionAt,
} from '@leeward/core/scheduling/policy';
import { can } from '@leeward/core/scheduling/states';
import { cancelTerms, moveTerms } from '@leeward/core/scheduling/terms';
import { DAY, HOUR, MINUTE } from '@leeward/core/time/units';

import { dollars, type IAnswer, type IAsking, waysToAPerson } from '@/assistant/answer';
import { findComing, type IAppointmentRecord } from '@/scheduling/appointments/records';

const LONGEST_SESSION = Math.max(...Object.values(DURATION_MINUTES)) * MINUTE;

/** Soonest first, starting with one that is under way. */
async function findUnfinished({ tx, client }: IAsking): Promise<IAppointmentRecord[]> {
    const now = tx.clock.now();
    const found = await findComing(tx, client, now - LONGEST_SESSION);
    return found.filter(({ startAt, type }) => now <= sessionAt(startAt, type).end);
}

function wayToBook({ client }: IAsking): TAction {
    return { kind: client.bookingBlock ? 'callClinic' : 'book' };
}

export async function nextAppointment(asking: IAsking): Promise<IAnswer> {
    const { tx, say, spell } = asking;
    const [next, following] = await findUnfinished(asking);
    if (!next) return { paragraphs: [say('nothingBooked')], actions: [wayToBook(asking)] };

    const now = tx.clock.now();
    const { id, type, startAt, providerName, proposal } = next;
    return {
        paragraphs: [
            say(`next_${type}`, { provider: providerName, time: spell(startAt) }),
            can('join', next, 'client', now) && say('joinNow'),
            !!proposal && now < proposal.expiresAt && say('proposed', { time: spell(proposal.proposedStartAt) }),
            !!following && say('following', { time: spell(following.startAt) }),
        ],
        actions: [{ kind: 'openAppointment', id }],
    };
}

export async function book({ tx, client, say }: IAsking): Promise<IAnswer> {
    if (client.bookingBlock) return { paragraphs: [say('cannotBook')], actions: [{ kind: 'callClinic' }] };

    const coming = await findComing(tx, client);
    if (coming.length >= MAX_FUTURE_APPOINTMENTS) {
        return {
            paragraphs: [say('fullyBooked', { limit: MAX_FUTURE_APPOINTMENTS })],
            actions: [{ kind: 'ask', topic: 'move' }],
        };
    }
    return {
        paragraphs: [say('howToBook', { hours: BOOKING_LEAD / HOUR, days: BOOKING_HORIZON / DAY })],
        actions: [{ kind: 'book' }],
    };
}

function termsOf(change: 'move' | 'cancel', next: IAppointmentRecord, { tx, say, spell }: IAsking): string {
    const now = tx.clock.now();
    const { isLate } = change === 'move' ? moveTerms(next, now) : cancelTerms(next, 'client', now);
    const time = spell(next.startAt);
    if (next.copayCents === 0) return say(`${change}Unpaid`, { time });

    const values = { time, deadline: spell(freeUntil(next.startAt)), amount: dollars(next.copayCents) };
    return say(isLate ? `${change}Late` : `${change}Early`, values);
}

/** What the change would cost now for the next appointment, then the policy. It never makes the change itself. */
async function explainChange(change: 'move' | 'cancel', asking: IAsking): Promise<IAnswer> {
    const { tx, say } = asking;
    const unfinished = await findUnfinished(asking);
    const changeable = unfinished.filter((each) => can(change, each, 'client', tx.clock.now()));
    const [next] = changeable;
    const started = changeable.length < unfinished.length && say('alreadyStarted');
    const policy = say(`${change}Policy`, { hours: FREE_CHANGE_NOTICE / HOUR });

    if (!next) return { paragraphs: [started || say('nothingBooked'), policy], actions: [wayToBook(asking)] };
    return {
        paragraphs: [started, termsOf(change, next, asking), policy, changeable.length > 1 && say('othersInCalendar')],
        actions: [{ kind: change === 'move' ? 'reschedule' : 'reviewCancelling', id: next.id }],
    };
}

export function move(asking: IAsking): Promise<IAnswer> {
    return explainChange('move', asking);
}

export function cancel(asking: IAsking): Promise<IAnswer> {
    return explainChange('cancel', asking);
}

export async function video(asking: IAsking): Promise<IAnswer> {
    const [next] = await findUnfinished(asking);
    const people = waysToAPerson(asking.client);
    return {
        paragraphs: [asking.say('howToJoin', { minutes: JOIN_LEAD / MINUTE }), asking.say('videoTrouble')],
        actions: next ? [{ kind: 'openAppointment', id: next.id }, ...people] : people,
    };
}
