import { freeUntil, joinOpensAt, proposalsCloseAt } from '@leeward/core/scheduling/deadlines';
import { NO_SHOW_WAIT, sessionAt } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { can, stateOf, type TAppointmentAction } from '@leeward/core/scheduling/states';

import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';

interface IAppointmentClock {
    now: number;
    /** Whether the signed-in user may do this now. */
    can: (action: TAppointmentAction) => boolean;
}

/** Draws the caller again at the first instant on the other side of each of an appointment's deadlines. */
export function useAppointmentClock(appointment: TAppointment): IAppointmentClock {
    const { role } = useUser();
    const state = stateOf(appointment);
    const { start, end } = sessionAt(state.startAt, state.type);
    const now = useNow({
        wakeAt: [
            freeUntil(start) + 1,
            proposalsCloseAt(start),
            joinOpensAt(start),
            start,
            start + NO_SHOW_WAIT,
            end + 1,
        ],
    });
    return { now, can: (action) => can(action, state, role, now) };
}
