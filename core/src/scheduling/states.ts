/** The life of an appointment as one table: the server enforces it, and the app's buttons read it. */

import { joinOpensAt, proposalsCloseAt } from './deadlines';
import { NO_SHOW_WAIT, NO_SHOW_WINDOW, RATING_WINDOW, sessionAt } from './policy';
import { type TSchedulingRefusal } from './refusals';
import { type TAppointment, type TAppointmentStatus } from './schemas';
import { type TRole } from '../accounts/schemas';

export interface IAppointmentState extends Pick<
    TAppointment,
    'status' | 'type' | 'copayCents' | 'completedBy' | 'clientJoined' | 'providerJoined' | 'isRated'
> {
    startAt: number;
    completedAt: number | null;
}

/** A condition, and the refusal when it does not hold. */
type TCondition = [holds: (appointment: IAppointmentState, now: number) => boolean, otherwise: TSchedulingRefusal];

interface IPermission {
    from: readonly TAppointmentStatus[];
    when: TCondition[];
}

export const OPEN_STATUSES = ['scheduled', 'reschedule_proposed'] as const satisfies TAppointmentStatus[];

const beforeStart: IPermission = { from: OPEN_STATUSES, when: [[(a, now) => now < a.startAt, 'already_started']] };

const duringJoinWindow: IPermission = {
    from: OPEN_STATUSES,
    when: [
        [(a, now) => now >= joinOpensAt(a.startAt), 'join_too_early'],
        [(a, now) => now <= sessionAt(a.startAt, a.type).end, 'join_too_late'],
    ],
};

const ACTIONS = {
    move: { client: beforeStart },
    cancel: { client: beforeStart, provider: { from: OPEN_STATUSES, when: [] } },
    join: { client: duringJoinWindow, provider: duringJoinWindow },
    propose: {
        provider: {
            from: OPEN_STATUSES,
            when: [
                [(a) => a.status === 'scheduled', 'proposal_pending'],
                [(a, now) => now < proposalsCloseAt(a.startAt), 'proposal_too_late'],
            ],
        },
    },
    end: { provider: { from: OPEN_STATUSES, when: [[(a) => a.providerJoined, 'not_joined']] } },
    markNoShow: {
        provider: {
            from: [...OPEN_STATUSES, 'completed'],
            when: [
                [(a) => !a.clientJoined, 'client_joined'],
                [(a) => a.completedBy !== 'provider' && !a.isRated, 'appointment_closed'],
                [(a, now) => now >= a.startAt + NO_SHOW_WAIT, 'no_show_too_early'],
                [(a, now) => now <= (a.completedAt ?? now) + NO_SHOW_WINDOW, 'no_show_too_late'],
            ],
        },
    },
    rate: {
        client: {
            from: [...OPEN_STATUSES, 'completed'],
            when: [
                [(a) => a.status === 'completed', 'not_completed'],
                [(a) => !a.isRated, 'already_rated'],
                [(a, now) => now <= (a.completedAt ?? now) + RATING_WINDOW, 'rating_too_late'],
            ],
        },
    },
} satisfies Record<string, Partial<Record<TRole, IPermission>>>;

export type TAppointmentAction = keyof typeof ACTIONS;

/** Why this person cannot do this now, or null if they can. */
export function obstacleTo(
    action: TAppointmentAction,
    appointment: IAppointmentState,
    by: TRole,
    now: number,
): TSchedulingRefusal | 'forbidden' | null {
    const permissions: Partial<Record<TRole, IPermission>> = ACTIONS[action];
    const permission = permissions[by];
    if (!permission) return 'forbidden';
    if (!permission.from.includes(appointment.status)) return 'appointment_closed';
    return permission.when.find(([holds]) => !holds(appointment, now))?.[1] ?? null;
}

export function can(action: TAppointmentAction, appointment: IAppointmentState, by: TRole, now: number): boolean {
    return obstacleTo(action, appointment, by, now) === null;
}

export function isOpen({ status }: { status: TAppointmentStatus }): boolean {
    return OPEN_STATUSES.some((open) => open === status);
}

/** An appointment from the API, in the integers that the rules take. */
export function stateOf(appointment: TAppointment): IAppointmentState {
    const { startAt, completedAt } = appointment;
    return { ...appointment, startAt: Date.parse(startAt), completedAt: completedAt ? Date.parse(completedAt) : null };
}
