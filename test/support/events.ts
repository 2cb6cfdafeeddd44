import { type Readable } from 'node:stream';

import { liveEventSchema, type TLiveEvent } from '@leeward/core/live/events';
import { createParser } from 'eventsource-parser';

import { type TApi } from './api';

const eventAndNothingElse = liveEventSchema.strict();

export interface IEventStream {
    events: TLiveEvent[];
    ended: Promise<void>;
    close: () => void;
}

export async function openEventStream({ http }: TApi, onEvent?: (event: TLiveEvent) => void): Promise<IEventStream> {
    const { data: stream } = await http.get<Readable>('/events', {
        responseType: 'stream',
        validateStatus: (status) => status === 200,
    });
    const events: TLiveEvent[] = [];
    const parser = createParser({
        onEvent({ data }) {
            const event = eventAndNothingElse.parse(JSON.parse(data));
            events.push(event);
            onEvent?.(event);
        },
    });
    stream.setEncoding('utf8').on('data', (text: string) => parser.feed(text));
    return {
        events,
        ended: new Promise((ended) => stream.on('close', ended).on('error', () => ended())),
        close: () => stream.destroy(),
    };
}
