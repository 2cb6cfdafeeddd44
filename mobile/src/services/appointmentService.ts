import { MAX_PAGE_SIZE } from '@leeward/core/api/lists';
import type { TActivity, TAppointment, TSlots } from '@leeward/core/scheduling/schemas';

import type { ICallOptions, TBody, TQuery, TResult } from './apiTypes';
import { allPages } from './http/allPages';
import { callApi } from './http/callApi';

export type TAppointmentFilter = Pick<TQuery<'listAppointments'>, 'from' | 'to' | 'clientId'>;
export type TBooking = TBody<'bookAppointment'>;
export type TMove = TBody<'moveAppointment'> & { id: string };
export type TCancellation = TBody<'cancelAppointment'> & { id: string };
export type TEarlierAlertChoice = TBody<'setEarlierAlert'> & { id: string };

export const fetchAppointments = (filter: TAppointmentFilter, options: ICallOptions): Promise<TAppointment[]> =>
    allPages((cursor) => callApi('listAppointments', { query: { ...filter, cursor, limit: MAX_PAGE_SIZE } }, options));

export const fetchAppointment = (id: string, options: ICallOptions): Promise<TAppointment> =>
    callApi('getAppointment', { params: { id } }, options);

export const fetchActivity = (id: string, options: ICallOptions): Promise<TActivity> =>
    callApi('getAppointmentActivity', { params: { id } }, options);

export const fetchCalendarFile = (id: string): Promise<string> => callApi('getCalendarFile', { params: { id } });

export const fetchSlots = (query: TQuery<'listSlots'>, options: ICallOptions): Promise<TSlots> =>
    callApi('listSlots', { query }, options);

export const fetchRepeatOffer = (id: string, options: ICallOptions): Promise<TResult<'getRepeatOffer'>> =>
    callApi('getRepeatOffer', { params: { id } }, options);

export const bookAppointment = (body: TBooking, options: ICallOptions): Promise<TAppointment> =>
    callApi('bookAppointment', { body }, options);

export const moveAppointment = ({ id, ...body }: TMove, options: ICallOptions): Promise<TAppointment> =>
    callApi('moveAppointment', { params: { id }, body }, options);

export const cancelAppointment = ({ id, ...body }: TCancellation, options: ICallOptions): Promise<TAppointment> =>
    callApi('cancelAppointment', { params: { id }, body }, options);

export const setEarlierAlert = ({ id, ...body }: TEarlierAlertChoice, options: ICallOptions): Promise<TAppointment> =>
    callApi('setEarlierAlert', { params: { id }, body }, options);
