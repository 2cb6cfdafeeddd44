import { id } from '@leeward/core/api/fields';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

/** What a line may carry besides `error` and ids, whose names end in `Id`. */
const PLAIN_FIELDS = ['route', 'kind', 'attempts', 'daysLeft'];

interface IErrorOutline {
    type: string;
    code?: unknown;
    frames?: string[];
    cause?: IErrorOutline;
}

/** An error without its message, which can quote bound values, addresses or a request's body. */
function outlineOf(error: unknown): IErrorOutline {
    if (!(error instanceof Error)) return { type: typeof error };
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
        cause: error.cause === undefined ? undefined : outlineOf(error.cause),
    };
}

function isAllowed([name, value]: [string, unknown]): boolean {
    if (name === 'error') return true;
    return name.endsWith('Id') ? id.safeParse(value).success : PLAIN_FIELDS.includes(name);
}

/** A line is a fixed sentence and the allowed fields. Whatever else a caller passes is dropped. */
export function createLog(level: Level | 'silent', destination?: DestinationStream): Logger {
    return pino(
        {
            level,
            base: undefined,
            serializers: { error: outlineOf },
            hooks: {
                logMethod([first, sentence], write) {
                    const fields = Object.entries(first instanceof Error ? { error: first } : (first ?? {}));
                    if (typeof first === 'string') write.call(this, first);
                    else write.call(this, Object.fromEntries(fields.filter(isAllowed)), sentence);
                },
            },
        },
        destination,
    );
}

/** Left to itself, Node would print an uncaught error whole, with its message and properties. */
export function logFatalErrors(log: Logger): void {
    process.on('uncaughtException', (error) => {
        log.fatal({ error }, 'The server has crashed');
        process.exit(1);
    });
}
