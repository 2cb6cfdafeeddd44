/** The instants that follow from an appointment's start. */

import {
    COMPLETION_GRACE,
    FREE_CHANGE_NOTICE,
    JOIN_LEAD,
    PROPOSAL_CUTOFF,
    sessionAt,
    type TAppointmentType,
} from './policy';

/** The last instant at which cancelling or moving is still free. */
export function freeUntil(startAt: number): number {
    return startAt - FREE_CHANGE_NOTICE;
}

export function joinOpensAt(startAt: number): number {
    return startAt - JOIN_LEAD;
}

export function completesAt(startAt: number, type: TAppointmentType): number {
    return sessionAt(startAt, type).end + COMPLETION_GRACE;
}

export function proposalsCloseAt(startAt: number): number {
    return startAt - PROPOSAL_CUTOFF;
}

export function proposalExpiresAt(startAt: number, proposedStartAt: number): number {
    return Math.min(proposalsCloseAt(startAt), proposedStartAt);
}
