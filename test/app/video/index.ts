/** A video room with no camera and no network. Jest uses it, and so does a build with LEEWARD_VIDEO_PORT=test/app/video. */

import type { IChoices, IPass } from '@leeward/core/video/bridge';
import { useEffect, useImperativeHandle } from 'react';

import type { IVideoRoom, IVideoRoomProps, TVideoEvent } from '@/ports/video';

interface IFakeRoom {
    choices: IChoices | null;
    pass: IPass | null;
    flips: number;
}

const UNUSED: IFakeRoom = { choices: null, pass: null, flips: 0 };

let listener: IVideoRoomProps['onEvent'] | undefined;

/** What the room on screen has been told, and the events that a test can have it emit. */
export const video = {
    ...UNUSED,
    isDrawn: (): boolean => listener !== undefined,
    emit: (event: TVideoEvent): void => listener?.(event),
    admitOther(): void {
        const participant = { isMuted: false, isCameraOn: true, isAudioOnly: false, isShown: true };
        video.emit({ type: 'participantJoined' });
        video.emit({ type: 'connected' });
        video.emit({ type: 'participantChanged', participant });
    },
};

function choose(choices: Partial<IChoices>): void {
    video.choices = { isMuted: false, isCameraOn: true, isAudioOnly: false, ...video.choices, ...choices };
    const { isMuted, isCameraOn, isAudioOnly } = video.choices;
    const camera = isCameraOn && !isAudioOnly ? 'on' : 'off';
    video.emit({
        type: 'devices',
        devices: { obstacle: null, isMuted, isAudioOnly, camera, canFlip: camera === 'on' },
    });
}

const room: IVideoRoom = {
    open: choose,
    join(pass) {
        video.pass = pass;
        video.emit({ type: 'waiting' });
    },
    leave() {
        video.pass = null;
        video.emit({ type: 'closed', closure: 'left' });
    },
    mute: (isMuted) => choose({ isMuted }),
    setCamera: (isCameraOn) => choose({ isCameraOn, isAudioOnly: false }),
    flipCamera() {
        video.flips += 1;
    },
    setAudioOnly: (isAudioOnly) => choose({ isAudioOnly }),
    placePreview: () => undefined,
};

export function VideoRoom({ ref, onEvent }: IVideoRoomProps): null {
    useImperativeHandle(ref, () => ({ ...room }), []);
    useEffect(() => {
        Object.assign(video, UNUSED);
        listener = onEvent;
        onEvent({ type: 'ready' });
        return () => {
            listener = undefined;
        };
    }, [onEvent]);
    return null;
}
