import { z } from 'zod';

import { SLOT_STEP_MINUTES } from './policy';
import { calendarDate } from '../api/fields';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time/units';

export const MAX_BLOCKS_PER_DAY = 24;
const MAX_EXCEPTIONS = 750;

const minuteOfDay = z.int().min(0).max(MINUTES_PER_DAY).multipleOf(SLOT_STEP_MINUTES, 'quarterHour');

export const blockSchema = z
    .object({ startMinute: minuteOfDay, endMinute: minuteOfDay })
    .refine((block) => block.startMinute < block.endMinute, { error: 'blockOrder', path: ['endMinute'] });

const weeklyBlockSchema = blockSchema.safeExtend({
    weekday: z
        .int()
        .min(0)
        .max(DAYS_PER_WEEK - 1),
});

const exceptionSchema = z
    .object({
        date: calendarDate,
        unavailable: z.boolean(),
        blocks: z.array(blockSchema).max(MAX_BLOCKS_PER_DAY).optional(),
    })
    .refine(({ unavailable, blocks }) => unavailable || blocks !== undefined, {
        error: 'otherHours',
        path: ['blocks'],
    });

/** A provider's hours, on their own wall clock. An exception is a day off, or replaces that date's blocks. */
export const hoursSchema = z.object({
    blocks: z.array(weeklyBlockSchema).max(MAX_BLOCKS_PER_DAY * DAYS_PER_WEEK),
    exceptions: z
        .array(exceptionSchema)
        .max(MAX_EXCEPTIONS)
        .refine((all) => new Set(all.map(({ date }) => date)).size === all.length, 'repeatedDate'),
});

export type TBlock = z.infer<typeof blockSchema>;
export type TWeeklyBlock = z.infer<typeof weeklyBlockSchema>;
export type THours = z.infer<typeof hoursSchema>;

export const NO_HOURS: THours = { blocks: [], exceptions: [] };

export const AROUND_THE_CLOCK: THours = {
    blocks: Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => ({
        weekday,
        startMinute: 0,
        endMinute: MINUTES_PER_DAY,
    })),
    exceptions: [],
};
