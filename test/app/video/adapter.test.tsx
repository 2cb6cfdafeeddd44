import { VideoRoom } from '@ports/video';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

jest.unmock('@ports/video');

const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => ({
    WebView: jest.fn(({ ref }) => {
        ref.current = { postMessage: mockPostMessage };
        return null;
    }),
}));

const ROOM = 'https://leeward.invalid/room/';
const ELSEWHERE = [
    'https://leeward.invalid.example.com/room/',
    'https://leeward.invalid@example.com/room/',
    'https://leeward.invalid:8443/room/',
    'http://leeward.invalid/room/',
    'about:blank',
];

function draw() {
    const [room, onEvent] = [createRef(), jest.fn()];
    render(<VideoRoom ref={room} onEvent={onEvent} />);
    return { room: room.current, events: () => onEvent.mock.calls.flat(), webView: WebView.mock.lastCall[0] };
}

test('it plays inline with no tap, gives the camera to our host alone, and goes nowhere else', () => {
    const { webView } = draw();
    expect(webView).toMatchObject({
        source: { uri: ROOM },
        allowsInlineMediaPlayback: true,
        mediaPlaybackRequiresUserAction: false,
        mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
    });
    const addresses = [ROOM, 'https://leeward.invalid/app/', ...ELSEWHERE];
    expect(addresses.filter((url) => webView.onShouldStartLoadWithRequest({ url }))).toEqual([ROOM]);
});

test('the token reaches the page in a message', () => {
    const pass = { channel: 'channel', token: 'seat-token' };
    draw().room.join(pass);
    expect(JSON.parse(mockPostMessage.mock.lastCall[0])).toEqual({ type: 'join', pass });
});

test('only a well-formed event from our own origin is heard', () => {
    const { webView, events } = draw();
    const hear = (url, data) => webView.onMessage({ nativeEvent: { url, data } });

    for (const url of ELSEWHERE) hear(url, '{"type":"ready"}');
    for (const data of ['ready', '{"type":"closed"}', '{"type":"dance"}']) hear(ROOM, data);
    // iOS names the page, and Android its origin.
    hear(ROOM, '{"type":"participantJoined"}');
    hear('https://leeward.invalid', '{"type":"reconnecting"}');
    expect(events()).toEqual([{ type: 'participantJoined' }, { type: 'reconnecting' }]);
});

test.each([
    [-1202, 'The certificate for this server is invalid.', true],
    [3, 'SSL error: The certificate authority is not trusted', true],
    [-1009, 'The Internet connection appears to be offline.', false],
])('error %i fails the room', (code, description, isUntrusted) => {
    const { webView, events } = draw();
    webView.onError({ nativeEvent: { code, description } });
    expect(events()).toEqual([{ type: 'failed', isUntrusted }]);
});
