import type { IPass } from '@leeward/core/video/bridge';
import { STALLED_AFTER } from '@leeward/core/video/policy';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { askForCallPermissions, hasCallPermissions } from '@/native/callPermissions';
import { isAppVisible, onVisibilityChange } from '@/native/visibility';
import type { IVideoRoom } from '@/ports/video';

import { advance, choicesOf, FIRST_STATE, type IRoomState, type TRoomAction } from './roomState';

export interface IRoom extends IRoomState {
    /** Once the room takes commands. */
    port: IVideoRoom | null;
    dispatch: (action: TRoomAction) => void;
    retry: () => void;
    enter: (pass: IPass) => void;
}

/** Takes a room from the permissions to the call. The second item is the `ref` of the `VideoRoom` to draw. */
export function useVideoRoom(): [IRoom, (port: IVideoRoom | null) => void] {
    const [state, dispatch] = useReducer(advance, FIRST_STATE);
    const [drawn, setDrawn] = useState<IVideoRoom | null>(null);
    const { attempt, page, obstacle, isCapturing, pass, closure } = state;
    const port = page === 'ready' ? drawn : null;

    const open = (room: IVideoRoom): void => room.open(choicesOf(state));
    // A room that is carrying a call only tries its devices again.
    const retry = (): void => (port && pass && !closure ? open(port) : dispatch({ type: 'retry' }));
    const enter = (given: IPass): void => {
        // The room first, so that it is already dialling while the call is drawn.
        port?.join(given);
        dispatch({ type: 'admitted', pass: given });
    };
    const onReady = useEffectEvent((room: IVideoRoom) => {
        open(room);
        if (pass) room.join(pass);
    });
    const onPermitted = useEffectEvent(retry);

    useEffect(() => {
        askForCallPermissions().then(
            (isGranted) => dispatch({ type: isGranted ? 'permitted' : 'denied' }),
            () => dispatch({ type: 'denied' }),
        );
    }, [attempt]);

    useEffect(() => {
        const report = (): void => dispatch({ type: isAppVisible() ? 'shown' : 'hidden' });
        // The app may have been left while the room was still loading.
        if (isCapturing) report();
        return onVisibilityChange(report);
    }, [isCapturing]);

    useEffect(() => {
        if (obstacle !== 'denied') return undefined;
        // Back from Settings. Asking here would loop on Android, where a prompt itself hides the app.
        return onVisibilityChange(() => {
            void hasCallPermissions().then((isGranted) => isGranted && onPermitted());
        });
    }, [obstacle]);

    useEffect(() => {
        if (page !== 'loading') return undefined;
        const timer = setTimeout(() => dispatch({ type: 'failed', isUntrusted: false }), STALLED_AFTER);
        return () => clearTimeout(timer);
    }, [page]);

    useEffect(() => {
        if (port) onReady(port);
    }, [port]);

    return [{ ...state, port, dispatch, retry, enter }, setDrawn];
}
