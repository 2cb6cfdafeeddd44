import type { IChoices, IPass, TDevices, TParticipant, TPhase } from '@leeward/core/video/bridge';
import type { TClosure } from '@leeward/core/video/policy';

import type { TVideoEvent } from '@/ports/video';

export type TObstacle = NonNullable<TDevices['obstacle']> | 'untrusted' | 'unreachable';

export interface IRoomState {
    /** Rises whenever the room has to be drawn afresh. */
    attempt: number;
    page: 'none' | 'loading' | 'ready';
    /** The app left view before Join, so the room was put away, and the camera and microphone with it. */
    isPutAway: boolean;
    obstacle: TObstacle | null;
    /** As the room last reported them, so that a control never shows what is not so. */
    devices: TDevices;
    isCapturing: boolean;
    level: number;
    /** From Join onwards. */
    pass: IPass | null;
    phase: TPhase;
    other: TParticipant | null;
    hasMet: boolean;
    isWeak: boolean;
    closure: TClosure | null;
}

export type TRoomAction =
    TVideoEvent | { type: 'permitted' | 'denied' | 'retry' | 'hidden' | 'shown' } | { type: 'admitted'; pass: IPass };

export const FIRST_STATE: IRoomState = {
    attempt: 0,
    page: 'none',
    isPutAway: false,
    obstacle: null,
    devices: { obstacle: null, isMuted: false, isAudioOnly: false, camera: 'on', canFlip: false },
    isCapturing: false,
    level: 0,
    pass: null,
    phase: 'entering',
    other: null,
    hasMet: false,
    isWeak: false,
    closure: null,
};

/** A room that is drawn afresh must never unmute anyone, or show someone who was not being shown. */
export function choicesOf({ devices, pass }: IRoomState): IChoices {
    const { isMuted, isAudioOnly, camera } = devices;
    return pass
        ? { isMuted, isAudioOnly, isCameraOn: camera === 'on' }
        : { isMuted, isAudioOnly: false, isCameraOn: camera !== 'off' };
}

/** A call goes on in the new room. After a closure, it starts from the check before joining. */
function afresh({ attempt, devices, pass, hasMet, closure }: IRoomState): IRoomState {
    const state = { ...FIRST_STATE, attempt: attempt + 1, devices };
    return pass && !closure ? { ...state, pass, hasMet, phase: 'reconnecting' } : state;
}

export function advance(state: IRoomState, action: TRoomAction): IRoomState {
    if (state.closure && action.type !== 'retry') return action.type === 'lost' ? { ...state, page: 'none' } : state;

    switch (action.type) {
        case 'retry':
        case 'lost':
            return afresh(state);
        case 'hidden':
            return state.pass || !state.isCapturing
                ? state
                : { ...state, page: 'none', isPutAway: true, isCapturing: false };
        case 'shown':
            return state.isPutAway ? afresh(state) : state;
        case 'permitted':
            return { ...state, page: 'loading' };
        case 'denied':
            return { ...state, obstacle: 'denied' };
        case 'ready':
            return { ...state, page: 'ready' };
        case 'failed':
            return {
                ...state,
                page: 'none',
                isCapturing: false,
                obstacle: action.isUntrusted ? 'untrusted' : 'unreachable',
            };
        case 'devices': {
            const { obstacle } = action.devices;
            return { ...state, devices: action.devices, obstacle, isCapturing: obstacle === null };
        }
        case 'level':
            return { ...state, level: action.level };
        case 'admitted':
            return { ...state, pass: action.pass };
        case 'participantChanged':
            return { ...state, other: action.participant };
        case 'quality':
            return { ...state, isWeak: action.isWeak };
        case 'closed':
            return { ...state, closure: action.closure };
        default:
            return { ...state, phase: action.type, hasMet: state.hasMet || action.type === 'participantJoined' };
    }
}
