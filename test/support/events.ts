import { type Readable } from 'node:stream';

import { liveEventSchema, QUIET_EVENT, type TLiveEvent } from '@leeward/core/live/events';
import { createParser } from 'eventsource-parser';

import { type TApi } from './api';

const eventAndNothingElse = liveEventSchema.strict();

interface IEventStream {
    events: TLiveEvent[];
    /** For how many milliseconds nothing had changed when it opened. */
    quiet: Promise<number>;
    ended: Promise<void>;
    close: () => void;
}

export async function openEventStream({ http }: TApi, onEvent?: (event: TLiveEvent) => void): Promise<IEventStream> {
    const { data: stream } = await http.get<Readable>('/events', {
        responseType: 'stream',
        validateStatus: (status) => status === 200,
    });
    const events: TLiveEvent[] = [];
    let onQuiet: (duration: number) => void;
    const parser = createParser({
        onEvent({ event: name, data }) {
            if (name === QUIET_EVENT) {
                onQuiet(Number(data));
                return;
            }
            const event = eventAndNothingElse.parse(JSON.parse(data));
            events.push(event);
            onEvent?.(event);
        },
    });
    stream.setEncoding('utf8').on('data', (text: string) => parser.feed(text));
    return {
        events,
        quiet: new Promise((resolve) => (onQuiet = resolve)),
        ended: new Promise((ended) => stream.on('close', ended).on('error', () => ended())),
        close: () => stream.destroy(),
    };
}
