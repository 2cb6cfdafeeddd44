/** A recogniser that says what a test tells it to: `jest.mock('@ports/speech', () => require('<this folder>'))`. */
import type { ISpeechPort, TSpeechEvent, TSpeechFailure, TSpeechListener } from '@/ports/speech';

interface IScriptedRun {
    locale: string;
    status: 'open' | 'finishing' | 'closed';
    /** Reaches the listener even after the run has closed, which is how a test plays a late result. */
    emit: TSpeechListener;
}

export class ScriptedRecogniser implements ISpeechPort {
    runs: IScriptedRun[] = [];
    refusal: TSpeechFailure | undefined;

    get openRuns(): IScriptedRun[] {
        return this.runs.filter(({ status }) => status !== 'closed');
    }

    requestAccess: ISpeechPort['requestAccess'] = () => Promise.resolve(this.refusal);

    listen: ISpeechPort['listen'] = (locale, emit) => {
        const run: IScriptedRun = { locale, status: 'open', emit };
        this.runs.push(run);
        return {
            finish() {
                if (run.status === 'open') run.status = 'finishing';
            },
            abort() {
                run.status = 'closed';
            },
        };
    };

    emit(event: TSpeechEvent): void {
        for (const run of this.openRuns) {
            if (event.type === 'ended') run.status = 'closed';
            run.emit(event);
        }
    }

    /** Each transcript is the whole of the run so far. */
    hear(...transcripts: string[]): void {
        this.emit({ type: 'opened' });
        for (const transcript of transcripts) this.emit({ type: 'heard', transcript });
    }

    end(failure?: TSpeechFailure): void {
        this.emit({ type: 'ended', failure });
    }

    reset(): void {
        this.runs = [];
        this.refusal = undefined;
    }
}

export const speech = new ScriptedRecogniser();
