import { randomUUID } from 'node:crypto';

import { INSTRUMENTS, RETAKE_INTERVAL, type TInstrument } from '@leeward/core/assessments/instruments';
import { DAY, MINUTE } from '@leeward/core/time/units';
import { hasBaseline } from '@leeward/server/assessments/results';
import { addResult } from '@leeward/server/assessments/submitAssessment';
import { inTransaction } from '@leeward/server/platform/transaction';

import { SAMPLE_ZONE, type TSampleIds } from './people';
import { type IStage } from './stage';

/** Sittings four weeks apart, oldest first, with a digit for each answer. The last was this long `ago`. */
interface ICourse {
    sittings: string[];
    ago: number;
}

const COURSES: [keyof TSampleIds, Record<TInstrument, ICourse>][] = [
    // Steadily better, with the mood questionnaire due.
    [
        'sam',
        {
            PHQ9: { sittings: ['333323220', '233312220', '222311220'], ago: RETAKE_INTERVAL },
            GAD7: { sittings: ['3332122', '2232121', '2122021', '1121011'], ago: 14 * DAY },
        },
    ],
    // A setback, whose last answer raises a flag.
    [
        'jordan',
        {
            PHQ9: { sittings: ['222212210', '122211200', '222211200', '332312201'], ago: 20 * MINUTE },
            GAD7: { sittings: ['1122121', '1112120', '1112120', '2112120'], ago: 18 * MINUTE },
        },
    ],
    [
        'priya',
        {
            PHQ9: { sittings: ['113311200', '112310100', '012210100', '001210000'], ago: 9 * DAY },
            GAD7: { sittings: ['2222131', '2122030', '1111020', '1011020'], ago: 9 * DAY },
        },
    ],
    [
        'alex',
        {
            PHQ9: { sittings: ['111102200', '111102200', '011101200'], ago: 20 * DAY },
            GAD7: { sittings: ['3332213', '3322212', '2221111'], ago: 20 * DAY },
        },
    ],
];

async function follow(stage: IStage, id: string, instrument: TInstrument, { sittings, ago }: ICourse): Promise<void> {
    for (const [index, digits] of sittings.entries()) {
        const takenAt = stage.now - ago - (sittings.length - 1 - index) * RETAKE_INTERVAL;
        const result = { id: randomUUID(), instrument, answers: Array.from(digits, Number) };
        await stage.at(takenAt, () =>
            inTransaction(stage.context, (tx) => addResult(tx, { id, timeZone: SAMPLE_ZONE }, result)),
        );
    }
}

export async function topUpAssessments(stage: IStage): Promise<void> {
    for (const [name, courses] of COURSES) {
        const clientId = stage.people[name];
        if (await hasBaseline(stage.context, clientId)) continue;
        for (const instrument of INSTRUMENTS) await follow(stage, clientId, instrument, courses[instrument]);
    }
}
