import { type TMessage, type TNewMessage, type TThreadKind } from '@leeward/core/messaging/schemas';
import { only } from '@leeward/server/platform/database/queries';

import { type TApi } from './api';

export async function threadIdOf(client: TApi, kind: TThreadKind = 'provider'): Promise<string> {
    return only((await client.listThreads()).items.filter((thread) => thread.kind === kind)).id;
}

/** Newest first. */
export async function messagesIn(reader: TApi, threadId: string): Promise<TMessage[]> {
    return (await reader.listMessages({ query: { threadId } })).items;
}

/** Returns the assistant's answer. */
export async function ask(client: TApi, question: string | Omit<TNewMessage, 'threadId'>): Promise<TMessage> {
    const threadId = await threadIdOf(client, 'assistant');
    await client.sendMessage({ body: { threadId, ...(typeof question === 'string' ? { text: question } : question) } });
    return only(await messagesIn(client, threadId));
}
