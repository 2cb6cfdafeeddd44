import type { IChoices, IFrame, IPass, TRoomEvent } from '@leeward/core/video/bridge';
import type { Ref } from 'react';

export interface IVideoRoom {
    /** Starts the microphone and the preview. Nothing leaves the phone before `join`. */
    open: (choices: IChoices) => void;
    join: (pass: IPass) => void;
    leave: () => void;
    mute: (isMuted: boolean) => void;
    setCamera: (isOn: boolean) => void;
    flipCamera: () => void;
    setAudioOnly: (isAudioOnly: boolean) => void;
    placePreview: (frame: IFrame) => void;
}

/** The room takes commands once it is `ready`. It is `lost` when the system ends it, and another must be drawn. */
export type TVideoEvent = TRoomEvent | { type: 'failed'; isUntrusted: boolean } | { type: 'lost' };

/** Of `VideoRoom`, which fills its parent and shows the two pictures on a clear ground. */
export interface IVideoRoomProps {
    ref: Ref<IVideoRoom>;
    onEvent: (event: TVideoEvent) => void;
}
