export type TSpeechFailure = 'denied' | 'restricted' | 'unavailable' | 'network' | 'busy' | 'language' | 'deaf';

export type TSpeechEvent =
    | { type: 'opened' }
    /** Loudness, from 0 to 1. */
    | { type: 'level'; level: number }
    /** Everything said in this run so far. It replaces the transcript before it, whose words it may revise. */
    | { type: 'heard'; transcript: string }
    /** A run's last event. Silence is not a failure. */
    | { type: 'ended'; failure?: TSpeechFailure };

export type TSpeechListener = (event: TSpeechEvent) => void;

/** One stretch of listening. The system may end it at any time: at a pause, or after about a minute. */
export interface ISpeechRun {
    /** Stops recording. The last words may still arrive before `ended`. */
    finish: () => void;
    /** Closes the microphone. No event follows. */
    abort: () => void;
}

export interface ISpeechPort {
    /** Shows the system's permission prompts, and resolves with what stands in the way, if anything does. */
    requestAccess: () => Promise<TSpeechFailure | undefined>;
    /** The run before must have ended or been aborted. No event is sent before this returns. */
    listen: (locale: string, listener: TSpeechListener) => ISpeechRun;
}
