import { type IChoices, type TDevices } from '@leeward/core/video/bridge';

import { createTurns } from './turns';

const SPEECH = { echoCancellation: true, noiseSuppression: true, autoGainControl: true };
/** Enough to read a face, and little enough for a phone to stay cool for an hour. */
const PICTURE = { width: 960, height: 540, frameRate: 24 };
const FRONT = { facingMode: 'user' };

const isDenial = (error: unknown): boolean => error instanceof DOMException && error.name === 'NotAllowedError';

/** Keeps the microphone and camera as they were chosen. A camera that is off is released, so that its light goes out. */
export class Devices {
    microphone: MediaStreamTrack | null = null;
    camera: MediaStreamTrack | null = null;
    choices: IChoices = { isMuted: false, isCameraOn: true, isAudioOnly: false };

    private isOpen = false;
    private isDenied = false;
    private hasCameraFailed = false;
    private lens: MediaTrackConstraints = FRONT;
    private cameraIds: string[] = [];
    private readonly inTurn = createTurns();

    constructor(private readonly onChange: () => void) {}

    describe(): TDevices {
        const { isMuted, isCameraOn, isAudioOnly } = this.choices;
        const missing = this.microphone ? null : 'noMicrophone';
        const off = this.hasCameraFailed ? 'unavailable' : 'off';
        return {
            obstacle: this.isDenied ? 'denied' : missing,
            isMuted,
            isAudioOnly,
            camera: isCameraOn && !isAudioOnly ? 'on' : off,
            canFlip: this.camera !== null && this.cameraIds.length > 1,
        };
    }

    choose(choices: Partial<IChoices>): void {
        this.isOpen = true;
        this.choices = { ...this.choices, ...choices };
        // At once: muting must never wait for a camera that is slow to open.
        this.applyChoices();
        this.reopen();
    }

    /** A phone's cameras say which way they face. A computer's are taken in turn. */
    flip(): void {
        if (!this.camera) return;
        const { facingMode, deviceId = '' } = this.camera.getSettings();
        const next = this.cameraIds[(this.cameraIds.indexOf(deviceId) + 1) % this.cameraIds.length];
        this.lens = facingMode
            ? { facingMode: facingMode === 'user' ? 'environment' : 'user' }
            : { deviceId: { exact: next } };
        // Many phones cannot have both open.
        this.camera.stop();
        this.camera = null;
        this.reopen();
    }

    /** Opens whatever is wanted and is not running. */
    reopen(): void {
        this.inTurn(async () => {
            if (!this.isOpen) return;
            await this.openMissing();
            const all = await navigator.mediaDevices.enumerateDevices();
            this.cameraIds = all.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
            this.onChange();
        });
    }

    close(): void {
        this.isOpen = false;
        this.applyChoices();
        this.onChange();
    }

    private get wantsCamera(): boolean {
        return this.isOpen && this.choices.isCameraOn && !this.choices.isAudioOnly;
    }

    private applyChoices(): void {
        if (!this.isOpen) this.microphone?.stop();
        if (!this.wantsCamera) this.camera?.stop();
        if (this.microphone?.readyState === 'ended') this.microphone = null;
        if (this.camera?.readyState === 'ended') this.camera = null;
        if (this.microphone) this.microphone.enabled = !this.choices.isMuted;
    }

    private async openMissing(): Promise<void> {
        this.applyChoices();
        const audio = !this.microphone && SPEECH;
        const video = this.wantsCamera && !this.camera && { ...PICTURE, ...this.lens };
        this.isDenied = false;
        if (!audio && !video) return;

        // Together, so that a browser asks once. If that fails, a call still works with the microphone alone.
        const hasAll = await this.capture({ audio, video });
        if (!hasAll && audio && video) await this.capture({ audio });
        if (video) this.hasCameraFailed = !hasAll && this.describe().obstacle === null;
        if (video && this.hasCameraFailed) {
            // Shown as off, it must not come on by itself later.
            this.choices.isCameraOn = false;
            this.lens = FRONT;
        }
    }

    /** Asks nothing more of someone who has just said no. */
    private async capture(constraints: MediaStreamConstraints): Promise<boolean> {
        if (this.isDenied) return false;
        try {
            const stream = await navigator.mediaDevices.getUserMedia(constraints);
            for (const track of stream.getTracks()) this.adopt(track);
            this.applyChoices();
            return true;
        } catch (error) {
            this.isDenied = isDenial(error);
            return false;
        }
    }

    private adopt(track: MediaStreamTrack): void {
        this[track.kind === 'audio' ? 'microphone' : 'camera'] = track;
        // The system pauses a track for a phone call or another app, and ends one whose device was taken away.
        track.onmute = track.onunmute = this.onChange;
        track.onended = () => {
            this.applyChoices();
            if (document.hidden) this.onChange();
            else this.reopen();
        };
    }
}
