/** How appointments turn out: cancelled by the provider, missed, refunded or rated. */

import type { TPayment } from '@leeward/core/payments/schemas';
import type { TAppointment, TRating } from '@leeward/core/scheduling/schemas';

import type { TBody } from '@/services/apiTypes';
import { callApi, type ICallOptions } from '@/services/http/callApi';

export interface IRefundRequest {
    id: string;
    reason: string;
}

export async function cancelAppointments(body: TBody<'cancelAppointments'>, options: ICallOptions): Promise<void> {
    await callApi('cancelAppointments', { body }, options);
}

export function markNoShow(id: string, options: ICallOptions): Promise<TAppointment> {
    return callApi('markNoShow', { params: { id } }, options);
}

export function refundCharge({ id, ...body }: IRefundRequest, options: ICallOptions): Promise<TPayment> {
    return callApi('refundCharge', { params: { id }, body }, options);
}

export function rateSession(body: TBody<'rateSession'>, options: ICallOptions): Promise<TRating> {
    return callApi('rateSession', { body }, options);
}
