/** A room page's WebSocket: checked messages, taken one at a time, from a page that is known to be alive. */

import { randomUUID } from 'node:crypto';
import { type Server } from 'node:https';

import { BEAT, LONGEST_SILENCE, SOCKET_PATH, type TClosure } from '@leeward/core/video/policy';
import { readMessage } from '@leeward/core/video/readMessage';
import { pageMessageSchema, type TPageMessage, type TServerMessage } from '@leeward/core/video/signalling';
import { type WebSocket, WebSocketServer } from 'ws';

import { type IContext } from '@/platform/context';
import { INTERRUPTIONS } from '@/platform/live/bus';

const MAX_MESSAGE_BYTES = 64 * 1024;
const MAX_MESSAGES_PER_BEAT = 200;

export interface ILine {
    id: string;
    send: (message: TServerMessage) => void;
    /** Runs after everything that came before it. A failure cuts the line. */
    inTurn: (work: () => unknown) => void;
    /** The page will open another. */
    cut: () => void;
    /** The page will not. */
    close: (closure: TClosure) => void;
}

export interface ILineListener {
    hear: (message: TPageMessage) => Promise<void>;
    /** After an interruption the database may be out of reach, or closing. */
    finish: (isInterrupted: boolean) => Promise<void>;
}

type TListen = (line: ILine) => ILineListener;

function openLine({ bus, log }: IContext, socket: WebSocket, listen: TListen): void {
    let turn: Promise<unknown> = Promise.resolve();
    let heardSinceBeat = 0;
    let isDismissed = false;
    let isInterrupted = false;

    const line: ILine = {
        id: randomUUID(),
        send: (message) => socket.send(JSON.stringify(message)),
        inTurn(work) {
            turn = turn.then(work).catch((error: unknown) => {
                if (!isInterrupted) log.error({ error }, 'Signalling failed');
                line.cut();
            });
        },
        cut() {
            isDismissed = true;
            socket.terminate();
        },
        close(closure) {
            isDismissed = true;
            line.send({ type: 'closed', closure });
            socket.close();
        },
    };
    const listener = listen(line);

    const silence = setTimeout(line.cut, LONGEST_SILENCE);
    const beats = setInterval(() => {
        heardSinceBeat = 0;
        line.send({ type: 'beat' });
    }, BEAT);
    const unsubscribe = bus.subscribe(INTERRUPTIONS, () => {
        isInterrupted = true;
        line.cut();
    });

    socket.on('error', line.cut);
    socket.on('message', (data: Buffer) => {
        silence.refresh();
        const message = readMessage(pageMessageSchema, data.toString());
        if (!message) line.close('refused');
        else if (++heardSinceBeat > MAX_MESSAGES_PER_BEAT) line.cut();
        else line.inTurn(() => isDismissed || listener.hear(message));
    });
    socket.on('close', () => {
        clearTimeout(silence);
        clearInterval(beats);
        unsubscribe();
        line.inTurn(() => listener.finish(isInterrupted));
    });
}

export function acceptLines(server: Server, context: IContext, listen: TListen): () => void {
    const sockets = new WebSocketServer({ server, path: SOCKET_PATH, maxPayload: MAX_MESSAGE_BYTES });
    sockets.on('connection', (socket) => openLine(context, socket, listen));
    return () => sockets.close();
}
