import { INSTRUMENTS, RETAKE_INTERVAL } from '@leeward/core/assessments/instruments';
import { type TTopic } from '@leeward/core/assistant/topics';
import { type TAction } from '@leeward/core/messaging/actions';

import { findLatestResults } from '@/assessments/results';
import { type IAnswer, type IAsking, waysToAPerson } from '@/assistant/answer';

const COMMON_TOPICS: TTopic[] = ['next_appointment', 'refund', 'video', 'privacy'];
const OFFERS = COMMON_TOPICS.map((topic): TAction => ({ kind: 'ask', topic }));

export function crisis({ client, say }: IAsking): IAnswer {
    return {
        paragraphs: [say('crisis'), say(client.provider ? 'crisisToldProvider' : 'crisisToldClinic')],
        actions: [{ kind: 'getHelp' }],
    };
}

export async function questionnaires({ tx, client, say, spell }: IAsking): Promise<IAnswer> {
    const now = tx.clock.now();
    const results = await findLatestResults(tx, [client.id]);
    const schedule = INSTRUMENTS.map((instrument) => {
        const latest = results.find((result) => result.instrument === instrument);
        return { instrument, dueAt: latest ? latest.takenAt + RETAKE_INTERVAL : now };
    });
    return {
        paragraphs: schedule.map(({ instrument, dueAt }) =>
            say(dueAt <= now ? 'dueNow' : 'dueLater', { name: say(instrument), time: spell(dueAt) }),
        ),
        actions: schedule
            .filter(({ dueAt }) => dueAt <= now)
            .map(({ instrument }) => ({ kind: 'takeQuestionnaire', instrument })),
    };
}

export function privacy({ say }: IAsking): IAnswer {
    return {
        paragraphs: [say('whoSees'), say('whatIsShared')],
        actions: [{ kind: 'openPrivacyNotice' }, { kind: 'openProfile' }],
    };
}

export function deletion({ say }: IAsking): IAnswer {
    return { paragraphs: [say('deletion')], actions: [{ kind: 'openDeletion' }] };
}

export function human({ client, say }: IAsking): IAnswer {
    const provider = client.provider?.displayName;
    return {
        paragraphs: [provider === undefined ? say('reachClinic') : say('reachProvider', { provider })],
        actions: waysToAPerson(client),
    };
}

export function greeting({ say }: IAsking): IAnswer {
    return { paragraphs: [say('greeting')], actions: OFFERS };
}

export function thanks({ say }: IAsking): IAnswer {
    return { paragraphs: [say('thanks')], actions: [] };
}

export function unsure({ client, say }: IAsking): IAnswer {
    return { paragraphs: [say('unsure')], actions: [...OFFERS, ...waysToAPerson(client).slice(0, 1)] };
}
