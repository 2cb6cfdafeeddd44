import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { type IPass } from '@leeward/core/video/bridge';
import { SOCKET_PATH, type TClosure } from '@leeward/core/video/policy';
import { type IRoomView, type TPageMessage, type TServerMessage, type TSignal } from '@leeward/core/video/signalling';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { type IServerAddress } from './api';

/** Speaks to the server as the room page does, with no browser and no media. */
interface IRoomPage {
    id: string;
    socket: WebSocket;
    signals: TSignal[];
    view: () => IRoomView | undefined;
    send: (message: TPageMessage) => void;
    /** Resolves once the condition holds. It is tried after every message. */
    until: (holds: () => unknown) => Promise<void>;
    /** Null for a line that was only cut. */
    closure: Promise<TClosure | null>;
}

/** Resolves once the page has been let in or turned away. */
export async function openRoomPage(
    { url, caFile }: IServerAddress,
    pass: IPass,
    id: string = randomUUID(),
): Promise<IRoomPage> {
    const socket = new WebSocket(url + SOCKET_PATH, { ca: readFileSync(caFile) });
    onTestFinished(() => socket.terminate());
    const send = (message: TPageMessage): void => socket.send(JSON.stringify(message));
    const signals: TSignal[] = [];
    let view: IRoomView | undefined;
    let told: TClosure | null = null;

    socket.on('message', (data: Buffer) => {
        const message = JSON.parse(data.toString()) as TServerMessage;
        if (message.type === 'beat') send(message);
        else if (message.type === 'room') view = message;
        else if (message.type === 'signal') signals.push(message);
        else told = message.closure;
    });
    const until = async (holds: () => unknown): Promise<void> => {
        while (!holds()) await once(socket, 'message');
    };

    await once(socket, 'open');
    const closure = once(socket, 'close').then(() => told);
    send({ type: 'hello', ...pass, pageId: id });
    await Promise.race([closure, until(() => view)]);
    return { id, socket, signals, view: () => view, send, until, closure };
}
