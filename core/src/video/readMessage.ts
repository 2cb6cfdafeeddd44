import { type z } from 'zod';

/** The message in a text, or nothing if it is not JSON of that shape. */
export function readMessage<TMessage>(schema: z.ZodType<TMessage>, text: string): TMessage | undefined {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}
