import type { TMessage, TNewMessage, TThread } from '@leeward/core/messaging/schemas';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { type IPhotoUpload, usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { useUser } from '@/hooks/useUser';
import { i18n } from '@/i18n';
import { withLock } from '@/native/locks';
import { asApiError } from '@/services/apiError';
import { reportCrash } from '@/services/crashReports/crashReports';
import { statesCrisis } from '@/services/messages/crisisWording';
import { sendMessage } from '@/services/messages/messageService';
import { forgetUnsent, type IUnsentMessage, keepUnsent, readUnsent } from '@/services/messages/unsent';
import { serverNow } from '@/stores/clockStore';
import { openCrisisSheet } from '@/stores/crisisStore';
import { toast } from '@/stores/toastStore';

import { showSent } from './useMessages';

export type TSaying = Pick<TNewMessage, 'topic' | 'cardPhoto'> & { text: string };

export interface IOutgoing extends IUnsentMessage {
    isSending?: boolean;
    /** Why the server turned it down. */
    refusal?: string;
}

export interface IOutbox {
    /** Oldest first. */
    outgoing: IOutgoing[];
    photo: IPhotoUpload;
    send: (saying: TSaying) => void;
    retry: (message: IOutgoing) => void;
    discard: (message: IOutgoing) => void;
}

const OUTBOX = {
    queryKey: ['outbox'],
    queryFn: (): Promise<IOutgoing[]> => readUnsent().catch(() => []),
    networkMode: 'always',
    staleTime: 'static',
    meta: { isPersisted: false },
} as const;

function put(client: QueryClient, message: IOutgoing): void {
    client.setQueryData<IOutgoing[]>(OUTBOX.queryKey, (all = []) =>
        [...all.filter(({ body }) => body.id !== message.body.id), message].sort((a, b) => a.writtenAt - b.writtenAt),
    );
}

/** Says whether it was still there. */
function remove(client: QueryClient, id: string): boolean {
    const all = client.getQueryData<IOutgoing[]>(OUTBOX.queryKey) ?? [];
    const rest = all.filter(({ body }) => body.id !== id);
    client.setQueryData(OUTBOX.queryKey, rest);
    // One that stays on the disk is offered again after a restart, and cannot double.
    forgetUnsent(id).catch(() => undefined);
    return rest.length < all.length;
}

function offerCrisisLines(whoKnows: string): void {
    Keyboard.dismiss();
    openCrisisSheet(`${whoKnows} ${i18n.t('safety.notWatched')}`);
}

/** A message is confirmed by the reply or, if that was lost, by turning up in the thread. */
function confirm(client: QueryClient, { kind }: TThread, { id, isFlagged }: TMessage): void {
    if (remove(client, id) && isFlagged) offerCrisisLines(i18n.t(`messages.alerted.${kind}`));
}

/** A fault in the phone's own check must not keep a message from the server, which alone can raise an alert. */
async function seemsCrisis(text: string): Promise<boolean> {
    try {
        return await statesCrisis(text);
    } catch (error) {
        void reportCrash(error);
        return false;
    }
}

async function deliver(
    client: QueryClient,
    thread: TThread,
    { body, writtenAt }: IUnsentMessage,
    isFromClient: boolean,
): Promise<void> {
    await client.query(OUTBOX);
    put(client, { body, writtenAt, isSending: true });
    // The server reads the message too, but it may be slow or out of reach.
    const isCrisis = isFromClient && (await seemsCrisis(body.text));
    if (isCrisis) offerCrisisLines(i18n.t('messages.notAlerted.sending'));
    try {
        // One at a time, so that they arrive in the order written.
        const message = await withLock(`thread.${thread.id}`, () => sendMessage(body));
        showSent(client, message);
        confirm(client, thread, message);
        if (isCrisis && !message.isFlagged) offerCrisisLines(i18n.t('messages.notAlerted.sent'));
    } catch (cause) {
        const isStillUnsent = client
            .getQueryData<IOutgoing[]>(OUTBOX.queryKey)
            ?.some((each) => each.body.id === body.id);
        if (!isStillUnsent) return;
        const { isDefinite, message } = asApiError(cause);
        put(client, { body, writtenAt, refusal: isDefinite ? message : undefined });
        if (isCrisis) offerCrisisLines(i18n.t(`messages.notAlerted.${isDefinite ? 'refused' : 'unconfirmed'}`));
        else toast.error(i18n.t('messages.failed'));
    }
}

/** Of every thread. */
export function useOutgoing(): IOutgoing[] {
    return useQuery(OUTBOX).data ?? [];
}

/** A message is on the disk from the tap until the server has it. It is never sent again without being asked. */
export function useOutbox(thread: TThread, messages: TMessage[] = []): IOutbox {
    const client = useQueryClient();
    const isFromClient = useUser().role === 'client';
    const threadId = thread.id;
    const kept = useOutgoing().filter(({ body }) => body.threadId === threadId);
    const arrived = messages.find(({ id }) => kept.some(({ body }) => body.id === id));
    useEffect(() => {
        if (arrived) confirm(client, thread, arrived);
    }, [client, thread, arrived]);

    const photo = usePhotoUpload({
        onUploaded: async ({ id }) => showSent(client, await sendMessage({ threadId, id, uploadId: id })),
    });

    return {
        outgoing: kept.filter(({ body }) => !messages.some(({ id }) => id === body.id)),
        photo,
        send(saying) {
            const message = { body: { ...saying, threadId, id: randomUUID() }, writtenAt: serverNow() };
            keepUnsent(message).catch(() => toast.error(i18n.t('messages.notKept')));
            void deliver(client, thread, message, isFromClient);
        },
        retry: (message) => void deliver(client, thread, message, isFromClient),
        discard: ({ body }) => void remove(client, body.id),
    };
}
