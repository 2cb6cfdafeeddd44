import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { IPass } from '@leeward/core/video/bridge';

import type { TResult } from '@/services/apiTypes';
import { callApi, type ICallOptions } from '@/services/http/callApi';

export async function joinSession({ id, videoChannel }: TAppointment, options: ICallOptions): Promise<IPass> {
    const { token } = await callApi('joinSession', { params: { id } }, options);
    return { channel: videoChannel, token };
}

export function fetchCall(id: string, options: ICallOptions): Promise<TResult<'getCall'>> {
    return callApi('getCall', { params: { id } }, options);
}

export function endSession(id: string, options: ICallOptions): Promise<TAppointment> {
    return callApi('endSession', { params: { id } }, options);
}
