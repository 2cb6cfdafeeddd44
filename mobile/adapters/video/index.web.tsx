import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { IVideoRoomProps } from '@/ports/video';

import { hearRoom, roomThrough, roomUrl } from './messages';

/** A browser paints a frame opaque unless its colour scheme is the page's own. */
const CLEAR_FRAME = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };

export function VideoRoom({ ref, onEvent }: IVideoRoomProps): ReactElement {
    const { t } = useTranslation();
    const frame = useRef<HTMLIFrameElement>(null);
    useImperativeHandle(
        ref,
        () => roomThrough((text) => frame.current?.contentWindow?.postMessage(text, window.origin)),
        [],
    );

    useLayoutEffect(() => {
        const hear = ({ source, origin, data }: MessageEvent<unknown>): void => {
            if (source === frame.current?.contentWindow) hearRoom(origin, data, onEvent);
        };
        window.addEventListener('message', hear);
        return () => window.removeEventListener('message', hear);
    }, [onEvent]);

    return (
        <iframe
            ref={frame}
            src={roomUrl()}
            title={t('video.title')}
            allow="camera; microphone; autoplay"
            tabIndex={-1}
            style={CLEAR_FRAME}
            // A frame has no error event. One that failed holds some other page.
            onLoad={({ currentTarget }) =>
                currentTarget.contentDocument?.querySelector('video') ?? onEvent({ type: 'failed', isUntrusted: false })
            }
        />
    );
}
