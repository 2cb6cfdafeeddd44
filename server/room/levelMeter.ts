import { SECOND } from '@leeward/core/time/units';
import { LOUDEST } from '@leeward/core/video/policy';

const QUIETEST_DECIBELS = -50;

function levelOf(samples: Float32Array): number {
    const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
    const share = 1 - (20 * Math.log10(peak)) / QUIETEST_DECIBELS;
    return Math.round(Math.min(Math.max(share, 0), 1) * LOUDEST);
}

/** Reports a microphone's level whenever it changes. */
export class LevelMeter {
    private microphone: MediaStreamTrack | null = null;
    private stop: (() => void) | undefined;

    constructor(private readonly onLevel: (level: number) => void) {}

    listenTo(microphone: MediaStreamTrack | null): void {
        if (microphone === this.microphone) return;
        this.microphone = microphone;
        this.stop?.();
        this.stop = microphone ? this.start(microphone) : undefined;
    }

    private start(microphone: MediaStreamTrack): () => void {
        const audio = new AudioContext();
        const analyser = new AnalyserNode(audio, { fftSize: 4096 });
        audio.createMediaStreamSource(new MediaStream([microphone])).connect(analyser);

        const samples = new Float32Array(analyser.fftSize);
        let shown = 0;
        const timer = setInterval(() => {
            analyser.getFloatTimeDomainData(samples);
            // It falls slowly, as a needle does.
            const level = Math.max(levelOf(samples), shown - 1);
            if (level !== shown) this.onLevel((shown = level));
        }, SECOND / 12);

        return () => {
            clearInterval(timer);
            void audio.close();
        };
    }
}
