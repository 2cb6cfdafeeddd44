import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { IVideoRoomProps } from '@/ports/video';

import { hearRoom, roomThrough, roomUrl } from './messages';

/** What fails the library's own list is opened in the browser. With everything on it, our check simply refuses. */
const EVERY_ORIGIN = ['*'];

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });

/** Android says so in words. On iOS these are NSURLErrorSecureConnectionFailed and the six after it. */
function isCertificateError({ code, description }: { code: number; description: string }): boolean {
    return description.startsWith('SSL error') || (code <= -1200 && code >= -1206);
}

export function VideoRoom({ ref, onEvent }: IVideoRoomProps): ReactElement {
    const webView = useRef<WebView>(null);
    useImperativeHandle(ref, () => roomThrough((text) => webView.current?.postMessage(text)), []);
    const lose = (): void => onEvent({ type: 'lost' });

    return (
        <WebView
            ref={webView}
            source={{ uri: roomUrl() }}
            style={styles.clear}
            scrollEnabled={false}
            automaticallyAdjustContentInsets={false}
            allowsInlineMediaPlayback
            mediaPlaybackRequiresUserAction={false}
            allowsPictureInPictureMediaPlayback={false}
            mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
            originWhitelist={EVERY_ORIGIN}
            onShouldStartLoadWithRequest={({ url }) => url === roomUrl()}
            onMessage={({ nativeEvent }) => hearRoom(nativeEvent.url, nativeEvent.data, onEvent)}
            onError={({ nativeEvent }) => onEvent({ type: 'failed', isUntrusted: isCertificateError(nativeEvent) })}
            onHttpError={() => onEvent({ type: 'failed', isUntrusted: false })}
            renderError={() => <View />}
            onContentProcessDidTerminate={lose}
            onRenderProcessGone={lose}
        />
    );
}
