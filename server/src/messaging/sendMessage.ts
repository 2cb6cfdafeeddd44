import { randomUUID } from 'node:crypto';

import { type TRole } from '@leeward/core/accounts/schemas';
import { hasCrisisWording } from '@leeward/core/assistant/crisis';
import { ASSISTANT_ID, type TMessage, type TNewMessage } from '@leeward/core/messaging/schemas';
import { type TLanguage } from '@leeward/core/text/languages';
import { DAY } from '@leeward/core/time/units';
import { and, eq, sql } from 'drizzle-orm';

import { answerTo } from '@/assistant/answerTo';
import { findAssignedProvider } from '@/charts/assignedProvider';
import { publishNews } from '@/notifications/news';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { languageOf } from '@/platform/http/language';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { raiseFlag } from '@/safety/raiseFlag';
import { attachUpload } from '@/uploads/attach';

import { holdThread, type IParticipant, isOpen, type IThreadRecord, participantIn, readThread } from './access';
import { announceThread } from './announceThread';
import { appendMessage } from './appendMessage';
import { presentMessage, threadCipher } from './content';
import { messages, type TThreadRow } from './tables';
import { queueUnreadNotice } from './unread';

interface ISender extends IParticipant {
    language: TLanguage;
}

const messageById = prepared('message', (db) =>
    db
        .select()
        .from(messages)
        .where(and(eq(messages.id, sql.placeholder('id')), eq(messages.threadId, sql.placeholder('threadId')))),
);

async function findSent(
    context: IContext,
    sender: IParticipant,
    thread: TThreadRow,
    id: string,
): Promise<TMessage | undefined> {
    const [row] = await messageById(context.db).execute({ id, threadId: thread.id });
    if (row && row.senderId !== sender.id) throw new Refusal('not_found');
    return row && presentMessage(row, await threadCipher(context, thread));
}

/** A run of unread messages gets one e-mail or SMS. A message after a day of silence starts another run. */
function tellReader(tx: ITransaction, before: IThreadRecord, after: TThreadRow, reader: TRole): void {
    const readerId = participantIn(before, reader);
    if (readerId) publishNews(tx, readerId, 'message', before.id);
    const isAfterSilence = tx.clock.now() - (before.lastSentAt ?? 0) >= DAY;
    if (after[`${reader}Unread`] === 1 || isAfterSilence) queueUnreadNotice(tx, after, reader);
}

/** The message commits together with its safety flag and the assistant's answer. `thread` must be held. */
export async function postMessage(
    tx: ITransaction,
    sender: ISender,
    thread: IThreadRecord,
    { id = randomUUID(), ...said }: Omit<TNewMessage, 'threadId'>,
): Promise<TMessage> {
    const { clientId, kind } = thread;
    const { text, uploadId } = said;
    const isFromClient = sender.role === 'client';
    if (!isOpen(thread)) throw new Refusal('thread_closed');
    if (uploadId && kind !== 'assistant') throw new Refusal('photo_not_accepted');
    if (uploadId) await attachUpload(tx, clientId, uploadId, 'message');

    const isFlagged = isFromClient && text !== undefined && hasCrisisWording(text);
    if (isFlagged) await raiseFlag(tx, { clientId, cause: kind === 'assistant' ? 'assistant' : 'message' });

    const cipher = await threadCipher(tx, thread);
    const providerName = isFromClient ? undefined : (await findAssignedProvider(tx, clientId))?.displayName;
    const draft = { id, author: sender.role, senderId: sender.id, text, uploadId, providerName, isFlagged };
    const { message, after } = await appendMessage(tx, thread, draft, cipher);

    if (kind === 'assistant') {
        const answer = await answerTo(tx, sender, { ...said, isFlagged });
        await appendMessage(tx, thread, { ...answer, id: randomUUID(), author: kind, senderId: ASSISTANT_ID }, cipher);
    } else {
        tellReader(tx, thread, after, isFromClient ? 'provider' : 'client');
    }
    announceThread(tx, thread);
    return message;
}

export async function sendMessage(call: TCall<'sendMessage'>): Promise<TMessage> {
    const { threadId, id, ...said } = call.body;
    const sender = { ...call.caller, language: languageOf(call.request, call.caller.language) };

    let message: TMessage | undefined;
    const operationId = await call.once(async (tx, newId) => {
        const thread = await holdThread(tx, sender, threadId);
        call.audit.clientIds.add(thread.clientId);
        if (id) message = await findSent(tx, sender, thread, id);
        message ??= await postMessage(tx, sender, thread, { ...said, id: id ?? newId });
    });

    message ??= await findSent(call, sender, await readThread(call, sender, threadId), id ?? operationId);
    if (!message) throw new Refusal('not_found');
    return message;
}
