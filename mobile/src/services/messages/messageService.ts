import type { IPage } from '@leeward/core/api/lists';
import type { TMessage, TNewMessage, TNextHours, TThread } from '@leeward/core/messaging/schemas';

import { allPages } from '@/services/http/allPages';
import { callApi, type ICallOptions } from '@/services/http/callApi';

const PAGE_SIZE = 50;

export const fetchThreads = (options: ICallOptions): Promise<TThread[]> =>
    allPages((cursor) => callApi('listThreads', { query: { cursor } }, options));

export const fetchMessages = (
    threadId: string,
    cursor: string | null,
    options: ICallOptions,
): Promise<IPage<TMessage>> =>
    callApi('listMessages', { query: { threadId, cursor: cursor ?? undefined, limit: PAGE_SIZE } }, options);

export const sendMessage = (body: TNewMessage): Promise<TMessage> => callApi('sendMessage', { body });

export const markThreadRead = (id: string, sequence: number): Promise<undefined> =>
    callApi('markThreadRead', { params: { id }, body: { sequence } });

export const fetchNextHours = (options: ICallOptions): Promise<TNextHours> => callApi('getNextHours', {}, options);
