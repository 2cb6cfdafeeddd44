import { type DestinationStream, type Level, type Logger, pino } from 'pino';

interface IErrorOutline {
    type: string;
    code?: unknown;
    frames?: string[];
    cause?: IErrorOutline;
}

/** An error without its message, which can quote bound values, addresses or a request's body. */
export function outlineOf(error: unknown): IErrorOutline {
    if (!(error instanceof Error)) return { type: typeof error };
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
        cause: error.cause === undefined ? undefined : outlineOf(error.cause),
    };
}

export function createLog(level: Level | 'silent', destination?: DestinationStream): Logger {
    return pino({ level, base: undefined, serializers: { error: outlineOf } }, destination);
}
