import type { TPayment } from '@leeward/core/payments/schemas';
import type { TAppointment, TRating } from '@leeward/core/scheduling/schemas';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import type { TBody } from '@/services/apiTypes';
import {
    cancelAppointments,
    type IRefundRequest,
    markNoShow,
    rateSession,
    refundCharge,
} from '@/services/outcomeService';

import { useKeepAppointment } from './useAppointments';

const invalidates = ['appointments', 'availability'];

export function useCancelAppointments(): IApiMutation<TBody<'cancelAppointments'>, void> {
    return useApiMutation({ mutationFn: cancelAppointments, invalidates });
}

export function useMarkNoShow(): IApiMutation<string, TAppointment> {
    return useApiMutation({ mutationFn: markNoShow, invalidates, onSuccess: useKeepAppointment() });
}

export function useRefundCharge(): IApiMutation<IRefundRequest, TPayment> {
    return useApiMutation({ mutationFn: refundCharge, invalidates: ['appointments'] });
}

export function useRateSession(appointment: TAppointment): IApiMutation<TBody<'rateSession'>, TRating> {
    const keep = useKeepAppointment();
    return useApiMutation({
        mutationFn: rateSession,
        invalidates: ['appointments'],
        onSuccess: () => keep({ ...appointment, isRated: true }),
    });
}
