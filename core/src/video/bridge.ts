/** What the app and the room page inside it say to each other, as JSON. */

import { z } from 'zod';

import { CLOSURES } from './policy';

export interface IPass {
    channel: string;
    token: string;
}

export interface IChoices {
    isMuted: boolean;
    isCameraOn: boolean;
    /** No video in either direction. */
    isAudioOnly: boolean;
}

/** In points, from the room's top left corner. */
export interface IFrame {
    left: number;
    top: number;
    width: number;
    height: number;
}

export type TRoomCommand =
    | { type: 'choose'; choices: Partial<IChoices> }
    | { type: 'flipCamera' }
    | { type: 'placePreview'; frame: IFrame }
    | { type: 'join'; pass: IPass }
    | { type: 'leave' };

const phase = z.enum([
    'entering',
    'waiting',
    'participantJoined',
    'connected',
    'participantAway',
    'reconnecting',
    'stalled',
]);

const devices = z.object({
    obstacle: z.enum(['denied', 'noMicrophone']).nullable(),
    isMuted: z.boolean(),
    isAudioOnly: z.boolean(),
    camera: z.enum(['on', 'off', 'unavailable']),
    canFlip: z.boolean(),
});

const participant = z.object({
    isMuted: z.boolean(),
    isCameraOn: z.boolean(),
    isAudioOnly: z.boolean(),
    /** Their picture fills the room. */
    isShown: z.boolean(),
});

export const roomEventSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('devices'), devices }),
    z.object({ type: z.literal('level'), level: z.int() }),
    z.object({ type: phase }),
    z.object({ type: z.literal('participantChanged'), participant: participant.nullable() }),
    z.object({ type: z.literal('quality'), isWeak: z.boolean() }),
    z.object({ type: z.literal('closed'), closure: z.enum(CLOSURES) }),
]);

export type TPhase = z.infer<typeof phase>;
export type TDevices = z.infer<typeof devices>;
export type TParticipant = z.infer<typeof participant>;
export type TRoomEvent = z.infer<typeof roomEventSchema>;
