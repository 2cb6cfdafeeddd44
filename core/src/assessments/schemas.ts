import { z } from 'zod';

import { BANDS, INSTRUMENTS, MAX_ANSWER, SCALES } from './instruments';
import { id, instant } from '../api/fields';

export const answer = z.int('answer').min(0, 'answer').max(MAX_ANSWER, 'answer');

export const submissionSchema = z
    .object({
        instrument: z.enum(INSTRUMENTS),
        answers: z.array(answer),
        /** Made by the app when the questionnaire is begun. A flag already raised under it is not raised again. */
        sittingId: id.optional(),
    })
    .refine(({ instrument, answers }) => answers.length === SCALES[instrument].itemCount, {
        error: 'answerCount',
        path: ['answers'],
    });

export const resultSchema = z
    .object({
        id,
        clientId: id,
        instrument: z.enum(INSTRUMENTS),
        answers: z.array(answer),
        score: z.int(),
        band: z.enum(BANDS),
        /** PHQ-9 item 9 is above 0. */
        crisis: z.boolean(),
        takenAt: instant,
        /** When this questionnaire is next due. */
        dueAt: instant,
    })
    .meta({ id: 'AssessmentResult' });

export type TSubmission = z.infer<typeof submissionSchema>;
export type TAssessmentResult = z.infer<typeof resultSchema>;
