/** Messages to and from the app: through the WebView on a phone, and the parent window in a browser. */

import { type TRoomCommand, type TRoomEvent } from '@leeward/core/video/bridge';

const { ReactNativeWebView: webView } = window as { ReactNativeWebView?: { postMessage: (text: string) => void } };

export function tellApp(event: TRoomEvent): void {
    const text = JSON.stringify(event);
    if (webView) webView.postMessage(text);
    else window.parent.postMessage(text, location.origin);
}

/** A WebView makes its event inside this page, so that it has no origin. Any other window's has one. */
function isFromApp({ origin, source }: MessageEvent): boolean {
    return webView ? origin === '' && source === null : origin === location.origin && source === window.parent;
}

export function onCommand(obey: (command: TRoomCommand) => void): void {
    window.addEventListener(
        'message',
        (event: MessageEvent<string>) => {
            if (isFromApp(event)) obey(JSON.parse(event.data) as TRoomCommand);
        },
        // Android aims the event at the document, and it does not bubble.
        { capture: true },
    );
}
