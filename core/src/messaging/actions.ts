import { z } from 'zod';

import { id } from '../api/fields';
import { INSTRUMENTS } from '../assessments/instruments';
import { TOPICS } from '../assistant/topics';
import { CARD_SIDES } from '../intake/schemas';

const APPOINTMENT_ACTIONS = ['openAppointment', 'reviewCancelling', 'reschedule'] as const;
const PLAIN_ACTIONS = [
    'book',
    'openPayments',
    'openInsurance',
    'openPrivacyNotice',
    'openProfile',
    'openDeletion',
    'messageProvider',
    'callClinic',
    'addPhoto',
    'getHelp',
] as const;

export const topic = z.enum(TOPICS);
export const cardPhotoSchema = z.object({ side: z.enum(CARD_SIDES), uploadId: id });

/** A button under one of the assistant's answers. The app words it, and knows what it opens. */
export const actionSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(PLAIN_ACTIONS) }),
    z.object({ kind: z.enum(APPOINTMENT_ACTIONS), id }),
    z.object({ kind: z.literal('takeQuestionnaire'), instrument: z.enum(INSTRUMENTS) }),
    z.object({ kind: z.literal('ask'), topic }),
    cardPhotoSchema.extend({ kind: z.literal('fileCard') }),
]);

export type TAction = z.infer<typeof actionSchema>;
export type TCardPhoto = z.infer<typeof cardPhotoSchema>;
