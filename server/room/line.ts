import { SECOND } from '@leeward/core/time/units';
import { type IPass } from '@leeward/core/video/bridge';
import { LONGEST_SILENCE, SOCKET_PATH } from '@leeward/core/video/policy';
import { type TPageMessage, type TServerMessage } from '@leeward/core/video/signalling';

const REDIAL = SECOND;

interface ILineListener {
    onMessage: (message: Exclude<TServerMessage, { type: 'beat' }>) => void;
    onDrop: () => void;
}

/** The WebSocket to the server. It dials again, for as long as it takes, until it is closed. */
export class Line {
    private readonly pageId = crypto.randomUUID();
    private socket: WebSocket | undefined;
    private timer: number | undefined;

    constructor(
        private readonly pass: IPass,
        private readonly listener: ILineListener,
    ) {
        window.addEventListener('offline', this.drop);
        this.dial();
    }

    /** What is sent while the line is down is lost. Both pages make up for that when it returns. */
    send(message: TPageMessage): void {
        if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
    }

    /** Skips the wait before the next try. */
    hurry(): void {
        if (!this.socket) this.dial();
    }

    close(): void {
        window.removeEventListener('offline', this.drop);
        this.hangUp();
    }

    private dial(): void {
        const socket = new WebSocket(`wss://${location.host}${SOCKET_PATH}`);
        this.socket = socket;
        this.after(LONGEST_SILENCE, this.drop);

        socket.onopen = () => this.send({ type: 'hello', ...this.pass, pageId: this.pageId });
        socket.onclose = this.drop;
        socket.onmessage = ({ data }: MessageEvent<string>) => {
            this.after(LONGEST_SILENCE, this.drop);
            const message = JSON.parse(data) as TServerMessage;
            if (message.type === 'beat') this.send(message);
            else this.listener.onMessage(message);
        };
    }

    private readonly drop = (): void => {
        this.hangUp();
        // Spread out, so that pages do not all return to a restarted server at once.
        this.after(REDIAL * (0.5 + Math.random()), () => this.dial());
        this.listener.onDrop();
    };

    private hangUp(): void {
        clearTimeout(this.timer);
        if (!this.socket) return;
        this.socket.onclose = this.socket.onmessage = null;
        this.socket.close();
        this.socket = undefined;
    }

    private after(delay: number, act: () => void): void {
        clearTimeout(this.timer);
        this.timer = window.setTimeout(act, delay);
    }
}
