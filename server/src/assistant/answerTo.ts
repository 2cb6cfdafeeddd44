/** The care assistant: rules that choose a topic, and answer it from the client's own record. */
import { topicOf } from '@leeward/core/assistant/topicOf';
import { type TTopic } from '@leeward/core/assistant/topics';
import { type TAction } from '@leeward/core/messaging/actions';
import { type TNewMessage } from '@leeward/core/messaging/schemas';
import { type TLanguage } from '@leeward/core/text/languages';

import { readUser } from '@/accounts/readUser';
import { createCatalogue } from '@/platform/catalogue';
import { spellInstant } from '@/platform/spellInstant';
import { type ITransaction } from '@/platform/transaction';

import { type IAnswer, type IAsking, type TAnswerer } from './answer';
import { book, cancel, move, nextAppointment, video } from './answers/appointments';
import { crisis, deletion, greeting, human, privacy, questionnaires, thanks, unsure } from './answers/care';
import { fileCard, insurance, offerToFile } from './answers/insurance';
import { card, price, refund } from './answers/money';
import { en } from './text/en';
import { es } from './text/es';

type TQuestion = Pick<TNewMessage, 'text' | 'uploadId' | 'topic' | 'cardPhoto'> & { isFlagged: boolean };

const sentences = createCatalogue({ en, es });

const ANSWERERS: Record<TTopic, TAnswerer> = {
    next_appointment: nextAppointment,
    book,
    move,
    cancel,
    price,
    refund,
    card,
    insurance,
    questionnaires,
    video,
    privacy,
    deletion,
    human,
    greeting,
    thanks,
};

function respond(asking: IAsking, question: TQuestion): IAnswer | Promise<IAnswer> {
    if (question.isFlagged) return crisis(asking);
    if (question.uploadId) return offerToFile(asking, question.uploadId);
    if (question.cardPhoto) return fileCard(asking, question.cardPhoto);
    const topic = question.topic ?? topicOf(question.text ?? '');
    return topic ? ANSWERERS[topic](asking) : unsure(asking);
}

export async function answerTo(
    tx: ITransaction,
    { id, language }: { id: string; language: TLanguage },
    question: TQuestion,
): Promise<{ text: string; actions: TAction[] }> {
    const client = await readUser(tx, id);
    const asking: IAsking = {
        tx,
        client,
        say: (sentence, values) => sentences(language, sentence, values),
        spell: (instant) => spellInstant(instant, { language, timeZone: client.timeZone }),
    };
    const { paragraphs, actions } = await respond(asking, question);
    return { text: paragraphs.filter(Boolean).join('\n\n'), actions };
}
