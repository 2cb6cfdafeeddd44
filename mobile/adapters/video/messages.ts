import { roomEventSchema, type TRoomCommand } from '@leeward/core/video/bridge';
import { ROOM_PATH } from '@leeward/core/video/policy';
import { readMessage } from '@leeward/core/video/readMessage';

import { apiUrl } from '@/config/settings';
import type { IVideoRoom, IVideoRoomProps } from '@/ports/video';

export const roomUrl = (): string => apiUrl(ROOM_PATH);

export function roomThrough(post: (text: string) => void): IVideoRoom {
    const send = (command: TRoomCommand): void => post(JSON.stringify(command));
    return {
        open: (choices) => send({ type: 'choose', choices }),
        join: (pass) => send({ type: 'join', pass }),
        leave: () => send({ type: 'leave' }),
        mute: (isMuted) => send({ type: 'choose', choices: { isMuted } }),
        setCamera: (isCameraOn) => send({ type: 'choose', choices: { isCameraOn, isAudioOnly: false } }),
        flipCamera: () => send({ type: 'flipCamera' }),
        setAudioOnly: (isAudioOnly) => send({ type: 'choose', choices: { isAudioOnly } }),
        placePreview: (frame) => send({ type: 'placePreview', frame }),
    };
}

/** Passes on a well-formed event from our own origin, and nothing else. `sender` is an origin or a page's address. */
export function hearRoom(sender: string, text: unknown, onEvent: IVideoRoomProps['onEvent']): void {
    const isOurs = `${sender}/`.startsWith(`${new URL(roomUrl()).origin}/`);
    const event = isOurs ? readMessage(roomEventSchema, String(text)) : undefined;
    if (event) onEvent(event);
}
