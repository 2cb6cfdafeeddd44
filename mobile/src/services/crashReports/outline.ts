import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^([A-Z][A-Za-z]*)?Error$/;
const CODE_FILE = /[^/]+\.(js|ts|tsx|bundle|jsbundle)$/;

/** Sentry reads frames from text that starts with the message, and can mistake a line of that for one. */
function outlineOfFrame({ filename = '', lineno, colno }: StackFrame, message: string): StackFrame[] {
    const file = CODE_FILE.exec(filename)?.[0];
    return file && !message.includes(file) ? [{ filename: `app:///${file}`, lineno, colno, in_app: true }] : [];
}

function outlineOfException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
    return {
        type: ERROR_CLASS.test(type) ? type : 'Error',
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => outlineOfFrame(frame, value)) },
    };
}

/** A new event that says only what kind of error arose, and where in the code. A message could quote anything. */
export function outlineOf({ event_id, timestamp, level, release, environment, exception }: ErrorEvent): ErrorEvent {
    const values = exception?.values?.map(outlineOfException);
    return {
        type: undefined,
        platform: 'javascript',
        event_id,
        timestamp,
        level,
        release,
        environment,
        exception: { values },
    };
}
