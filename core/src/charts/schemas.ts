import { z } from 'zod';

import { personSchema } from '../accounts/schemas';
import { instant } from '../api/fields';
import { resultSchema } from '../assessments/schemas';
import { intakeSchema } from '../intake/schemas';
import { chartFlagSchema } from '../safety/schemas';
import { ratingSchema } from '../scheduling/schemas';
import { LANGUAGES } from '../text/languages';

export const clientSummarySchema = personSchema.extend({
    /** The last result of each questionnaire. */
    scores: z.array(resultSchema.pick({ instrument: true, score: true, band: true, takenAt: true })),
});

export const chartSchema = z
    .object({
        client: personSchema.extend({ timeZone: z.string(), language: z.enum(LANGUAGES), createdAt: instant }),
        intake: intakeSchema,
        /** Each of these lists is newest first. */
        flags: z.array(chartFlagSchema),
        results: z.array(resultSchema),
        /** Of the caller's own sessions. What a client told an earlier provider stays with that provider. */
        ratings: z.array(ratingSchema.extend({ sessionStartAt: instant })),
    })
    .meta({ id: 'ClientChart' });

export type TClientSummary = z.infer<typeof clientSummarySchema>;
export type TChart = z.infer<typeof chartSchema>;
