import { normalise } from './reading/normalise';
import { finder } from './reading/patterns';
import { TOPICS, type TTopic } from './topics';
import { BOOK, CANCELLING, MOVE, NEXT_APPOINTMENT } from './topics/appointments';
import { DELETION, GREETING, HUMAN, PRIVACY, QUESTIONNAIRES, THANKS, VIDEO } from './topics/care';
import { type TCues, WEIGHTS } from './topics/cues';
import { CARD, INSURANCE, PRICE, REFUND } from './topics/money';
import { mendSpelling } from './topics/spelling';

const CUES: Record<TTopic, TCues> = {
    next_appointment: NEXT_APPOINTMENT,
    book: BOOK,
    move: MOVE,
    cancel: CANCELLING,
    price: PRICE,
    refund: REFUND,
    card: CARD,
    insurance: INSURANCE,
    questionnaires: QUESTIONNAIRES,
    video: VIDEO,
    privacy: PRIVACY,
    deletion: DELETION,
    human: HUMAN,
    greeting: GREETING,
    thanks: THANKS,
};

function scorer(cues: TCues): (wording: string) => number {
    const tests = WEIGHTS.flatMap(([kind, weight]) => {
        const phrases = cues[kind];
        return phrases ? [{ isIn: finder(phrases), weight }] : [];
    });
    return (wording) => tests.reduce((score, { isIn, weight }) => score + (isIn(wording) ? weight : 0), 0);
}

const SCORERS = TOPICS.map((topic) => ({ topic, scoreOf: scorer(CUES[topic]) }));

/** What a message to the care assistant is about, or null when no one topic stands out. */
export function topicOf(text: string): TTopic | null {
    const wording = mendSpelling(normalise(text));
    const scores = SCORERS.map(({ topic, scoreOf }) => ({ topic, score: scoreOf(wording) }));
    const [best, second] = scores.sort((a, b) => b.score - a.score);
    return best && second && best.score > second.score ? best.topic : null;
}
