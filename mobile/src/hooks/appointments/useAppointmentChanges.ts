import type { TAppointment } from '@leeward/core/scheduling/schemas';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import type { ICallOptions } from '@/services/apiTypes';
import {
    bookAppointment,
    cancelAppointment,
    moveAppointment,
    setEarlierAlert,
    type TBooking,
    type TCancellation,
    type TEarlierAlertChoice,
    type TMove,
} from '@/services/appointmentService';

import { useKeepAppointment } from './useAppointments';

type TChange<TVariables> = IApiMutation<TVariables, TAppointment>;

function useChange<TVariables>(
    mutationFn: (variables: TVariables, options: ICallOptions) => Promise<TAppointment>,
    invalidates = ['appointments', 'slots', 'billing'],
): TChange<TVariables> {
    return useApiMutation({ mutationFn, invalidates, onSuccess: useKeepAppointment() });
}

export const useBookAppointment = (): TChange<TBooking> => useChange(bookAppointment);

export const useMoveAppointment = (): TChange<TMove> => useChange(moveAppointment);

export const useCancelAppointment = (): TChange<TCancellation> => useChange(cancelAppointment);

export const useSetEarlierAlert = (): TChange<TEarlierAlertChoice> => useChange(setEarlierAlert, ['appointments']);
